/** A contract's pricings and rolls in one cell: "2026-10-09 price bushels=1500 futuresPrice=10.2525; 2026-11-02 roll …". */
import { type Command, type Contract, standingPricings } from '@grain/ledger';

export function writePricings(contract: Contract): string {
  const steps = standingPricings(contract).map(({ id: _id, undone: _undone, date, kind, ...figures }) => {
    const given = Object.entries(figures).filter(([, figure]) => figure !== null);
    return [date, kind, ...given.sort().map(([name, figure]) => `${name}=${figure}`)].join(' ');
  });
  return steps.join('; ');
}

/** The commands that make them again. The ledger checks each figure. */
export function readPricings(id: string, cell: string | null): Command[] {
  return (cell?.split(';') ?? []).map((step, at) => {
    const [date, kind, ...pairs] = step.trim().split(' ');
    const { bushels, ...figures } = Object.fromEntries(pairs.map((pair) => pair.split('=')));
    const input = { id, pricingId: `imported-${at + 1}`, bushels };
    return kind === 'roll'
      ? { name: 'contract.roll', input: { ...input, date, ...figures } }
      : { name: 'contract.price', input: { ...input, changes: { pricedOn: date, ...figures } } };
  });
}
