import type { Sheet } from './sheet';
import type { Strip } from './strips';

const SAMPLES = 5;
/** Upright print scores about 0.5 to 1, and upside-down print under 0.3. */
const PLAINLY_UPRIGHT = 0.45;

function lengthOf({ left, right, height }: Strip): number {
  return (right - left) / height;
}

/** A few lines of a word or two, in the larger type. */
function samplesOf(sheet: Sheet): Strip[] {
  const promise = (strip: Strip): number => Math.abs(Math.log(lengthOf(strip) / 5)) - Math.log(strip.height);
  return [...sheet.strips].sort((a, b) => promise(a) - promise(b)).slice(0, SAMPLES);
}

/** Clear characters for each that would fit. Upside-down print reads as few, and doubtful ones. */
async function legibility(sheet: Sheet): Promise<number> {
  const samples = samplesOf(sheet);
  await sheet.lookAt(samples);
  const clear = samples
    .flatMap((strip) => sheet.glyphsOf(strip))
    .reduce((sum, { char, sure }) => sum + (/\w/.test(char) ? sure ** 3 : 0), 0);
  return (
    clear /
    Math.max(
      1,
      samples.reduce((sum, strip) => sum + 2 * lengthOf(strip), 0),
    )
  );
}

export async function standUpright(sheet: Sheet): Promise<Sheet> {
  const asItLies = await legibility(sheet);
  if (asItLies >= PLAINLY_UPRIGHT) return sheet;
  const flipped = sheet.flipped();
  return (await legibility(flipped)) > asItLies ? flipped : sheet;
}
