import { consensus, type Opinion } from './consensus';
import type { Layout } from './detect';
import { turned } from './geometry';
import type { Picture, View } from './picture';
import { LOOKS, recognise, type Glyph } from './recognise';
import { middleAt, upsideDown, type Strip } from './strips';

/** A line of print, read and placed on an upright page. */
export interface Line {
  strip: Strip;
  glyphs: Glyph[];
}

const PEEK_HEIGHTS = 4;

/** The lines of one view, read only as far and as closely as they are asked for. */
export class Sheet {
  readonly view: View;
  readonly strips: Strip[];
  private readonly read = new Map<Strip, { opinions: Opinion[]; line: Line }>();

  constructor(
    private readonly picture: Picture,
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

  looksAt(strip: Strip): number {
    return this.read.get(strip)?.opinions.length ?? 0;
  }

  glyphsOf(strip: Strip): Glyph[] {
    return this.read.get(strip)?.line.glyphs ?? [];
  }

  /** Gives each strip its next look, if it has one left. */
  async lookAt(strips: Iterable<Strip>): Promise<void> {
    for (const strip of strips) {
      const look = LOOKS[this.looksAt(strip)];
      if (!look) continue;
      const glyphs = await recognise(this.picture, this.view, strip, look);
      const opinions = [...(this.read.get(strip)?.opinions ?? []), { glyphs, trust: look.trust }];
      this.read.set(strip, { opinions, line: { strip, glyphs: consensus(opinions) } });
    }
  }

  /** The first word or so of a line, which is not kept. */
  async peekAt(strip: Strip): Promise<Line> {
    const right = Math.min(strip.right, strip.left + PEEK_HEIGHTS * strip.height);
    const start = { ...strip, right, spine: [strip.spine[0]!, middleAt(strip, right)] };
    return { strip: start, glyphs: await recognise(this.picture, this.view, start, LOOKS[0]!) };
  }

  flipped(): Sheet {
    const view = { ...this.view, corners: turned(this.view.corners, 2) };
    return new Sheet(this.picture, { view, strips: this.strips.map((strip) => upsideDown(strip, view)) });
  }
}
