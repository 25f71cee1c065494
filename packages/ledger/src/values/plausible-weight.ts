import { formatNumber } from './format';

/** The heaviest trucks on any North American road gross 164,000 lb. */
const MOST_LBS = 170_000;
/** A wagon carries up to about eight times its own weight. */
const MOST_NET_PER_TARE = 12;

type Weights = Record<'grossLbs' | 'tareLbs' | 'netLbs', number | null>;

/** A weight that is far more often a slip than a load. */
export function unlikelyWeight({
  grossLbs,
  tareLbs,
  netLbs,
}: Weights): { field: keyof Weights; message: string } | undefined {
  const tooHeavy = (name: string, lbs: number): string =>
    `A ${name} of ${formatNumber(lbs)} lbs is more than any truck weighs.`;
  if (grossLbs && grossLbs > MOST_LBS) return { field: 'grossLbs', message: tooHeavy('gross', grossLbs) };
  if (netLbs && netLbs > MOST_LBS) return { field: 'netLbs', message: tooHeavy('net', netLbs) };
  if (!netLbs || !tareLbs || netLbs <= MOST_NET_PER_TARE * tareLbs) return undefined;
  const message = `A tare of ${formatNumber(tareLbs)} lbs is too light to carry ${formatNumber(netLbs)} lbs.`;
  return { field: 'tareLbs', message };
}
