/** Which of the farm's forms a page is, from as few of its lines as will tell. */
import type { Sheet } from '../text/sheet';
import type { Strip } from '../text/strips';
import { align, missOf, type Alignment, type Seed } from './align';
import type { Taught } from './memory';
import { spanOf } from './paper';
import { likeness, runsOf, wordsOf } from './words';

export interface Overlay {
  taught: Taught;
  alignment: Alignment;
}

/** Lines read in each round, besides those that stood the page upright. */
const ROUNDS = [3, 5, 8];
/** The newest this many say how a form is now. */
export const LESSONS_USED = 3;
const SAME_WORDS = 0.75;
const LEAST_SHARE = 0.4;
const BUYERS_TRIED = 2;
const SEEDS_TRIED = 3;

function heightsLong({ left, right, height }: Strip): number {
  return (right - left) / height;
}

/** The largest print near the top. */
function letterheadOf({ strips }: Sheet): Strip[] {
  const top = strips.slice(0, Math.max(6, strips.length / 4));
  const size = (strip: Strip): number => strip.height ** 2 * Math.min(9, heightsLong(strip));
  return top
    .filter((strip) => heightsLong(strip) > 4)
    .sort((a, b) => size(b) - size(a))
    .slice(0, 1);
}

/** The unread line of a word or two that is farthest from those whose words were read. */
function farthestUnread(sheet: Sheet): Strip[] {
  const read = sheet.strips.filter((strip) => sheet.looksAt(strip) > 0);
  const room = (strip: Strip): number =>
    strip.height ** 2 *
    Math.min(...read.map((other) => Math.hypot(other.left - strip.left, other.spine[0]! - strip.spine[0]!)));
  const short = sheet.strips.filter((strip) => heightsLong(strip) > 2.2 && heightsLong(strip) < 7);
  return short
    .filter((strip) => !read.includes(strip))
    .sort((a, b) => room(b) - room(a))
    .slice(0, 1);
}

function seedsOf({ form }: Taught, lines: { strip: Strip; words: string }[]): Seed[] {
  return lines.flatMap(({ strip, words }) =>
    form.marks
      .filter((mark) => Math.abs(mark.words.length - words.length) <= words.length / 4)
      .filter((mark) => likeness(mark.words, words) >= SAME_WORDS)
      .map((mark) => ({ mark, strip })),
  );
}

function lettersIn(seeds: readonly Seed[]): number {
  const byStrip = new Map(seeds.map(({ strip, mark }) => [strip, mark.words.length]));
  return [...byStrip.values()].reduce((sum, length) => sum + length, 0);
}

/** The seeds that lie as they should from `first`, were the form only moved and enlarged. */
function agreeingWith(first: Seed, seeds: readonly Seed[]): Seed[] {
  const [from, to] = [first.mark, spanOf(first.strip)];
  const scale = (to.right - to.left) / (from.right - from.left);
  const miss = ({ mark, strip }: Seed): number => {
    const span = spanOf(strip);
    const [across, down] = [scale * (mark.left - from.left), scale * (mark.y - from.y)];
    const off = Math.hypot(span.left - to.left - across, span.y - to.y - down);
    const stretch = Math.abs(span.right - span.left - scale * (mark.right - mark.left));
    return Math.max(
      off / (to.height + 0.2 * Math.hypot(across, down)),
      stretch / (span.height + 0.2 * (span.right - span.left)),
    );
  };
  const near = seeds.filter((seed) => miss(seed) < 1).sort((a, b) => miss(a) - miss(b));
  return near.filter(
    (seed) => near.find(({ mark, strip }) => strip === seed.strip || mark === seed.mark) === seed,
  );
}

function overlayOf(taught: Taught, seeds: Seed[], strips: readonly Strip[]): Overlay[] {
  const starts = [...seeds].sort((a, b) => b.mark.words.length - a.mark.words.length).slice(0, SEEDS_TRIED);
  const [agreeing = []] = starts
    .map((first) => agreeingWith(first, seeds))
    .sort((a, b) => lettersIn(b) - lettersIn(a));
  if (agreeing.length < 3) return [];
  const { alignment, share } = align(taught.form.marks, agreeing, strips);
  const holds = agreeing.filter(
    ({ mark, strip }) => Math.abs(missOf(alignment.place(mark), strip).down) < 0.6,
  );
  return share >= LEAST_SHARE && holds.length >= 3 ? [{ taught, alignment }] : [];
}

/** The learned tickets whose print lies as this page's does, newest first. Two buyers may share a form: the letterhead is checked later. */
export async function overlaysOn(sheet: Sheet, learned: readonly Taught[]): Promise<Overlay[]> {
  await sheet.lookAt(letterheadOf(sheet).filter((strip) => sheet.looksAt(strip) === 0));
  let overlays: Overlay[] = [];
  for (const count of ROUNDS) {
    for (let read = 0; read < count; read++) await sheet.lookAt(farthestUnread(sheet));
    const lines = sheet.lines
      .map(({ strip, glyphs }) => ({ strip, words: wordsOf(runsOf(glyphs)) }))
      .filter(({ words }) => words.length >= 3);
    const ranked = learned
      .map((taught) => ({ taught, seeds: seedsOf(taught, lines) }))
      .sort((a, b) => lettersIn(b.seeds) - lettersIn(a.seeds));
    const buyers = [...new Set(ranked.map(({ taught }) => taught.buyer))].slice(0, BUYERS_TRIED);
    const tried = ranked.filter(
      ({ taught, seeds }) =>
        buyers.includes(taught.buyer) && lettersIn(seeds) >= lettersIn(ranked[0]!.seeds) / 2,
    );
    overlays = tried.flatMap(({ taught, seeds }) => overlayOf(taught, seeds, sheet.strips));
    if (overlays.length >= Math.min(2, tried.length)) break;
  }
  return overlays.sort((a, b) => learned.indexOf(a.taught) - learned.indexOf(b.taught));
}
