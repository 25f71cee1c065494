import { distance } from 'fastest-levenshtein';
import { digitsOf } from './figures';
import { digitsRead } from './mend-digits';
import { ENDS_IN_LB, type Weight } from './weight-figures';

export function weightDigits({ figure, value }: Weight): string {
  return value !== null && value < 110_000 ? String(value) : digitsOf(figure).replace(ENDS_IN_LB, '$1');
}

/** How many digits would have to be wrong. A slashed zero is read as 6, 8 or 9 so often that it counts for half. */
export function slipsBetween(digits: string, value: number): number {
  const wanted = String(value);
  const slips = distance(digits, wanted);
  if (digits.length !== wanted.length || slips === 0) return slips;
  const cost = (digit: string, at: number): number =>
    digit === wanted[at] ? 0 : wanted[at] === '0' && '689'.includes(digit) ? 0.5 : 1;
  return Math.min(
    slips,
    [...digits].reduce((sum, digit, at) => sum + cost(digit, at), 0),
  );
}

/** A figure as read, and as it would be if its last digit were the 0 that it nearly always is. */
export function valuesOf(weight: Weight): number[] {
  const digits = weightDigits(weight);
  const values = [weight.value ?? 0, Number(digits), Number(digits.replace(/.$/, '0'))];
  return [...new Set(values)].filter((value) => value >= 300 && value <= 200_000);
}

/** How much would have to be disbelieved: about 1 for each clear digit that differs from the value's, and little for an unclear one. */
export function overruled(weight: Weight, value: number): number {
  const [wanted, length] = [String(value), weightDigits(weight).length];
  const read = digitsRead(weight.figure).slice(0, length);
  if (read.length !== wanted.length) return 0;
  return read.reduce(
    (sum, { digit, sure }, at) => sum + (digit === Number(wanted[at]) ? 0 : -Math.log(1.005 - sure) / 5),
    0,
  );
}
