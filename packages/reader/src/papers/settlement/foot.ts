/** The dollars that a sheet prints apart from its loads: the check, and what was taken from it. */
import { exact, type PricedLot, type PrintedCharge } from '@grain/ledger';
import { asRead, doubted, type Found, MISSING, NOTHING, proved } from '../found';

import type { Row } from '../rows';
import { figureIn, kindOf, serialIn } from '../values';
import { CHARGE, CREDIT } from '../vocabulary';
import { compact, joined, overlap, phrasesOf, textOf, type Word } from '../words';
import { totalOf } from './charges';
import { isProduct, isSameFigure } from './roles';

/** From the surest wording to the vaguest. */
const PAYMENT = [
  /(check|cheque|ach|eft|wire|deposit|payment|remit(tance)?)(\w{0,12})(amount|amt|total)|(amount|amt|total)of(this)?(check|cheque|payment|deposit)|net(check|cheque|deposit|payment)|(amount|total)(paid|deposited|remitted)|thischeck|thispayment/,
  /net(settlement|amount|amt|due|pay|proceeds|to|dollars)|(amount|balance|total)(due|payable)|due(you|seller|producer)|paidtoyou|totalnet|payto|^pay$|^payment$/,
];
const GROSS =
  /gross(amount|amt|value|dollars|pay|proceeds|sale|purchase|settlement)|total(gross|value|purchase)|(grain|contract|purchase)value/;
const NOT_DOLLARS =
  /(bushels?|bu|units|tonnes|lbs|pounds|rate|netweight|price|remaining)(purchased|paid|settled)?$|^(average|avg)/;
const SUM = /total|forward|gross|^net/;
const MOST_LINES = 12;

/** A figure with cents, and the words that name it. */
export interface FootLine {
  label: string;
  amount: number;
  word: Word;
}

export interface Foot {
  amount: Found<number>;
  charges: PrintedCharge[];
  /** The loads' money, less these charges, is the check. */
  addsUp: boolean;
}

function dollarsIn(word: Word): number | undefined {
  const figure = figureIn(word.text.replace(/^\*+|\*+$/g, ''));
  return figure?.decimals === 2 && !word.text.includes('%') ? figure.value : undefined;
}

/** Of "Checkoff @ 0.01 … 369.05" only the last figure is dollars. With no words before it, its label is above. */
export function footLines(rows: readonly Row[]): FootLine[] {
  return rows.flatMap((row, at) => {
    const phrases = phrasesOf(row);
    let from = 0;
    return row.flatMap((word, place) => {
      const amount = dollarsIn(word);
      if (amount === undefined) return [];
      const isRate =
        /^(@|x|at)$/i.test(row[place - 1]?.text ?? '') ||
        /\/(bu|t)/i.test(word.text) ||
        /^(@|x|bu|per|\/)/i.test(row[place + 1]?.text ?? '');
      if (isRate && row.slice(place + 1).some((later) => dollarsIn(later) !== undefined)) return [];
      const before = phrases
        .map((phrase) => phrase.filter((each) => row.indexOf(each) >= from && row.indexOf(each) < place))
        .filter((phrase) => phrase.some(({ text }) => /[a-z]{3}/i.test(text)));
      from = place + 1;
      const above = phrasesOf(rows[at - 1] ?? []).find((phrase) => overlap(joined(phrase), word) > 0);
      const heading = above?.every((each) => kindOf(each) === 'text') ? above : undefined;
      const named = [...before]
        .reverse()
        .find(
          (phrase) =>
            CHARGE.test(compact(textOf(phrase))) ||
            PAYMENT.some((wording) => wording.test(compact(textOf(phrase)))),
        );
      return [{ label: textOf(named ?? before.at(-1) ?? heading ?? []), amount, word }];
    });
  });
}

/** Lines on which a quantity times a price is an amount. A summary that is printed twice counts once. */
export function pricedLots(rows: readonly Row[]): PricedLot[] {
  const lots = rows.flatMap((row) => {
    const figures = row.flatMap((word) => (kindOf(word) === 'figure' ? figureIn(word.text)!.value : []));
    const serial = row.find((word) => kindOf(word) === 'serial');
    const contractNo = (serial && serialIn(serial.text)) ?? null;
    const products = figures.flatMap((quantity, at) =>
      figures
        .slice(at + 1)
        .flatMap((price) =>
          figures
            .filter(
              (value) =>
                price > 1.01 && value > quantity && value > price && isProduct(quantity, price, value),
            )
            .map((value) => ({ contractNo, quantity, price, value })),
        ),
    );
    return /total|average|avg/.test(compact(textOf(row))) ? [] : products.slice(0, 1);
  });
  return [...new Map(lots.map((lot) => [JSON.stringify(lot), lot])).values()];
}

export function printedGross(lines: FootLine[]): FootLine | undefined {
  return lines.filter(({ label }) => GROSS.test(compact(label))).sort((a, b) => b.amount - a.amount)[0];
}

function wordingOf({ label }: FootLine): number {
  const at = PAYMENT.findIndex((wording) => wording.test(compact(label)));
  return at < 0 || /previous|prior|advance|todate|ytd/.test(compact(label)) ? 0 : PAYMENT.length - at;
}

/** The most of `charges` that come to `gap`. */
function thatComeTo(gap: number, [charge, ...rest]: PrintedCharge[]): PrintedCharge[] | undefined {
  if (!charge) return isSameFigure(gap, 0) ? [] : undefined;
  const others = thatComeTo(gap - charge.amount, rest);
  return others ? [charge, ...others] : thatComeTo(gap, rest);
}

/** Lines that may be charges on the whole check. Those that repeat a column's total, or an earlier line, are not. */
function possibleCharges(lines: FootLine[], onLoads: PrintedCharge[]): PrintedCharge[] {
  const labels = new Set(onLoads.map(({ label }) => label));
  const recaps = [onLoads, ...[...labels].map((each) => onLoads.filter(({ label }) => label === each))].map(
    totalOf,
  );
  const charges = lines.flatMap((line) => {
    const label = compact(line.label);
    const isNamed = CHARGE.test(label) || CREDIT.test(label);
    const isOther =
      /(rate|remaining)$/.test(label) ||
      label === '' ||
      wordingOf(line) > 0 ||
      (!isNamed && (SUM.test(label) || NOT_DOLLARS.test(label) || /^(amount|value)$/.test(label)));
    const amount = Math.abs(line.amount);
    if (isOther || amount === 0 || recaps.some((recap) => isSameFigure(Math.abs(recap), amount))) return [];
    return [{ label: line.label, amount: CREDIT.test(label) && !/disc|less/.test(label) ? -amount : amount }];
  });
  const distinct = charges.filter(
    (charge, at) =>
      charges.findIndex(
        ({ amount, label }) => amount === charge.amount && compact(label) === compact(charge.label),
      ) === at,
  );
  const isSum = ({ label }: PrintedCharge): number => Number(/total/i.test(label));
  return distinct.sort((a, b) => isSum(a) - isSum(b)).slice(0, MOST_LINES);
}

/** The check is the line that is worded so, or else the one that the most charges lead down to. */
export function readFoot(lines: FootLine[], loadsNet: number | null, onLoads: PrintedCharge[]): Foot {
  const possible = possibleCharges(lines, onLoads);
  const candidates = lines
    .filter(({ amount }) => amount >= 0)
    .map((line) => {
      const charges =
        loadsNet === null ? undefined : thatComeTo(exact.subtract(loadsNet, line.amount), possible);
      return { line, charges, score: 2 * wordingOf(line) + (charges ? 1 + charges.length : 0) };
    });
  const best = candidates.reverse().sort((a, b) => b.score - a.score)[0];
  const named = possible.filter(
    ({ label }) => (CHARGE.test(compact(label)) || CREDIT.test(compact(label))) && !/total/i.test(label),
  );
  if (!best || best.score === 0)
    return { amount: lines.length > 0 ? MISSING : NOTHING, charges: named, addsUp: false };

  const { line, charges } = best;
  const amount = asRead(line.amount, line.word);
  if (!charges) return { amount, charges: named, addsUp: false };
  const isBare = wordingOf(line) === 0 && charges.length < named.length;
  return {
    amount: isBare ? doubted(amount, 'No line says that this is the check') : proved(amount),
    charges,
    addsUp: true,
  };
}
