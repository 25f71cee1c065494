import { DECIMALS, exact } from '@grain/ledger';

type Figures<Name extends string> = Record<Name, number | null>;
export type Weights = Figures<'grossLbs' | 'tareLbs' | 'netLbs'>;

/** Books fill the weights of a load that was never weighed with zeros. */
export function weightsOf({ grossLbs, tareLbs, netLbs }: Weights): Weights {
  const isWeighed = grossLbs && tareLbs !== null;
  return {
    grossLbs: grossLbs || null,
    tareLbs: grossLbs ? tareLbs : tareLbs || null,
    netLbs: isWeighed && grossLbs > tareLbs ? exact.subtract(grossLbs, tareLbs) : netLbs || null,
  };
}

export function paidBushelsOf(
  { netBushels, shrinkBu, paidLbs }: Figures<'netBushels' | 'shrinkBu' | 'paidLbs'>,
  lbsPerBu?: number,
): number | null {
  if (netBushels) return exact.subtract(netBushels, Math.abs(shrinkBu ?? 0));
  return paidLbs && lbsPerBu ? exact.divide(paidLbs, lbsPerBu, DECIMALS.bushels) : null;
}
