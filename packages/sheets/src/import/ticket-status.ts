/** What the words in a book's Status column mean for a load. */

const MEANINGS = {
  void: /^(void|cancel|delete|revers|reject|refus|turned away|duplicate)/i,
  draft: /^(draft|pending|incomplete|in progress|(on )?hold|unverified)/i,
  paid: /^(paid|settled)/i,
  sold: /^(cash|spot|sold|sell|priced)/i,
  plain:
    /^(reviewed|complete|ok|done|final|posted|approved|accepted|verified|active|open|closed|delivered|applied|unapplied|contract|unpaid|unsettled|unsold|unpriced|stor|open stor|dp|delayed price|price later)/i,
};

export type Meaning = keyof typeof MEANINGS;

/** Undefined for a word that is not known. */
export function meaningOf(status: string | null): Meaning | undefined {
  return status === null
    ? 'plain'
    : (Object.keys(MEANINGS) as Meaning[]).find((name) => MEANINGS[name].test(status));
}

export function isSold(words: string | null): boolean {
  const meaning = meaningOf(words);
  return meaning === 'sold' || meaning === 'paid';
}
