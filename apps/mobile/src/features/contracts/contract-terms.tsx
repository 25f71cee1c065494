import {
  type Contract,
  formatDay,
  formatMonth,
  formatPrice,
  priceByDay,
  priceOf,
  standingPricings,
} from '@grain/ledger';
import type { ReactElement } from 'react';

import { useNames } from '@/features/lists';
import { useMay } from '@/features/session';
import { type FactLine, factRows, Panel, Row } from '@/ui';

import { formatWindow, TYPE_NAMES } from './contract-words';
import { PRICE_LABELS } from './price-fields';

const dollars = (price: number | null): string | null => (price === null ? null : formatPrice(price));

function priceLines(contract: Contract): FactLine[] {
  const { futuresPrice, futuresMonth, basis, feePerBu, pricedOn, payOn } = contract;
  const priceBy = priceByDay(contract);
  const isInParts = standingPricings(contract).length > 0;
  return [
    [PRICE_LABELS.futuresMonth, futuresMonth && formatMonth(futuresMonth)],
    [PRICE_LABELS.futuresPrice, dollars(futuresPrice)],
    [PRICE_LABELS.basis, dollars(basis)],
    [PRICE_LABELS.feePerBu, dollars(feePerBu)],
    [PRICE_LABELS.pricePerBu, isInParts ? null : (dollars(priceOf(contract)) ?? 'Unpriced')],
    ['Priced on', pricedOn && formatDay(pricedOn)],
    ['Price by', priceBy && formatDay(priceBy)],
    ['Pay on', payOn && formatDay(payOn)],
  ];
}

export function ContractTerms({ contract }: { contract: Contract }): ReactElement {
  const { type, crop, cropYear, signedOn, closedOn, notes } = contract;
  const names = useNames();
  const seesMoney = useMay('finance');
  const lines: FactLine[] = [
    ['Type', TYPE_NAMES[type]],
    ['Seller', contract.ownerId && names.owner(contract.ownerId)],
    ['Crop', `${names.crop(crop)}, ${cropYear}`],
    ['Delivery', formatWindow(contract)],
    ...(seesMoney ? priceLines(contract) : []),
    ['Signed on', signedOn && formatDay(signedOn)],
    ['Closed on', closedOn && formatDay(closedOn)],
  ];
  return (
    <Panel title="Terms" rows testID="contract-terms">
      {factRows(lines)}
      {seesMoney && notes ? <Row title="Notes" detail={notes} /> : null}
    </Panel>
  );
}
