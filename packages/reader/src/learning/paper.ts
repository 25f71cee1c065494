import type { Picture } from '../text/picture';
import { decode, framesOf, LOOKS, type Frames, type Glyph } from '../text/recognise';
import type { Sheet } from '../text/sheet';
import { middleAt, type Strip } from '../text/strips';
import { middleOf, overlap, type Span } from './memory';

export function spanOf(strip: Strip): Span {
  const { left, right, height } = strip;
  return { left, right, height, y: middleAt(strip, (left + right) / 2) };
}

export interface Seen {
  frames: Frames;
  glyphs: Glyph[];
}

/** A strip no longer than this many heights is read whole, since a character cut in half misleads. */
const READ_WHOLE = 9;

/** A later look takes in more, in case a faint character at either end was cut. */
function widened(span: Span): Span {
  return { ...span, left: span.left - 0.3 * span.height, right: span.right + 0.3 * span.height };
}

/** An upright page, on which any span can be read, whether or not the detector found a line there. */
export class Paper {
  constructor(
    readonly picture: Picture,
    readonly sheet: Sheet,
  ) {}

  /** The detected lines that a span lies on. One far taller is several rows run together, and no guide. */
  stripsAt(span: Span): Strip[] {
    const miss = (strip: Strip): number => Math.abs(middleAt(strip, middleOf(span)) - span.y) / span.height;
    const near = this.sheet.strips
      .filter((strip) => overlap(strip, span) > 0.4 * span.height && miss(strip) < 0.55)
      .filter((strip) => strip.height < 1.6 * span.height)
      .sort((a, b) => miss(a) - miss(b));
    return near.filter((strip) => miss(strip) < miss(near[0]!) + 0.25);
  }

  /** A span lengthened as far as the detected line that it lies on, or with none a little, but never past the `most`. */
  along(span: Span, most: Pick<Span, 'left' | 'right'>): Span {
    const strips = this.stripsAt(span);
    const ends = strips.length > 0 ? strips : [{ left: span.left - span.height, right: most.right }];
    const left = Math.max(most.left, Math.min(span.left, ...ends.map((end) => end.left)));
    const right = Math.min(most.right, Math.max(span.right, ...ends.map((end) => end.right)));
    return { ...span, left, right };
  }

  /** Takes one of the `LOOKS` at a span. */
  async see(span: Span, look: number): Promise<Seen> {
    const frames = await framesOf(
      this.picture,
      this.sheet.view,
      this.stripFor(look > 0 ? widened(span) : span),
      LOOKS[look]!,
    );
    return { frames, glyphs: decode(frames.best, frames.odds, frames.xAt) };
  }

  private stripFor(span: Span): Strip {
    const { height } = span;
    const strips = this.stripsAt(span);
    const [nearest] = strips;
    if (!nearest) {
      const margin = 0.6 * height;
      return { left: span.left - margin, right: span.right + margin, height, spine: [span.y, span.y] };
    }
    let left = Math.min(span.left, ...strips.map((strip) => strip.left));
    let right = Math.max(span.right, ...strips.map((strip) => strip.right));
    if (right - left > READ_WHOLE * height) {
      left = Math.max(left, span.left - 2 * height);
      right = Math.min(right, span.right + 2 * height);
    }
    const yAt = (share: number): number =>
      middleAt(nearest, Math.min(nearest.right, Math.max(nearest.left, left + share * (right - left))));
    return { left, right, height: Math.max(height, nearest.height), spine: [0, 0.5, 1].map(yAt) };
  }
}
