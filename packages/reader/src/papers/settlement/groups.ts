/** A contract, a price or a day that heads a group of loads, or the whole sheet, in place of a column. */
import { asRead, type Found, NOTHING } from '../found';
import { Labels } from '../labels';
import type { Row } from '../rows';
import { figureIn, kindOf, serialIn } from '../values';
import { compact, textOf, type Word } from '../words';
import { isHeadingRow, isTotal, type LoadRecord, valuesIn } from './records';

export interface Group {
  contractNo: Found<string>;
  price: Found<number>;
  day?: Word;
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

/** A row among the loads that gives only a day, as in "Delivered 10/12/26". */
function dayAlone(row: Row): Word | undefined {
  const [value, ...more] = valuesIn(row);
  return value && more.length === 0 && row.length <= 4 && kindOf(value) === 'day' && !isTotal(row)
    ? value
    : undefined;
}

/** What is said in the rows before each load, and last in those after all of them. */
function saidBetween(rows: readonly Row[], records: LoadRecord[]): Partial<Group>[][] {
  return [...records, undefined].map((record, at) => {
    const before = records[at - 1];
    const from = before ? before.first + before.lines.length : 0;
    const between = rows.slice(from, record?.first ?? from + 2);
    const heading = between.findLastIndex(isHeadingRow);
    return between.flatMap((row, place) => {
      if (row.length === 0 || (place === heading && place > between.length - 4)) return [];
      const isAmongLoads = place > heading && place >= between.length - 3 && (!!before || heading >= 0);
      const day = isAmongLoads ? dayAlone(row) : undefined;
      return { ...groupIn(row, between.slice(place + 1, place + 2), isAmongLoads), day };
    });
  });
}

function carried(said: Partial<Group>[][]): Group[] {
  let group: Group = { contractNo: NOTHING, price: NOTHING };
  return said.map((sayings) => {
    for (const { contractNo, price, day } of sayings) {
      const isAnother =
        contractNo && group.contractNo.value !== null && contractNo.value !== group.contractNo.value;
      group = {
        contractNo: contractNo ?? group.contractNo,
        price: price ?? (isAnother ? NOTHING : group.price),
        day: day ?? group.day,
      };
    }
    return group;
  });
}

/** For each load, what its group's line says: the latest above it, or else the next below. */
export function findGroups(rows: readonly Row[], records: LoadRecord[]): Group[] {
  const said = saidBetween(rows, records);
  const names = (sayings: Partial<Group>[]): boolean => sayings.some(({ contractNo }) => contractNo);
  const isBelow = !names(said[0]!) && names(said.at(-1)!) && said.slice(1, -1).some(names);
  const groups = isBelow ? carried(said.slice(1).reverse()).reverse() : carried(said.slice(0, -1));
  if (groups.some(({ price }) => price.value !== null)) return groups;
  const foot = rows.slice(records.at(-1)!.first + 1).filter((row) => !isHeadingRow(row));
  const below = new Labels(foot).all(PRICE, priceIn);
  const price = new Set(below.map(({ value }) => value)).size === 1 ? below[0]! : NOTHING;
  return groups.map((each) => ({ ...each, price }));
}
