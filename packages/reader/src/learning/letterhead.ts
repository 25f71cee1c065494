import { spell } from '../fields/spelling';
import type { Choice } from './choice';
import { LESSONS_USED, type Overlay } from './know-form';
import { overlap, type Span } from './memory';
import { spanOf, type Paper } from './paper';
import { keptOf, likeness, runsOf, wordsOf } from './words';

const SAME_NAME = 0.88;
const LIKE_NAME = 0.7;

export interface Known {
  overlays: Overlay[];
  buyer?: Choice<string> & { span: Span };
}

async function wordsAt(paper: Paper, span: Span, look: number): Promise<string> {
  const { sheet } = paper;
  const [strip] = paper.stripsAt(span);
  const isRead = strip && sheet.looksAt(strip) > 0 && overlap(strip, span) > 0.9 * (span.right - span.left);
  if (look === 0 && isRead) return wordsOf(runsOf(sheet.glyphsOf(strip)));
  const whole = strip
    ? { ...spanOf(strip), left: Math.min(strip.left, span.left), right: Math.max(strip.right, span.right) }
    : span;
  return wordsOf(runsOf((await paper.see(whole, look)).glyphs));
}

/** Buyers share software, and so forms. Keeps the overlays whose letterhead is this page's, and says whose that is. */
export async function byLetterhead(paper: Paper, overlays: readonly Overlay[]): Promise<Known> {
  const heads = overlays.flatMap((overlay) => {
    const place = overlay.taught.form.places.find(({ field }) => field === 'buyer');
    const names = [place?.label?.words ?? '', keptOf(overlay.taught.buyer ?? '')];
    return place ? [{ overlay, place, names, span: overlay.alignment.place(place), likeness: 0 }] : [];
  });
  for (const look of [0, 1]) {
    const read: { span: Span; words: string }[] = [];
    for (const head of heads) {
      const isHere = ({ span }: { span: Span }): boolean =>
        Math.abs(span.y - head.span.y) < 0.5 * span.height;
      if (!read.some(isHere)) read.push({ span: head.span, words: await wordsAt(paper, head.span, look) });
      head.likeness = Math.max(
        head.likeness,
        ...head.names.map((name) => likeness(spell(name).shape, spell(read.find(isHere)!.words).shape)),
      );
    }
    if (heads.some((head) => head.likeness >= SAME_NAME)) break;
  }
  const [best] = [...heads].sort((a, b) => b.likeness - a.likeness);
  if (!best) return { overlays: overlays.slice(0, LESSONS_USED) };
  if (best.likeness < LIKE_NAME) return { overlays: [] };

  const same = heads.filter((head) => head.likeness > best.likeness - 0.05);
  const backing = ({ overlay }: (typeof heads)[number]): number =>
    same
      .filter((other) => other.overlay.taught.buyer === overlay.taught.buyer)
      .reduce((sum, { place }) => sum + 1 + Number(place.isAgreed), 0);
  const [chosen] = [...same].sort((a, b) => backing(b) - backing(a)) as [typeof best];
  const { buyer } = chosen.overlay.taught;
  // One ticket saved under a name that is not on its paper may have been saved under the wrong buyer.
  const isSure =
    best.likeness >= SAME_NAME &&
    backing(chosen) >= 2 &&
    same.every((head) => backing(head) === 1 || head.overlay.taught.buyer === buyer);
  return {
    overlays: overlays
      .filter((overlay) => overlay.taught.buyer === buyer || same.some((head) => head.overlay === overlay))
      .slice(0, LESSONS_USED),
    ...(buyer && { buyer: { value: buyer, confidence: isSure ? 0.99 : 0.6, span: chosen.span } }),
  };
}
