import { distance } from 'fastest-levenshtein';
import { asBushels, digitsOf } from './figures';
import { bestOf, confirmed, doubted, settle, type Finding } from './finding';
import type { Page } from './page';
import type { Figure } from './tokens';

/** Elevators round in their own ways. */
const ROUNDING_BU = 0.016;
/** Wet, dirty grain loses less than this share. */
const MOST_SHRINK = 0.45;

export function agree(a: number, b: number): boolean {
  return Math.abs(a - b) < ROUNDING_BU;
}

export function printedBushels(page: Page): { figure: Figure; value: number; fit: number }[] {
  return page.figures.flatMap((figure) => {
    const amount = asBushels(figure);
    return amount ? [{ figure, ...amount }] : [];
  });
}

/**
 * The net bushels that the ticket prints. `scale` is net weight ÷ standard pounds, and `expected` what the
 * usual rules of shrink would leave of it, for the grades as read.
 */
export function findNetBushels(
  page: Page,
  scale: number | null,
  expected: readonly number[],
): Finding<number> | null {
  const printed = printedBushels(page);
  const isPlausible = (value: number): boolean =>
    scale === null ? value > 0 : value < scale + 1 && value > scale * (1 - MOST_SHRINK);
  const lessShrink = printed
    .filter(({ figure }) => scale !== null && page.chance(figure, 'shrink') > 0.4)
    .map(({ value }) => scale! - value);
  const afterAll = scale === null ? [] : [lessShrink.reduce((left, each) => left - (scale - each), scale)];
  const workedOut = lessShrink.length > 0 ? [...lessShrink, ...afterAll] : [];

  const candidates = printed.flatMap(({ figure, value: asRead, fit }) => {
    const hasBushels = figure.unit === 'bu' || /[.,]\d\d$/.test(figure.text);
    const named = page.chance(figure, 'netBushels') + (hasBushels ? page.chance(figure, 'net') : 0);
    // 6,013 for 601.3, or 46775 for 467.75: the point may be anywhere or nowhere.
    const shifted = [10, 100].map((by) => Number(digitsOf(figure)) / by).find(isPlausible);
    const value = isPlausible(asRead) || scale === null || named < 0.5 ? asRead : (shifted ?? asRead);
    const foreign = page.chanceOfOther(figure, 'netBushels', 'net', 'bushels');
    const vague =
      figure.unit === 'bu' || page.chance(figure, 'bushels') > 0.5
        ? 0.85
        : hasBushels && scale !== null
          ? 0.5
          : 0;
    const isScale = scale !== null && agree(value, scale);
    const explained = !isScale && [...workedOut, ...expected].some((each) => agree(each, value));
    const chance = Math.max(
      named,
      (1 - foreign) * vague * (isScale ? 0.3 : 1),
      explained && hasBushels ? 0.98 * (1 - foreign / 2) : 0,
    );
    if (!isPlausible(value) && named < 0.5) return [];
    const sure =
      explained || isScale
        ? 0.995
        : figure.sure * (value === asRead ? Math.max(fit, 0.85) : 0.6) * (isPlausible(value) ? 0.96 : 0.4);
    return [{ value, chance, sure, place: figure }];
  });
  const found = settle(candidates);
  if (found && [...workedOut, ...expected].some((each) => agree(each, found.value))) return found;

  // Gross bushels less the printed shrink says what a misread figure was.
  const place =
    found?.places[0] ??
    page.pairs.find((pair) => pair.label.kind === 'netBushels' && pair.chance > 0.3)?.value;
  const digits = place && 'form' in place ? digitsOf(place as Figure) : '';
  const slipsTo = (value: number): number => distance(value.toFixed(2).replace('.', ''), digits);
  const mended = bestOf(workedOut.filter(isPlausible), (value) => 1 / (1 + slipsTo(value)));
  const mend = (value: number): Finding<number> => ({
    value: Number(value.toFixed(2)),
    confidence: 0.5,
    places: place ? [place] : [],
  });
  if (mended !== null && expected.some((each) => agree(each, mended))) return confirmed(mend(mended), 0.88);
  if (
    mended !== null &&
    (!found || (slipsTo(mended) <= 1 && (found.confidence < 0.6 || !isPlausible(found.value))))
  )
    return mend(mended);
  if (mended !== null && found && slipsTo(mended) <= 1) return doubted(found, 0.7);
  const near = expected.find((value) => slipsTo(value) <= 1);
  if (found && near !== undefined) return found.confidence < 0.7 ? mend(near) : doubted(found, 0.75);
  return found;
}
