/** The check's day and number. */
import { asRead, doubted, type Found, MISSING } from '../found';
import type { Labels } from '../labels';
import type { Row } from '../rows';
import { dayIn, kindOf, serialIn } from '../values';
import { NUMBER } from '../vocabulary';
import { phrasesOf } from '../words';

const REFERENCE = [
  new RegExp(`(?:paidby)?(?:check|cheque|chk|ck)${NUMBER}?`),
  new RegExp(`(?:grain|purchase)?(?:settlement|settle|stlmt|sett)${NUMBER}?`),
  new RegExp(
    `(?:statement|document|doc|voucher|advice|remittance|payment|cashticket|cpt|ach|eft|reference|ref)(?:ref(?:erence)?)?${NUMBER}?`,
  ),
  new RegExp(`(?:assembly(?:sheet)?|sheet|invoice)${NUMBER}?|${NUMBER}`),
];
const PAID_ON = [
  /(check|cheque|payment|pay|deposit|settlement|settle|stlmt)date|date(paid|settled|ofpayment|ofcheck)|(paid|settled)(on)?/,
  /(document|doc|statement|issue|advice|voucher|remittance|effective|value)date|issued|dated|date(issued)?(ymd|mdy)?/,
  /(run|print(ed)?|sent)(date|on)?/,
];

export function findPaidOn(labels: Labels, others: Row[]): Found<string> {
  const firstDayIn = (text: string): string | undefined =>
    [5, 4, 3, 2, 1].map((count) => dayIn(text.split(' ').slice(0, count).join(' '))).find(Boolean);
  const labelled = labels.first(PAID_ON, firstDayIn);
  if (labelled.value) return labelled;
  const days = others
    .flat()
    .flatMap((word) => (kindOf(word) === 'day' && dayIn(word.text) ? asRead(dayIn(word.text)!, word) : []));
  const latest = days.sort((a, b) => b.value!.localeCompare(a.value!))[0];
  if (!latest) return MISSING;
  return days.every(({ value }) => value === latest.value)
    ? latest
    : doubted(latest, 'The paper gives more than one');
}

/** A check's own number has no label. It stands alone at the right, and again on the stub. */
export function findReference(labels: Labels, others: Row[]): Found<string> {
  const labelled = labels.first(REFERENCE, (text) => {
    const [first = ''] = text.split(' ');
    return kindOf({ text: first }) === 'serial' ? serialIn(first) : undefined;
  });
  if (labelled.value) return labelled;
  const words = others.flat().filter(({ page }) => page === 0);
  const alone = others.flatMap((row) => phrasesOf(row).slice(-1)).filter((phrase) => phrase.length === 1);
  const number = alone
    .flat()
    .find(({ text }) => /^\d{4,8}$/.test(text) && words.filter((word) => word.text === text).length > 1);
  return number ? { value: number.text, word: number } : MISSING;
}
