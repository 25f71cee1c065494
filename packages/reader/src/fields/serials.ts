import { distance } from 'fastest-levenshtein';
import { band, facts, type Choose, type Clues } from './chooser';
import type { Evidence } from './clues';
import { asWeight, digitsOf, fitAsSerial } from './figures';
import { confirmed, decide, doubted, type Candidate, type Decision } from './finding';
import { textOf } from './line';
import type { Page } from './page';
import type { Figure, Label, Place, Token } from './tokens';
import { CLARITY } from './tuning';

/** The pieces of a number such as 26C-0412A, which is split wherever letters meet digits. */
function piecesOf(page: Page, figure: Figure): Token[] {
  const tokens = page.tokensIn(figure.line);
  const text = textOf(figure.line.glyphs);
  const startOf = (token: Token): number => token.start - (token.type === 'figure' ? token.prefix.length : 0);
  const joins = (first: Token | undefined, second: Token | undefined): boolean =>
    !!first &&
    !!second &&
    /^-?$/.test(text.slice(first.end, startOf(second))) &&
    [first, second].every((token) =>
      token.type === 'figure'
        ? token.form === 'number' && !token.unit
        : token.text.length <= 2 && !(token.type === 'label' && token.kind === 'number'),
    );
  let [from, to] = [tokens.indexOf(figure), tokens.indexOf(figure)];
  while (joins(tokens[from - 1], tokens[from])) from--;
  while (joins(tokens[to], tokens[to + 1])) to++;
  return tokens.slice(from, to + 1);
}

/** Letters a space before a number, which the detector took for a line of their own: BI 110366. */
function lettersBefore(page: Page, figure: Figure): string {
  const isBefore = ({ text, right, y }: Token): boolean =>
    /^[A-Z]{1,3}$/.test(text) &&
    Math.abs(y - figure.y) < 0.4 * figure.height &&
    Math.abs(figure.left - right - 0.3 * figure.height) < 0.8 * figure.height;
  const letters = figure.start > 0 || figure.prefix ? undefined : page.words.find(isBefore);
  return letters ? `${letters.text} ` : '';
}

/**
 * The recogniser has no small raised o, so Nº 4417 is read as N4417. The N is part of the number only if a sign for
 * "number" stands before it. Otherwise the room that the o took shows whether it was there.
 */
function numberSign(page: Page, figure: Figure): 'plain' | 'likely' | undefined {
  const isSigned = (label: Label): boolean => label.colon || /(NO|NUMBER|NBR)$/.test(label.text);
  if (
    figure.prefix.trim() !== 'N' ||
    page.labels.some((label) => label.line === figure.line && label.end < figure.start && isSigned(label))
  )
    return undefined;
  const xOf = (at: number): number => figure.line.glyphs[at]!.x;
  const pitch = (xOf(figure.end - 1) - xOf(figure.start)) / (figure.text.length - 1);
  return xOf(figure.start) - xOf(figure.start - figure.prefix.length) > 1.7 * pitch ? 'plain' : 'likely';
}

/** A 1 at the very edge of its line may be the side of a box. */
function startsWithRule({ text, start, line: { glyphs, strip } }: Figure): boolean {
  return start === 0 && text.startsWith('1') && glyphs[0]!.x - strip.left < 0.1 * strip.height;
}

/** Nothing on a ticket can check its numbers, so their characters must be clear in themselves. */
function serials(evidence: Evidence, taken: readonly Place[], context: Clues): Candidate<string>[] {
  const { page } = evidence;
  return page.figures
    .filter((figure) => fitAsSerial(figure) > 0 && digitsOf(figure).length > 1)
    .map((figure) => {
      const [pieces, apart] = [piecesOf(page, figure), lettersBefore(page, figure)];
      const sign = numberSign(page, figure);
      const value =
        apart +
        pieces
          .map((piece) =>
            piece.type === 'figure'
              ? (sign ? '' : piece.prefix) + piece.text.replace(/[ .,:]/g, '')
              : piece.text,
          )
          .join('');
      const runsOn = page
        .tokensIn(figure.line)
        .some(({ type, start }) => type === 'words' && start === figure.end);
      const isOdd =
        runsOn ||
        pieces.length > 1 ||
        !!apart ||
        sign === 'likely' ||
        startsWithRule(figure) ||
        /^[IOLSBZ]$/.test(figure.prefix) ||
        fitAsSerial(figure) < 0.1;
      const weight = asWeight(figure)?.value;
      const own = facts(
        taken.some((place) => place === figure || digitsOf(place as Figure) === digitsOf(figure)) && 'taken',
        sign && 'label number',
        isOdd && 'odd',
        band('length', value.length, [3, 4, 5, 9]),
        !!weight && weight % 20 === 0 && 'like a weight',
        /[A-Z]{2},? ?\d{5}\W*$/.test(textOf(figure.line.glyphs)) &&
          page.tokensIn(figure.line).some(({ type }) => type === 'words') &&
          'like a zip code',
      );
      const sure = Math.min(...pieces.map((piece) => piece.sure)) * (isOdd ? CLARITY.oddEnding : 1);
      return { value, clues: { ...evidence.about(figure), ...context, ...own }, sure, places: [figure] };
    });
}

/** `taken` holds the figures that are already known to be something else. */
export function findTicketNo(
  evidence: Evidence,
  choose: Choose,
  taken: readonly Place[],
  letterhead: Place | undefined,
): Decision<string> {
  const present = evidence.labelsPresent('ticketNo', 'title', 'number', 'earlier');
  const candidates = serials(evidence, taken, present).map((candidate) => {
    const rows = letterhead && (candidate.places[0]!.y - letterhead.y) / evidence.usualHeight;
    const near = facts(rows !== undefined && band('rows from letterhead', rows, [-1, 1.5, 4, 8]));
    return { ...candidate, clues: { ...candidate.clues, ...near } };
  });
  return decide(choose, 'ticketNo', candidates, present);
}

function plain(number: string): string {
  return number
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^0+/, '');
}

export function findContractNo(
  evidence: Evidence,
  choose: Choose,
  taken: readonly Place[],
  openNumbers: readonly string[],
): Decision<string> {
  const openAs = (value: string, slips: number): string[] =>
    openNumbers.filter((open) => distance(plain(open), plain(value)) <= slips);
  const present = evidence.labelsPresent('contractNo');
  const candidates = serials(evidence, taken, present);
  const decision = decide(choose, 'contractNo', candidates, present);
  // One of the farm's own numbers needs no label.
  const unlabelled = candidates.find(
    ({ value, clues }) => plain(value).length >= 4 && !clues.taken && openAs(value, 0).length > 0,
  );
  const found =
    decision.finding ??
    (unlabelled &&
      doubted({ value: unlabelled.value, confidence: unlabelled.sure, places: unlabelled.places }));
  if (!found) return decision;
  const [[same], near] = [openAs(found.value, 0), openAs(found.value, 1)];
  const isUnclear = candidates.every(({ value, sure }) => value !== found.value || sure < 0.9);
  const answer = (finding: typeof found): Decision<string> => ({ ...decision, finding, isUnread: false });
  // A farm's contracts are often numbered in a row, and then a match is no proof.
  if (same)
    return answer(
      near.length === 1 && decision.finding
        ? confirmed({ ...found, value: same })
        : { ...found, value: same },
    );
  return answer(near.length === 1 && isUnclear ? doubted({ ...found, value: near[0]! }) : found);
}
