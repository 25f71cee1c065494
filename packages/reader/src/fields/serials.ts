import { distance } from 'fastest-levenshtein';
import { median } from '../text/geometry';
import { fitAsSerial } from './figures';
import { confirmed, settle, type Finding } from './finding';
import type { Page } from './page';
import type { Figure, Place } from './tokens';

function serialOf(figure: Figure): string {
  return figure.prefix + figure.text.replace(/[ .,:]/g, '');
}

/** Nothing on a ticket can check its numbers, so their digits must be clear in themselves. */
function candidate(
  page: Page,
  figure: Figure,
  chance: number,
): { value: string; chance: number; sure: number; place: Figure } {
  const touching = page
    .tokensIn(figure.line)
    .find((token) => token.start === figure.end && token.type !== 'label');
  const suffix = touching?.type === 'words' && touching.text.length <= 2 ? touching.text : '';
  // Letters a space before it, which the detector took for a line of their own: BI 110366.
  const apart =
    figure.start > 0 || figure.prefix
      ? undefined
      : page.words.find(
          ({ text, right, y }) =>
            /^[A-Z]{1,3}$/.test(text) &&
            Math.abs(y - figure.y) < 0.4 * figure.height &&
            Math.abs(figure.left - right - figure.height) < figure.height,
        );
  const odd = touching || apart || /^[IOLSBZ]$/.test(figure.prefix) ? 0.75 : 1;
  return {
    value: (apart ? `${apart.text} ` : '') + serialOf(figure) + suffix,
    chance,
    sure: figure.sure * odd * Math.max(0.5, fitAsSerial(figure)),
    place: figure,
  };
}

/** `taken` holds the figures that are already known to be something else. */
export function findTicketNo(page: Page, taken: readonly Place[]): Finding<string> | null {
  const figures = page.figures.filter((figure) => fitAsSerial(figure) > 0 && !taken.includes(figure));
  const isNamed = figures.some((figure) => page.chance(figure, 'ticketNo') > 0.5);
  const usualHeight = median(page.tokens.map((token) => token.height));
  const [top, bottom] = [Math.min, Math.max].map((end) => end(...page.tokens.map((token) => token.y))) as [
    number,
    number,
  ];
  return settle(
    figures.map((figure) => {
      const loosely = (isNamed ? 0.2 : 0.98) * page.chance(figure, 'number', 'title') * fitAsSerial(figure);
      const named = page.chance(figure, 'ticketNo') + loosely;
      // A printer's serial number stands alone near the top, with no label.
      const alone =
        page.tokensIn(figure.line).every((token) => token === figure || token.text === '#') &&
        /^[\d-]{4,}$/.test(figure.text);
      const isLarge = figure.height > 1.1 * usualHeight;
      const serial =
        alone && !isNamed ? (figure.y > top + 0.4 * (bottom - top) ? 0.3 : isLarge ? 0.9 : 0.7) : 0;
      const unclaimed = 1 - page.chanceOfOther(figure, 'ticketNo', 'number', 'title', 'weighing');
      return candidate(page, figure, named + (1 - named) * serial * unclaimed);
    }),
  );
}

function plain(number: string): string {
  return number
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^0+/, '');
}

export function findContractNo(
  page: Page,
  taken: readonly Place[],
  openNumbers: readonly string[],
): Finding<string> | null {
  const figures = page.figures.filter((figure) => fitAsSerial(figure) > 0 && !taken.includes(figure));
  const openAs = (value: string, slips: number): string[] =>
    openNumbers.filter((open) => distance(plain(open), plain(value)) <= slips);
  const found = settle(
    figures.flatMap((figure) => {
      const isOpen = plain(serialOf(figure)).length >= 4 && openAs(serialOf(figure), 0).length > 0;
      const chance = Math.max(
        page.chance(figure, 'contractNo'),
        isOpen ? 0.9 * (1 - page.chanceOfOther(figure, 'contractNo')) : 0,
      );
      return chance > 0.35 ? [candidate(page, figure, chance)] : [];
    }),
  );
  if (!found) return null;
  const [same] = openAs(found.value, 0);
  const near = openAs(found.value, 1);
  // A farm's contracts are often numbered in a row, and then a match is no proof.
  if (same) return near.length === 1 ? confirmed({ ...found, value: same }) : { ...found, value: same };
  return near.length === 1 && found.confidence < 0.9 ? { ...found, value: near[0]!, confidence: 0.7 } : found;
}
