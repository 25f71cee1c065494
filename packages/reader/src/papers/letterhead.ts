import { median } from '../text/geometry';
import { isTradeName, tidyName } from '../fields/buyer-name';
import { asRead, doubted, type Found, MISSING, UNCLEAR } from './found';
import type { Labels } from './labels';
import type { Row } from './rows';
import { compact, joined, overlap, phrasesOf, type Word } from './words';

const TOP_ROWS = 14;
/** Nothing on the paper can bear out a name's spelling. */
const CLEAR_NAME = 0.93;
const TITLE =
  /settlement|statement|contract|confirmation|remittance|advice|purchase|assembly|ticket|voucher|summary|agreement|negotiable|copy|^page|^date|^subject|commodity|^grain$|^yellow|location/;
const FARMER_LABEL =
  /^(pay(to|ee)|totheorder|seller|producer|customer|patron|vendor|sold(by|to)|purchasedfrom|account|grower|to$|name|deliver)/;
const NOT_A_BUYER = /\b(farms?|acres|ranch|bank|credit union|brothers|bros|family|trust)\b/i;
const COMPANY = /\b(inc|llc|llp|lp|ltd|limited|ulc|co|company|corp|corporation|assn|association)\b\.?$/i;

/** A letterhead may run on into its address, or be an e-mail's sender. */
function nameIn(text: string): string | undefined {
  const name = text
    .replace(/^from ?:? */i, '')
    .split(/ [-·•–—] | ?<| (?=p\.? ?o\.? ?box|\(?\d{3})/i)[0]!
    .trim();
  const isName = /^[a-z][a-z\d&.,' -]{3,60}$/i.test(name) && !/\d{2}/.test(name);
  return isName && !TITLE.test(compact(name)) && name.split(' ').length <= 8 ? name : undefined;
}

/** The buyer's name heads the paper in larger type. The farmer's comes after a label such as "Pay to". */
export function findBuyer(rows: readonly Row[], labels: Labels): Found<string> {
  const top = rows.slice(0, TOP_ROWS).map((row) => phrasesOf(row).map((phrase) => joined(phrase)));
  const usualHeight = median(rows.flat().map(({ height }) => height));
  const isFarmerLabel = (word: Word | undefined): boolean => !!word && FARMER_LABEL.test(compact(word.text));
  const stated = labels
    .all(/(buyer|purchaser|payer|issuedby)(name)?/, nameIn)
    .filter(({ value }) => isTradeName(value!));
  const names = top.flatMap((phrases, row) =>
    phrases.flatMap((word, place) => {
      const name = nameIn(word.text);
      if (!name || isFarmerLabel(word)) return [];
      const above = top[row - 1]?.find((each) => overlap(each, word) > 0);
      const isFarmers = isFarmerLabel(phrases[place - 1]) || isFarmerLabel(above) || NOT_A_BUYER.test(name);
      const score =
        2 * Number(isTradeName(name)) +
        Number(COMPANY.test(name)) +
        Math.min(2, word.height / usualHeight - 1) +
        3 * Number(stated.some(({ value }) => value === name)) -
        2.5 * Number(isFarmers) -
        0.2 * row;
      return [{ name, word, score }];
    }),
  );
  const [best] = names.sort((a, b) => b.score - a.score);
  const found = best && (best.score > 0.8 || !stated[0]) ? asRead(best.name, best.word) : stated[0];
  if (!found?.value || !found.word) return MISSING;
  const tidy = { ...found, value: found.word.sure < 1 ? tidyName(found.value) : found.value };
  if (found.word.sure < CLEAR_NAME) return doubted(tidy, UNCLEAR);
  return isTradeName(tidy.value) ? tidy : doubted(tidy, "This may not be the buyer's name");
}
