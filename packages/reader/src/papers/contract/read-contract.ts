import { doubtsOf, type Found, NOTHING, valuesOf } from '../found';
import { findBuyer } from '../letterhead';
import type { ContractPaper, QuantityUnit } from '../paper';
import type { Row } from '../rows';
import { figureIn, serialIn } from '../values';
import { NUMBER } from '../vocabulary';
import { findCrop } from './crop';
import { findFuturesMonth, findWindow, firstDayIn } from './periods';
import { findPrices, typeOf } from './prices';
import { Terms } from './terms';

const FIGURE = '\\d[\\d,.]*';

function contractNoIn(text: string): string | undefined {
  const [first = '', second = ''] = text.split(' ');
  const written = /^[A-Z]{1,3}-?$/.test(first) ? first + second : first;
  return firstDayIn(written) || /\d,\d/.test(written) ? undefined : serialIn(written);
}

/** Bushels never have three decimals, so in 20.000 the recogniser took a comma for a point. */
function quantityIn(text: string, unit: QuantityUnit): number | undefined {
  const figure = figureIn(/^[\d,.]+(?![\d/%-])/.exec(text)?.[0] ?? '');
  if (!figure || figure.value === 0) return undefined;
  return unit === 'bu' && figure.decimals === 3 ? Number(figure.digits) : figure.value;
}

function findQuantity(terms: Terms, unit: QuantityUnit): Found<number> {
  const units = unit === 't' ? '(?:metric )?(?:tonnes|mt\\b)' : '(?:bushels|bu\\b)';
  const labels = [
    /(contract(ed)?|net|total)?(quantity|qty)(in)?(bushels|bu|tonnes|mt)?/,
    unit === 't'
      ? /(net|contract(ed)?)?(tonnes|mt)/
      : /(contract(ed)?|net|total|no|number)?(of)?(bushels|bu|units)(contracted|purchased|sold)?/,
    /volume|amount/,
  ];
  return terms.find(labels, [`(?<![$\\d.,])(${FIGURE})\\)? (?:net )?${units}`], (text) =>
    quantityIn(text, unit),
  );
}

/** Undefined if the paper states too little of a contract to be one. */
export function readContract(rows: readonly Row[]): ContractPaper | undefined {
  const terms = new Terms(rows);
  const unit = /tonne|\bmt\b/i.test(terms.text) ? 't' : 'bu';
  const buyer = findBuyer(rows, terms.labels);
  const window = findWindow(terms);
  const prices = findPrices(terms, unit);
  const isOnFutures =
    prices.futuresPrice.value !== null || (prices.basis.value !== null && prices.price.value === null);
  const optionalDay = (labels: RegExp[], sentences: string[]): Found<string> => {
    const found = terms.find(labels, sentences, firstDayIn);
    return found.word ? found : NOTHING;
  };
  const fields = {
    buyer,
    contractNo: terms.find(
      [
        new RegExp(`(?:our|buyers?|purchase|grain)?(?:contract|ctr|cont)${NUMBER}?`),
        new RegExp(`(?:confirmation|agreement|purchase|order|po|trade)${NUMBER}?`),
        new RegExp(`${NUMBER}|(?:our)?ref(?:erence)?${NUMBER}?`),
      ],
      [`(?:contract|confirmation|agreement) (?:number|no\\.?|#)? (?:is )?:? ([a-z]{0,3}-?\\d[\\w-]+)`],
      contractNoIn,
    ),
    date: optionalDay([/(contract|trade|purchase|agreement)date|dateofcontract/, /dated?/], []),
    crop: findCrop(terms, buyer.word),
    type: typeOf(prices, terms.text),
    quantity: findQuantity(terms, unit),
    ...prices,
    futuresMonth: findFuturesMonth(terms, window.startDate.value, isOnFutures),
    ...window,
    priceBy: optionalDay(
      [/(price|fix|set)(futures|basis)?by(date)?|(final)?pricing(deadline|date|due)/],
      ['(?:set|fix|price)[^.]{0,30}(?:no later than|on or before|by) (.{8,22})'],
    ),
  };
  const { contractNo, quantity, startDate, endDate, price, basis, futuresPrice } = fields;
  const stated = [
    contractNo,
    quantity,
    endDate.word ? endDate : startDate,
    [price, basis, futuresPrice].find(({ word }) => word),
  ];
  if (stated.filter((found) => found?.word).length < 3) return undefined;
  const priceDoubt = fields.type.doubt
    ? { price: { ...price, doubt: price.doubt ?? fields.type.doubt } }
    : {};
  return { kind: 'contract', ...valuesOf(fields), unit, doubts: doubtsOf({ ...fields, ...priceDoubt }) };
}
