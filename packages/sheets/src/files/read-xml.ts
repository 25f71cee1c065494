// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the app's compiler would not find it otherwise
/// <reference path="./saxen.d.ts" />
import { DecodeUTF8 } from 'fflate';
import { Parser } from 'saxen';
import type { Pause } from '../pause';
import type { ZipPart } from './zip-parts';

const DEEPEST = 100;
/** Far more than a cell can hold. The parser reads an unfinished tag or text again with each piece. */
const MOST_BYTES_A_TAG = 1024 * 1024;

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

/** Attributes are as written: pass one that holds words through `unescaped`. */
export type Attributes = Record<string, string | undefined>;

/** Names come without their prefix. */
export interface XmlListener {
  open(name: string, attributes: () => Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

export function unescaped(xml: string = ''): string {
  if (!xml.includes('&')) return xml;
  return xml.replace(/&(?:#(\d+|x[\da-f]+)|([a-z]+));/gi, (written, code: string, name: string) =>
    code ? String.fromCodePoint(Number(`0${code}`)) : (ENTITIES[name] ?? written),
  );
}

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Holds no more of the file than one piece. Throws if it is not XML. */
export async function readXml(part: ZipPart, listener: XmlListener, pause: Pause): Promise<void> {
  let [depth, bytesSinceTag] = [0, 0];
  const parser = new Parser()
    .on('openTag', (name, attributes) => {
      if (++depth > DEEPEST) throw new Error('The XML is nested too deep');
      bytesSinceTag = 0;
      listener.open(withoutPrefix(name), attributes);
    })
    .on('closeTag', (name) => {
      depth--;
      listener.close?.(withoutPrefix(name));
    })
    .on('text', (text) => listener.text?.(unescaped(text)))
    .on('cdata', (text) => listener.text?.(text));
  const decoder = new DecodeUTF8((xml) => parser.write(xml));

  await part.unpack(async (piece) => {
    if ((bytesSinceTag += piece.length) > MOST_BYTES_A_TAG) throw new Error('An XML tag does not end');
    decoder.push(piece);
    await pause();
  });
  parser.end();
}
