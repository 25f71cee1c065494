/** A confirmation states its terms under labels, or in sentences. */
import { asRead, type Found, MISSING } from '../found';
import { Labels, type Parse } from '../labels';
import type { Row } from '../rows';
import { joined, type Word } from '../words';

const CLAUSE_NUMBER = /^\(?\d{1,2}[.)](?!\d)/;
const CLAUSE_WORDS = 9;

/** Numbered clauses quote fees and percentages that are not this contract's. */
function withoutClauses(rows: readonly Row[]): Row[] {
  const start = rows.findIndex(
    (row, at) =>
      at > 4 &&
      row.length >= CLAUSE_WORDS &&
      CLAUSE_NUMBER.test(row[0]!.text) &&
      !/\$ ?[1-9]|\d,\d{3}|20\d\d/.test(joined(row).text),
  );
  const isClause = (row: Row, at: number): boolean =>
    start >= 0 && at >= start && row.length >= CLAUSE_WORDS && !/\d,\d{3}|20\d\d/.test(joined(row).text);
  return rows.filter((row, at) => !isClause(row, at));
}

/** Look-alikes that the recogniser leaves in a sentence: "2,5oo", "S11.50", "0ctober" and a doubled comma. */
function mended(text: string): string {
  return text
    .replace(/(?<=\d[,.]?o*)o(?![a-np-z])/gi, '0')
    .replace(/^S(?=\d+\.\d)/, '$')
    .replace(/0(?=ct)/, 'O')
    .replace(/([,.])\1/, '$1');
}

export class Terms {
  readonly rows: Row[];
  readonly labels: Labels;
  readonly text: string;
  private readonly words: Word[];
  private readonly starts: number[] = [];

  constructor(rows: readonly Row[]) {
    this.rows = withoutClauses(rows);
    this.labels = new Labels(this.rows);
    this.words = this.rows.flat();
    let text = '';
    for (const word of this.words) {
      this.starts.push(text.length);
      text += `${word.sure < 1 ? mended(word.text) : word.text} `;
    }
    this.text = text;
  }

  /** The first group of a pattern, wherever it matches. A space in it may be missing on the paper. */
  said<T>(pattern: string, parse: Parse<T>): Found<T>[] {
    const loose = pattern.replace(/\[[^\]]*\]|\(\?<![^)]*\)| \??/g, (part) =>
      part.startsWith(' ') ? ' ?' : part,
    );
    return [...this.text.matchAll(new RegExp(loose, 'gi'))].flatMap((match) => {
      const value = parse(match[1]!);
      const from = match.index + match[0].lastIndexOf(match[1]!);
      const words = this.words.filter(
        ({ text }, at) => this.starts[at]! + text.length > from && this.starts[at]! < from + match[1]!.length,
      );
      return value === undefined ? [] : [asRead(value, joined(words))];
    });
  }

  find<T>(labels: readonly RegExp[], sentences: readonly string[], parse: Parse<T>): Found<T> {
    const labelled = this.labels.first(labels, parse);
    return labelled.word
      ? labelled
      : (sentences.flatMap((pattern) => this.said(pattern, parse))[0] ?? MISSING);
  }
}
