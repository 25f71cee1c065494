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
  material: 'matrl matl mat mate',
  description: 'desc descr',
  note: 'notes',
  comment: 'comments',
  deduction: 'deductions',
  discount: 'discounts disc',
  fee: 'fees',
  // These never tell one column from another.
  '': 'pct percent percentage per of the usd cad',
};

const WORD_FOR = new Map(
  Object.entries(SPELLINGS).flatMap(([word, others]) =>
    others.split(' ').map((other) => [other, word] as const),
  ),
);

const LONGEST_HEADING = 80;

function plainWords(heading: Cell): string[] {
  const spaced = String(heading)
    .slice(0, LONGEST_HEADING)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/(\bper |\/ ?)net /i, '$1')
    .replaceAll('#', ' no ');
  return spaced.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** "Net Wt. (lb)" as net, weight, lbs. */
export function wordsOf(heading: Cell): string[] {
  return plainWords(heading)
    .map((word) => WORD_FOR.get(word) ?? word)
    .filter(Boolean);
}

export function namesMoney(heading: Cell): boolean {
  return /[$¢]|(\b|_)(usd|cad|dollars?|cents)\b/i.test(String(heading).slice(0, LONGEST_HEADING));
}

/** "$/Bu" and "Lbs per bushel" are about a bushel, and are no count of them. */
export function namesRate(heading: Cell): boolean {
  const rate = /(\/|(\b|_)per[ _]?) ?(net )?(bu|bushels?|m?t|tonnes?|tons?|cwt|acres?|ac)\b/i;
  return rate.test(String(heading).slice(0, LONGEST_HEADING));
}
