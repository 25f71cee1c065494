import { consensus, type Opinion } from './consensus';
import type { Layout } from './detect';
import { clamp, median, turned } from './geometry';
import type { Picture, View } from './picture';
import type { Line, PlacedWords } from './placed-words';
import { LOOKS, recognise, type Glyph, type Look } from './recognise';
import { middleAt, rowsOf, upsideDown, type Strip } from './strips';

const PEEK_HEIGHTS = 4;
/** The recogniser steps 8 pixels, and needs a step between twin characters. */
const CHARACTER_PX = 14.5;

/** Times the usual height, from which a strip may hold two rows, or three. */
const TWO_ROWS = 1.3;
const THREE_ROWS = 1.9;

function clearCount(glyphs: readonly Glyph[]): number {
  return glyphs.reduce((count, { char, sure }) => count + (/\w/.test(char) ? sure ** 3 : 0), 0);
}

/** The lines of one view, read only as far and as closely as they are asked for. */
export class Sheet {
  readonly view: View;
  readonly strips: Strip[];
  private readonly read = new Map<Strip, { opinions: Opinion[]; line: Line }>();

  constructor(
    readonly picture: Picture,
    { view, strips }: Layout,
  ) {
    this.view = view;
    this.strips = [...strips].sort((a, b) => a.spine[0]! - b.spine[0]!);
  }

  /** Those read so far, from the top. */
  get lines(): Line[] {
    return this.strips
      .flatMap((strip) => this.read.get(strip)?.line ?? [])
      .filter((line) => line.glyphs.length > 0);
  }

  get words(): PlacedWords {
    return { width: this.view.width, height: this.view.height, lines: this.lines };
  }

  looksAt(strip: Strip): number {
    return this.read.get(strip)?.opinions.length ?? 0;
  }

  glyphsOf(strip: Strip): Glyph[] {
    return this.read.get(strip)?.line.glyphs ?? [];
  }

  /** Gives each strip its next look, if it has one left. */
  async lookAt(strips: Iterable<Strip>): Promise<void> {
    for (const strip of strips) {
      const look = this.looksAt(strip) === 0 ? this.quickLookFor(strip) : LOOKS[this.looksAt(strip)];
      if (!look) continue;
      const glyphs = await recognise(this.picture, this.view, strip, look);
      const opinions = [...(this.read.get(strip)?.opinions ?? []), { glyphs, trust: look.trust }];
      this.read.set(strip, { opinions, line: { strip, glyphs: consensus(opinions) } });
    }
  }

  /**
   * Rows that touch are found as one tall line, which reads as nonsense. Each such strip is read again as two rows
   * and as three, and gives way to them if they make more sense.
   */
  async partRows(strips: readonly Strip[]): Promise<void> {
    const usual = median(this.strips.map(({ height }) => height));
    for (const strip of strips.filter((each) => this.looksAt(each) === 1)) {
      const glyphs = this.glyphsOf(strip);
      const isClear = glyphs.length > 1 && clearCount(glyphs) > 0.75 * glyphs.length;
      if (isClear || strip.height < TWO_ROWS * usual || strip.height > 4.5 * usual) continue;
      let [best, most] = [[strip], clearCount(glyphs) + 2];
      for (const count of strip.height > THREE_ROWS * usual ? [2, 3] : [2]) {
        const rows = rowsOf(strip, count);
        await this.lookAt(rows);
        const clear = clearCount(rows.flatMap((row) => this.glyphsOf(row)));
        if (clear > most) [best, most] = [rows, clear];
      }
      this.strips.splice(this.strips.indexOf(strip), 1, ...best);
    }
  }

  /** The first word or so of a line, which is not kept. */
  async peekAt(strip: Strip): Promise<Line> {
    const right = Math.min(strip.right, strip.left + PEEK_HEIGHTS * strip.height);
    const start = { ...strip, right, spine: [strip.spine[0]!, middleAt(strip, right)] };
    return {
      strip: start,
      glyphs: await recognise(this.picture, this.view, start, this.quickLookFor(strip)),
    };
  }

  /** Time goes by width, so wide type is squeezed. Lines of the same height that were read say how wide it is. */
  private quickLookFor(strip: Strip): Look {
    const look = LOOKS[0]!;
    const pitches = [...this.read.values()].flatMap(({ line: { glyphs, strip: other } }) =>
      glyphs.length >= 5 && Math.abs(other.height / strip.height - 1) < 0.2
        ? [(glyphs.at(-1)!.x - glyphs[0]!.x) / (glyphs.length - 1)]
        : [],
    );
    if (pitches.length < 3) return look;
    const narrow = pitches.sort((a, b) => a - b)[pitches.length >> 2]!;
    const unsqueezedPx = (narrow * look.rows) / (strip.height * look.room);
    return { ...look, stretch: clamp(CHARACTER_PX / unsqueezedPx, 0.8, look.stretch) };
  }

  flipped(): Sheet {
    const view = { ...this.view, corners: turned(this.view.corners, 2) };
    return new Sheet(this.picture, { view, strips: this.strips.map((strip) => upsideDown(strip, view)) });
  }
}
