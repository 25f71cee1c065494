import type { FarmHints } from '../reading';
import { band, facts, type Choose } from './chooser';
import type { Evidence } from './clues';
import { cropNamed, lbsPerBushel } from './crop-names';
import { confirmed, decide, doubted, type Decision } from './finding';
import { textOf, type Line } from './line';
import type { Page } from './page';
import type { Place, Words } from './tokens';
import { CLARITY, DOUBT_LEFT } from './tuning';
import type { Echoes } from './weight-figures';

/** Stands in placed words for a mark that was made in a box. */
export const TICK = '✓';

/** Each crop's name among the words, which may be a list of them: CORN BEANS WHEAT. */
function mentions(
  page: Page,
  hints: FarmHints,
): ({ words: Words; place: Place } & NonNullable<ReturnType<typeof cropNamed>>)[] {
  return page.words.flatMap((words) => {
    const parts = [...words.text.matchAll(/[A-Z]{3,}/g)].flatMap(({ 0: text, index }) => {
      const named = cropNamed(text, hints);
      const xOf = (at: number): number => words.line.glyphs[words.start + at]!.x;
      const [left, right] = [
        xOf(index) - 0.3 * words.height,
        xOf(index + text.length - 1) + 0.3 * words.height,
      ];
      return named?.alone ? [{ ...named, words, place: { ...words, left, right } }] : [];
    });
    // A box, or the cross in it, may be read as a letter.
    const box = /^[XKVODR]\W*(?=[A-Z]{3})/.exec(words.text)?.[0];
    const boxed = box ? cropNamed(words.text.slice(box.length), hints) : undefined;
    const whole = cropNamed(words.text, hints);
    if (boxed?.alone && boxed.likeness === 1 && !(whole?.alone && whole.likeness === 1)) {
      const left = words.line.glyphs[words.start + box!.length]!.x - 0.3 * words.height;
      return [{ ...boxed, words, place: { ...words, left } }];
    }
    const isList = new Set(parts.map(({ crop }) => crop)).size > 1 && words.text.length < 12 * parts.length;
    if (isList && !whole?.alone) return parts;
    return whole ? [{ ...whole, words, place: words }] : [];
  });
}

/** A name in a printed list, and the free paper before it. */
type Listed = Place & { clearFrom: number };

/** The names of a printed list of crops, of which one should be ticked. Empty if the form has no such list. */
export function listedCrops(page: Page, hints: FarmHints): Listed[] {
  const names = mentions(page, hints).filter(({ alone }) => alone);
  const inLine = (a: Place, b: Place): boolean =>
    Math.abs(page.rows.below(a, b)) < 0.8 ||
    (Math.abs(a.left - b.left) < a.height && Math.abs(a.y - b.y) < 3 * a.height);
  const listed = names.filter(({ crop, place }) =>
    names.some((other) => other.crop !== crop && inLine(place, other.place)),
  );
  const print = [...listed.map(({ place }) => place), ...page.tokens.filter(({ text }) => text.length > 2)];
  return listed.map(({ place }) => {
    const before = print.filter(
      ({ right, y }) => right < place.left + 0.3 * place.height && Math.abs(y - place.y) < 0.6 * place.height,
    );
    return { ...place, clearFrom: Math.max(0, ...before.map(({ right }) => right)) };
  });
}

export function tickBefore({ left, y, height }: Place, sure: number): Line {
  const x = left - height;
  return {
    strip: { left: x - height / 2, right: x + height / 2, height, spine: [y, y] },
    glyphs: [{ char: TICK, x, sure }],
  };
}

/** How surely a name is ticked: 0 if it is not. */
function tickOf(page: Page, { left, y, height, line }: Place): number {
  if (/[[(][xX][\])] ?$|[✓✔☒☑] ?$/.test(textOf(line.glyphs.filter(({ x }) => x < left)))) return 1;
  const isBeside = ({ glyphs, strip }: Line): boolean =>
    glyphs[0]?.char === TICK &&
    Math.abs(strip.spine[0]! - y) < 0.6 * height &&
    Math.abs(left - height - glyphs[0].x) < height;
  return page.lines.find(isBeside)?.glyphs[0]!.sure ?? 0;
}

export function findCrop(
  evidence: Evidence,
  choose: Choose,
  hints: FarmHints,
  { letterhead, netLbs, echoes }: { letterhead: readonly Line[]; netLbs: number | undefined; echoes: Echoes },
): Decision<string> {
  const { page } = evidence;
  // A firm, a farm, a town and the terms may all have a crop in them.
  const isElsewhere = (words: Words): boolean =>
    page.chance(words, 'crop') < 0.5 &&
    (letterhead.includes(words.line) ||
      page.chance(words, 'person') > 0.8 ||
      words.text.length > 32 ||
      /\d{5}\W*$/.test(textOf(words.line.glyphs)));
  const all = mentions(page, hints).filter(({ alone, words }) => alone || !isElsewhere(words));
  const figuredAt = (crop: string): boolean =>
    !!netLbs && echoes.inBushels(netLbs, [lbsPerBushel(crop, hints) ?? NaN]);
  const isFigured = !!netLbs && echoes.inBushels(netLbs);
  const isListed = listedCrops(page, hints).length > 0;
  const anyTicked = all.some(({ place }) => tickOf(page, place) > 0);
  const candidates = all.map(({ crop, likeness, alone, words, place }) => {
    const rivals = new Set(
      all.filter((other) => other.crop !== crop && other.alone).map((other) => other.crop),
    );
    const own = facts(
      alone && 'only its name',
      band('likeness', likeness, [0.8, 1]),
      band('letters', words.text.length, [3, 4, 16, 28]),
      band('rivals', rivals.size, [1, 2]),
      letterhead.includes(words.line) && 'in letterhead',
      anyTicked && (tickOf(page, place) > 0 ? 'ticked' : 'not ticked'),
      isFigured && (figuredAt(crop) ? 'fits bushels' : 'misfits bushels'),
      // "US No. 2 Yellow Corn" is several tokens, of which the label takes only the first.
      page.tokensIn(words.line).some((token) => page.chance(token, 'crop') > 0.5) && 'line labelled crop',
    );
    // Of a printed list with no tick in sight, any could be meant.
    const isGuess = isListed && !own.ticked && !(figuredAt(crop) && ![...rivals].some(figuredAt));
    return {
      value: crop,
      clues: { ...evidence.about(words), ...own },
      sure: isGuess ? CLARITY.odd : tickOf(page, place) || 1,
      places: [place],
    };
  });
  const decision = decide(choose, 'crop', candidates, evidence.labelsPresent('crop', 'moisture'));
  const isOnlyName =
    all.length > 0 &&
    all.every(
      ({ crop, alone, likeness, words }) =>
        crop === decision.finding?.value && alone && likeness === 1 && words.text.length > 3,
    );
  if (isOnlyName) return { ...decision, finding: confirmed(decision.finding!, DOUBT_LEFT.likely) };
  // Of the three great crops, only corn is figured at 56 lb.
  if (decision.finding || !figuredAt('corn')) return decision;
  return { ...decision, finding: doubted({ value: 'corn', confidence: 1, places: [] }), isUnread: false };
}
