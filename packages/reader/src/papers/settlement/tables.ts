/** A sheet may list its loads twice: on each of a check's two stubs, or once as delivered and once as priced. */
import { distance } from 'fastest-levenshtein';
import type { Row } from '../rows';
import { kindOf } from '../values';
import { compact, textOf } from '../words';
import { isHeadingRow, type LoadRecord } from './records';

function firstSerial({ lines }: LoadRecord): string | undefined {
  return lines[0]!.find((word) => kindOf(word) === 'serial')?.text;
}

function digitsOf(records: LoadRecord[]): string {
  return textOf(records.flatMap(({ lines }) => lines.flat())).replace(/\D/g, '');
}

/** The list that is paid on. A load that is listed twice under one heading is kept: that is the buyer's mistake. */
export function paidList(rows: readonly Row[], records: LoadRecord[]): LoadRecord[] {
  const headingsBefore = (at: number): Row[] =>
    rows.slice(records[at - 1]?.first ?? 0, records[at]!.first).filter(isHeadingRow);
  const restart = records.findIndex(
    (record, at) =>
      at > 0 && firstSerial(record) === firstSerial(records[0]!) && headingsBefore(at).length > 0,
  );
  if (restart < 0) return records;
  const [first, second] = [records.slice(0, restart), records.slice(restart)];
  if (distance(digitsOf(first), digitsOf(second)) < digitsOf(first).length / 20) return first;
  const [isFirstPriced, isSecondPriced] = [0, restart].map((at) =>
    /price/.test(compact(textOf(headingsBefore(at).at(-1) ?? []))),
  );
  if (isFirstPriced === isSecondPriced) return records;
  return isSecondPriced ? second : first;
}
