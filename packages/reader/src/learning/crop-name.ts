/** The crop, where a form prints it. */
import { CROP_SPELLINGS, plainCropName } from '@grain/ledger';
import type { FarmHints } from '../reading';
import { markedWord } from '../text/marks';
import { decide, type Choice } from './choice';
import type { Spot } from './locate';
import type { Span } from './memory';
import { type Paper, spanOf } from './paper';
import { Print } from './print';
import { lettersOf } from './words';

/** A name no longer than this is a code, such as YC, and turns up by chance inside other words. */
export const CODE_LETTERS = 3;
/** Each letter that is found makes a name this much less likely to be there by chance. */
const PROOF_A_LETTER = 12;
const BY_CHANCE = 60;

export function cropNames({ otherCrops = [] }: FarmHints): { crop: string; letters: string }[] {
  const own = otherCrops.map(({ name }) => name.toLowerCase()).filter((name) => !plainCropName(name));
  const names = [...Object.keys(CROP_SPELLINGS), ...own].flatMap((crop) =>
    [crop, ...(CROP_SPELLINGS[crop] ?? [])].map((name) => ({ crop, letters: lettersOf(name) })),
  );
  // In small print, rn closes up into m, and then it takes the word before to tell.
  return [...names, { crop: 'corn', letters: 'YELLOWCOM' }];
}

export function isCrop(crop: string, saved: string | null): boolean {
  return saved !== null && crop === (plainCropName(saved)?.toLowerCase() ?? saved);
}

export async function readCrop(
  paper: Paper,
  spots: readonly Spot[],
  hints: FarmHints,
): Promise<(Choice<string> & { span: Span }) | undefined> {
  let best: (Choice<string> & { span: Span }) | undefined;
  for (const look of [0, 1]) {
    for (const { span, lessons } of spots.slice(0, 2)) {
      const isCoded = lessons.some(({ place }) => (place.label?.words.length ?? Infinity) <= CODE_LETTERS);
      // The next crop's name may be longer, or come after a word such as Yellow.
      const wide = paper.along(span, {
        left: span.left - 3 * span.height,
        right: span.right + 5 * span.height,
      });
      const print = new Print((await paper.see(wide, look)).frames);
      const options = cropNames(hints)
        .filter(({ letters }) => isCoded || letters.length > CODE_LETTERS)
        .map(({ crop, letters }) => ({
          value: crop,
          seen: print.oddsOf(letters),
          prior:
            PROOF_A_LETTER ** Math.max(letters.length, CODE_LETTERS) *
            (lessons.some(({ overlay }) => isCrop(crop, overlay.taught.crop)) ? 4 : 1),
        }));
      const choice = decide(options, BY_CHANCE);
      if (choice && choice.confidence > (best?.confidence ?? 0.3)) best = { ...choice, span };
      if (best && best.confidence > 0.9) return best;
    }
  }
  return best;
}

/** Which of the crops that a form lists is ticked. */
export async function readTick(
  { picture, sheet }: Paper,
  spots: readonly Spot[],
  hints: FarmHints,
): Promise<(Choice<string> & { span: Span }) | undefined> {
  const words = [
    ...spots.map(({ span }) => span),
    ...sheet.strips.map(spanOf).filter(({ left, right, height }) => right - left > 2.5 * height),
  ];
  const listed = spots.map(({ span, lessons }) => {
    const before = words.filter(
      ({ right, y }) => right < span.left && Math.abs(y - span.y) < 0.6 * span.height,
    );
    const { crop } = cropNames(hints).find(({ letters }) => letters === lessons[0]!.place.label?.words) ?? {};
    return { ...span, crop, span, clearFrom: Math.max(0, ...before.map(({ right }) => right)) };
  });
  const ticked = listed.length > 1 ? await markedWord(picture, sheet.view, listed) : undefined;
  const { crop, span } = ticked?.word ?? {};
  if (!ticked || !crop || !span) return undefined;
  // A fold or a stain may pass for a tick, so a change of crop is left for first sight to bear out.
  const isAsLast = isCrop(crop, spots[0]!.lessons[0]!.overlay.taught.crop);
  return { value: crop, confidence: ticked.sure === 1 && isAsLast ? 0.95 : 0.45, span };
}
