/** Values that stand after a label, to its right, or under it. */
import { asRead, doubted, type Found, MISSING, proved } from './found';
import type { Row } from './rows';
import { commonest, compact, joined, overlap, phrasesOf, type Word } from './words';

/** Answers null for a value that says "none", such as "Unpriced", and undefined for anything that is no such value. */
export type Parse<T> = (text: string) => T | null | undefined;

/** "(bushels)", "per bu" or "#" between a label and its value. */
const ASIDE = /^[\s:#.=]*(?:\([a-z$/ .-]*\)|(?:per|\/) ?(?:bushel|bu|tonne|mt|unit)\.?)?[\s:#.=]*/i;

/** What is left of `text` after its first `count` compact characters. */
function after(text: string, count: number): string {
  let at = 0;
  for (let seen = 0; seen < count && at < text.length; at++) seen += compact(text[at]!).length;
  return text.slice(at).replace(/^\)/, '').replace(ASIDE, '');
}

function isNear(upper: Word, lower: Word): boolean {
  return upper.page === lower.page && lower.y - upper.y < 3 * upper.height && overlap(upper, lower) > 0;
}

export class Labels {
  private readonly phrases: Word[][][];

  constructor(rows: readonly Row[]) {
    this.phrases = rows.map(phrasesOf);
  }

  /** Every value under one label, in the paper's order. The label is tried on compact text, from a word's start. */
  all<T>(label: RegExp, parse: Parse<T>): Found<T>[] {
    const anchored = new RegExp(`^(?:${label.source})`);
    return this.phrases.flatMap((phrases, row) =>
      phrases.flatMap((phrase, place) => {
        const found = this.labelIn(phrase, row, anchored).flatMap((rest) =>
          (rest.text === '' ? this.beside(row, place) : [rest]).flatMap((word) => {
            const value = parse(word.text.replace(/^[:=] ?/, ''));
            return value === undefined ? [] : [asRead(value, word)];
          }),
        );
        return found.slice(0, 1);
      }),
    );
  }

  /** The value under the first of `labels` that has one. Where it is printed on every page, the pages vote. */
  first<T>(labels: readonly RegExp[], parse: Parse<T>): Found<T> {
    for (const label of labels) {
      const found = this.all(label, parse);
      const value = commonest(found.map((each) => each.value));
      const agreeing = found.filter((each) => each.value === value);
      if (!agreeing[0]) continue;
      if (agreeing.length > found.length / 2) return agreeing.length > 1 ? proved(agreeing[0]) : agreeing[0];
      return doubted(agreeing[0], 'The paper gives more than one');
    }
    return MISSING;
  }

  /** What follows the label in this phrase, for each place where it starts. Its first word may stand above it. */
  private labelIn(phrase: Word[], row: number, label: RegExp): Word[] {
    const whole = joined(phrase);
    const above = this.phrases[row - 1]?.map((each) => joined(each)).find((each) => isNear(each, whole));
    const stacked = above && !/\d/.test(above.text) ? label.exec(compact(above.text + whole.text)) : null;
    if (stacked && stacked[0].length === compact(above!.text + whole.text).length)
      return [{ ...whole, text: '' }];
    // Within a phrase a label starts only after a value, so "Price" is not found in "Futures Price".
    return phrase.flatMap((_, start) => {
      if (start > 0 && !/\d|[,;]$/.test(phrase[start - 1]!.text)) return [];
      const tail = joined(phrase.slice(start));
      const length = label.exec(compact(tail.text))?.[0].length;
      if (!length) return [];
      const text = after(tail.text, length);
      const sure = Math.min(
        1,
        ...phrase.slice(start).flatMap((word) => (/\d/.test(word.text) ? word.sure : [])),
      );
      return [{ ...tail, text, sure }];
    });
  }

  private beside(row: number, place: number): Word[] {
    const label = joined(this.phrases[row]![place]!);
    const right = this.phrases[row]!.slice(place + 1).find((phrase) => !/^[:=]$/.test(joined(phrase).text));
    const below = [row + 1, row + 2].flatMap((lower) =>
      (this.phrases[lower] ?? []).flatMap((phrase) => {
        const start = phrase.findIndex((word) => isNear(label, word));
        return start < 0 ? [] : [joined(phrase.slice(start))];
      }),
    );
    const rest = right ? this.phrases[row]!.flat().filter(({ left }) => left >= right[0]!.left) : [];
    return [...(right ? [joined(right), joined(rest.slice(0, right.length + 3))] : []), ...below.slice(0, 1)];
  }
}
