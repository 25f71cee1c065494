/** A contract's prices, which check each other: futures + basis − fee is the price. */
import { exact, parseNumber } from '@grain/ledger';
import { doubted, type Found, NOTHING, proved } from '../found';
import type { ContractPaper, QuantityUnit } from '../paper';
import { figureIn } from '../values';
import type { Terms } from './terms';

const NOT_SET =
  /^(open|unpriced|un-?fixed|not (yet )?(set|priced|fixed)|to ?be|tb[ad]|n\/?a\b|none|[-–—_]+$)/i;
const QUOTE = /^\$?\d{3,4}['’-][0-7]\b/;
const WITH_FRACTION = /^\$?(?<whole>\d+(?:\.\d\d)?)[ -]?(?:(?<top>[1357])\/(?<bottom>[248])|(?<sign>[¼½¾]))/;
const AMOUNT =
  "(?:minus |plus )?[-+−(]?\\$? ?[-+−]?\\d*[.,'’]?\\d+(?: [1357]/[248])?\\)?-?(?: ?(?:cents|¢))?";

/** No grain is this many dollars a bushel, and no basis is: such figures are cents. */
const CENTS_FROM = { price: 100, basis: 3 };

export type Prices = Record<'price' | 'futuresPrice' | 'basis' | 'fee', Found<number>>;

/** `4.8250`, `482'4`, `4.82 1/2`, `(0.35)` or `35 under`. Null where it is not yet set. */
function amountIn(written: string, unit: QuantityUnit, centsFrom: number): number | null | undefined {
  const text = written
    .replace(/^(US|CA?D?)(?=\$)|^(USD|CAD) /, '')
    .replace(/^minus /i, '-')
    .replace(/^plus /i, '');
  if (NOT_SET.test(text)) return null;
  const quote = QUOTE.exec(text)?.[0];
  if (quote) return parseNumber(quote.replace('-', "'"));
  const { whole, top, bottom, sign } = WITH_FRACTION.exec(text)?.groups ?? {};
  const ofCent = sign ? ('¼½¾'.indexOf(sign) + 1) / 4 : Number(top) / Number(bottom);
  const figure = whole
    ? Number(whole) + ofCent / (whole.includes('.') ? 100 : 1)
    : figureIn(/^[-+−($S ]*[\d.,]+[-)]?(?![\d/%])/.exec(text)?.[0].replaceAll(' ', '') ?? '')?.value;
  if (figure === undefined) return undefined;
  const isCents = /^\S+ ?(cents|¢|c\b)/i.test(text) || (unit === 'bu' && Math.abs(figure) >= centsFrom);
  const dollars = exact.divide(figure, isCents ? 100 : 1, 5);
  return /^.{0,28}\b(under|below)/i.test(text) ? -Math.abs(dollars) : dollars;
}

function readPrices(terms: Terms, unit: QuantityUnit): Prices {
  const priceIn = (text: string): number | null | undefined => {
    const price = amountIn(text, unit, CENTS_FROM.price);
    return price === 0 ? null : price && price < 1 ? undefined : price;
  };
  const smallIn = (text: string): number | null | undefined => amountIn(text, unit, CENTS_FROM.basis);
  const optional = (found: Found<number>): Found<number> => (found.word ? found : NOTHING);
  return {
    price: optional(
      terms.find(
        [
          /(cash|flat|net|contract|purchase|unit|final|delivered|fixed)(cash)?price/,
          /price(?!by|later|date|type)/,
          /cash|flat/,
        ],
        [
          `(?<!futures |board |reference )price (?:is|of|will be|shall be)(?: fixed at| set at)? (${AMOUNT})`,
          `(?:bushels|tonnes|bu)[^.$]{0,60}(?: at|@) (\\$ ?[\\d.,]+)`,
        ],
        priceIn,
      ),
    ),
    futuresPrice: optional(
      terms.find(
        [
          /(cbot|cme|ice)?(futures?|fut|board)(reference|ref)?(price|level|fixedat|only)/,
          /(hta|hedge|reference)price/,
          /futures?|fut|board|cbot/,
        ],
        [
          `futures(?: reference)?(?: price)? (?:(?:is|are|of|at|was|fixed|set|locked|in|has|been) )+(${AMOUNT})`,
        ],
        priceIn,
      ),
    ),
    basis: optional(
      terms.find(
        [/basis(level|price|fixedat|amount)?/],
        [
          `basis(?: level)? (?:(?:is|of|at|was|fixed|set|locked|in|has|been) )+(${AMOUNT}.{0,24})`,
          `(${AMOUNT}(?: per bushel| a bushel)? (?:under|over)) `,
        ],
        smallIn,
      ),
    ),
    fee: optional(
      terms.find(
        [/(hta|service|contract|hedge)?(fee|servicecharge)/],
        [`(?:fee|charge) of (${AMOUNT})`],
        smallIn,
      ),
    ),
  };
}

export function findPrices(terms: Terms, unit: QuantityUnit): Prices {
  const prices = readPrices(terms, unit);
  const { price, futuresPrice, basis, fee } = prices;
  if (price.value === null || futuresPrice.value === null || basis.value === null) {
    // A basis that is not yet set may be printed as zero.
    const isUnset = basis.value === 0 && (futuresPrice.value !== null || price.value !== null);
    const isHalf = price.value !== null && price.value === futuresPrice.value;
    // A minus is the easiest mark to miss, and here no sum gives it back.
    const isUnsigned =
      basis.value !== null &&
      basis.value > 0 &&
      basis.word!.sure < 1 &&
      !/\+|over|plus/i.test(basis.word!.text);
    const half = isUnsigned ? doubted(basis, 'Check whether this basis has a minus') : basis;
    return { ...prices, basis: isUnset ? NOTHING : half, price: isHalf ? NOTHING : price };
  }
  const gaps = [0, Math.abs(fee.value ?? 0)].map((taken) =>
    exact.subtract(price.value!, futuresPrice.value!, -taken),
  );
  const signed = gaps.find((gap) => Math.abs(gap) === Math.abs(basis.value!));
  if (signed !== undefined) {
    return {
      fee,
      price: proved(price),
      futuresPrice: proved(futuresPrice),
      basis: proved({ ...basis, value: signed }),
    };
  }
  const reason = 'Futures plus basis is not the price';
  return {
    fee,
    price: doubted(price, reason),
    futuresPrice: doubted(futuresPrice, reason),
    basis: doubted(basis, reason),
  };
}

/** Which halves of the price are set says what kind of contract it is, whatever the form's boxes offer. */
export function typeOf(
  { price, futuresPrice, basis }: Prices,
  title: string,
): Found<NonNullable<ContractPaper['type']>> {
  if (price.value !== null) return { value: 'forward' };
  if (futuresPrice.value !== null && basis.value === null) return { value: 'hta' };
  if (basis.value !== null && futuresPrice.value === null) return { value: 'basis' };
  const named = /hedge.?to.?arrive|\bhta\b|futures (only|fixed|first)/i.test(title)
    ? 'hta'
    : /basis (contract|fixed|only)/i.test(title)
      ? 'basis'
      : null;
  return {
    value: named ?? (basis.value === null ? null : 'forward'),
    doubt: 'No price was found that says which kind it is',
  };
}
