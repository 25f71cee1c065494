/** Figures that a ticket may hold, but that are far more often a slip than a load. */
import { formatBushels } from '../values/format';
import { unlikelyWeight } from '../values/plausible-weight';
import type { Ticket } from './records';

/** The heaviest truck, full of the lightest grain. */
const MOST_BUSHELS = 6000;
/** Shares of the scale bushels. Wet, dirty grain shrinks by less than this, and very dry grain is paid up by less. */
const LEAST_OF_SCALE = 0.55;
const MOST_OF_SCALE = 1.08;

type Figures = Pick<Ticket, 'grossLbs' | 'tareLbs' | 'netLbs' | 'scaleBushels' | 'netBushels'>;

export interface Unlikely {
  field: 'grossLbs' | 'tareLbs' | 'netLbs' | 'netBushels';
  message: string;
}

function unlikelyBushels({ scaleBushels, netBushels }: Figures): Unlikely | undefined {
  if (netBushels === null) return undefined;
  const bushels = formatBushels(netBushels);
  if (scaleBushels === null) {
    const message = `${bushels} bu is more than any truck holds.`;
    return netBushels > MOST_BUSHELS ? { field: 'netBushels', message } : undefined;
  }
  const share = netBushels / scaleBushels;
  const message = `${bushels} bu is far from the ${formatBushels(scaleBushels)} bu that the load weighs.`;
  return share < LEAST_OF_SCALE || share > MOST_OF_SCALE ? { field: 'netBushels', message } : undefined;
}

export function unlikelyFigures(figures: Figures): Unlikely[] {
  return [unlikelyWeight(figures), unlikelyBushels(figures)].filter((each) => each !== undefined);
}
