/** Ticket and contract numbers, which nothing on the paper can check but which follow from the buyer's earlier ones. */
import { decide, type Choice } from './choice';
import type { Clue } from './clue';
import { significant, textOf } from './words';

/** A scale's numbers rise by about this many between one farm's loads. */
const USUAL_RISE = 300;
/** A contract that the farm knows is this much likelier than any one other number. */
const KNOWN_CONTRACT = 40;
const GUESSED = 0.7;

function digitsOf(number: string): string {
  return number.replace(/\D/g, '');
}

/** Digits set in the letters and dashes of an earlier number: 184138 after T184133 is T184138. */
function dressed(digits: string, earlier: string, { seen }: Clue): string {
  const count = digitsOf(earlier).length;
  const padded = [...(digitsOf(earlier).startsWith('0') ? digits.padStart(count, '0') : digits)];
  if (padded.length === count) return earlier.replace(/\d/g, () => padded.shift()!);
  const withDashes = new RegExp([...digits].join('-?'));
  const [longest = digits] = seen
    .flatMap(({ glyphs }) => withDashes.exec(textOf(glyphs)) ?? [])
    .sort((a, b) => b.length - a.length);
  return /^\D*/.exec(earlier)![0] + longest;
}

/** Whether the letter printed against the digits is another than the earlier number began with. */
function hasOtherPrefix({ seen }: Clue, digits: string, earlier: string): boolean {
  const letter = /([A-Z])\W?\d/i.exec(earlier)?.[1]?.toUpperCase();
  const lines = seen.map(({ glyphs }) => textOf(glyphs).toUpperCase());
  const printed = lines.flatMap(
    (line) => new RegExp(`([A-Z])\\W?0*${digits.slice(0, 2)}`).exec(line)?.[1] ?? [],
  );
  return !!letter && printed.length > 0 && !printed.includes(letter);
}

function readSerial(
  clue: Clue,
  earlier: readonly string[],
  prior: (digits: string) => number,
): Choice<string> | undefined {
  const options = clue.options((digits) => prior(significant(digits)), earlier.map(digitsOf));
  const choice = decide(options.map((option) => ({ ...option, value: significant(option.value) })));
  if (!choice) return undefined;
  const like =
    earlier.find((number) => significant(number) === choice.value) ??
    earlier.find((number) => significant(number).length === choice.value.length) ??
    earlier[0] ??
    '';
  // What the farm knows may choose between readings. Where it overrules them all, the person must see to it.
  const wasRead = clue.wasRead(choice.value);
  const isSound = wasRead && !hasOtherPrefix(clue, choice.value, like);
  return {
    value: dressed(choice.value, like, clue),
    confidence: Math.min(choice.confidence, isSound ? 1 : GUESSED),
    isOverruled: !wasRead,
  };
}

export function readTicketNo(clue: Clue, earlier: readonly string[]): Choice<string> | undefined {
  const numbers = earlier.map(significant);
  return readSerial(clue, earlier, (digits) => {
    const gap = Math.min(...numbers.map((number) => Math.abs(Number(digits) - Number(number))));
    const isUsualLength = numbers.some((number) => number.length === digits.length);
    return Math.max(isUsualLength ? 0.03 : 0.001, 3 * Math.min(1, USUAL_RISE / Math.max(1, gap)) ** 1.5);
  });
}

export function readContractNo(clue: Clue, known: readonly string[]): Choice<string> | undefined {
  const numbers = known.map(significant);
  return readSerial(clue, known, (digits) => {
    if (numbers.includes(digits)) return KNOWN_CONTRACT;
    if (numbers.some((number) => number.length === digits.length)) return 1;
    return digits.length < 3 ? 0 : 0.2;
  });
}
