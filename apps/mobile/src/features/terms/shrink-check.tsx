import { describeShort, expectedBushels, formatNumber, formatTwoDecimals, type Ticket } from '@grain/ledger';
import type { ReactElement } from 'react';

import { useFarmQuery } from '@/features/session';
import { Button, Notice } from '@/ui';

interface ShrinkCheckProps {
  ticket: Ticket;
  /** Given where the bushels can be changed, and the ticket prints none. */
  onUse?: (bushels: string) => void;
}

/** A ticket held against its buyer's shrink, in bushels only, so that a driver sees it at the scale. */
export function ShrinkCheck({ ticket, onUse }: ShrinkCheckProps): ReactElement | null {
  const { id, buyerId, crop, date, scaleBushels, netBushels, moisturePct, dockagePct, foreignMaterialPct } =
    ticket;
  const places = ticket.allocations.map(({ kind }) => kind).join();
  const expected = useFarmQuery(
    (farm) => expectedBushels(farm, ticket),
    [id, buyerId, crop, date, scaleBushels, netBushels, moisturePct, dockagePct, foreignMaterialPct, places],
  );
  if (!expected || ticket.status === 'void') return null;
  const bushels = formatTwoDecimals(expected.bushels);
  const by = expected.source === 'terms' ? 'By its terms' : 'Going by its other tickets';
  const working = `${by}, this load at ${formatNumber(moisturePct ?? 0)}% comes to ${bushels} bu.`;

  if (expected.shortBu > 0) {
    return (
      <Notice
        tone="warning"
        title={describeShort(expected)}
        message={`${working} Check the figures, and ask at the scale house.`}
      />
    );
  }
  if (!onUse || ticket.overriddenBy || expected.bushels >= (netBushels ?? 0)) return null;
  return (
    <Notice title="This buyer will shrink this load" message={working}>
      <Button label={`Use ${bushels} bu`} size="small" onPress={() => onUse(bushels)} />
    </Notice>
  );
}
