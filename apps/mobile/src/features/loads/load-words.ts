import { formatNumber, formatTwoDecimals, type Movement } from '@grain/ledger';

import type { Names } from '@/features/lists';

/** "929.41 dry bu at 21%, from Creek, into Bin 1". A field that is new to the farm has only its name. */
export function describeLoad(load: Movement, names: Names, newField?: string): string {
  const { bushels, netLbs, moisturePct, baseMoisturePct, fieldId, binId } = load;
  const isDried = netLbs !== null && moisturePct !== null && baseMoisturePct !== null;
  const size = isDried
    ? `${formatTwoDecimals(bushels)} dry bu at ${formatNumber(moisturePct)}%`
    : `${formatTwoDecimals(bushels)} bu${netLbs === null ? '' : ', no moisture taken off'}`;
  const field = newField ?? names.field(fieldId);
  return [size, field && `from ${field}`, `into ${names.bin(binId)}`].filter(Boolean).join(', ');
}
