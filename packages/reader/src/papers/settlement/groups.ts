/** A contract and a price that head a group of loads, or the whole sheet, in place of a column. */
import { asRead, type Found, NOTHING } from '../found';
import { Labels } from '../labels';
import type { Row } from '../rows';
import { figureIn, kindOf, serialIn } from '../values';
import { compact, textOf } from '../words';
import { isHeadingRow, isTotal, type LoadRecord } from './records';

export interface Group {
  contractNo: Found<string>;
  price: Found<number>;
}

const CONTRACT = /(appliedto|purchase|cash|forward)?(contract|ctr|cntr)(number|nbr|no|#)?/;
const PRICE = /(contract|unit|cash|settlement|base)?price[ds]?(at)?|totalat/;
const NO_CONTRACT = /^(spot|cash(sale|purchase|bid|\d)|nocontract|open(storage|market)|overfill)/;

function priceIn(text: string): number | undefined {
  const figure = figureIn(text.split(/[ /]/)[0]!);
  return figure && figure.decimals >= 2 && figure.value >= 1 && figure.value < 2000
    ? figure.value
    : undefined;
}

function groupIn(row: Row, below: Row[], isBetweenLoads: boolean): Partial<Group> {
  if (isTotal(row) && !/forward(contract|cash)|contract.*forward/.test(compact(textOf(row)))) return {};
  const labels = new Labels([row, ...below]);
  let [contractNo] = labels.all(CONTRACT, (text) => serialIn(text.split(' ')[0]!));
  let [price] = labels.all(PRICE, priceIn);
  const isSpot = NO_CONTRACT.test(compact(textOf(row)));
  if (contractNo || isSpot || isBetweenLoads) {
    const quoted = row.find(
      ({ text }, at) =>
        priceIn(text) && (/\.\d{3,}|\/ ?(bu|t)/i.test(text) || /^(@|at)$/i.test(row[at - 1]?.text ?? '')),
    );
    price ??= quoted && asRead(priceIn(quoted.text)!, quoted);
    const serial = price && !isSpot ? row.find((word) => kindOf(word) === 'serial') : undefined;
    contractNo ??= serial && asRead(serialIn(serial.text)!, serial);
  }
  return { contractNo: contractNo ?? (isSpot ? NOTHING : undefined), price };
}

/** For each load, what the latest heading above it said. A price printed only below the loads is everyone's. */
export function findGroups(rows: readonly Row[], records: LoadRecord[]): Group[] {
  const saidIn = (from: number, to: number): Partial<Group>[] =>
    rows.slice(from, to).flatMap((row, at, some) => {
      const isTable = isHeadingRow(row) && at > some.length - 4;
      return isTable ? [] : groupIn(row, some.slice(at + 1, at + 2), from > 0 && some.length < 4);
    });
  let group: Group = { contractNo: NOTHING, price: NOTHING };
  let from = 0;
  const groups = records.map(({ first, lines }) => {
    for (const { contractNo, price } of saidIn(from, first)) {
      const isAnother =
        contractNo && group.contractNo.value !== null && contractNo.value !== group.contractNo.value;
      group = {
        contractNo: contractNo ?? group.contractNo,
        price: price ?? (isAnother ? NOTHING : group.price),
      };
    }
    from = first + lines.length;
    return group;
  });
  if (groups.some(({ price }) => price.value !== null)) return groups;
  const below = new Labels(rows.slice(from).filter((row) => !isHeadingRow(row))).all(PRICE, priceIn);
  const price = new Set(below.map(({ value }) => value)).size === 1 ? below[0]! : NOTHING;
  return groups.map((each) => ({ ...each, price }));
}
