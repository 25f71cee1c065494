import type { Cell } from '../files/sheet';

const SPELLINGS: Record<string, string> = {
  no: 'number num nbr nr',
  weight: 'wt wgt weights',
  bushels: 'bu bus bushel bsh',
  lbs: 'lb pound pounds',
  amount: 'amt',
  delivery: 'dlvy deliv del dlv',
  quantity: 'qty',
  moisture: 'moist',
  gross: 'grs',
  ticket: 'tkt tckt tickets',
  contract: 'cont contr ctr',
  note: 'notes',
  comment: 'comments',
  deduction: 'deductions',
  discount: 'discounts disc',
  fee: 'fees',
  // These never tell one column from another.
  '': 'pct percent percentage per of the usd',
};

const WORD_FOR = new Map(
  Object.entries(SPELLINGS).flatMap(([word, others]) =>
    others.split(' ').map((other) => [other, word] as const),
  ),
);

const METRIC = /^(kgs?|kilos?|kilograms?|tonnes?|tons?|metric|cwt)$/;
const LONGEST_HEADING = 80;

function plainWords(heading: Cell): string[] {
  const spaced = String(heading)
    .slice(0, LONGEST_HEADING)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('#', ' no ');
  return spaced.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** "Net Wt. (lb)" as net, weight, lbs. */
export function wordsOf(heading: Cell): string[] {
  return plainWords(heading)
    .map((word) => WORD_FOR.get(word) ?? word)
    .filter(Boolean);
}

/** A unit of weight other than the pound. By itself, "MT" heads one buyer's moisture column. */
export function isOtherUnit(word: string, words: string[]): boolean {
  return METRIC.test(word) || ((word === 'mt' || word === 't') && words.length > 1);
}

export function namesOtherUnit(heading: Cell): boolean {
  const words = wordsOf(heading);
  return words.some((word) => isOtherUnit(word, words));
}
