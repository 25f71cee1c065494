/**
 * Format 1 had no checks, pricings or lots. A check was loose payments that inferred their loads, a pricing was a
 * contract split off another, and a lot was the parts of tickets that bore its id.
 */
import type { UncheckedCommand } from '../../catalog/commands';
import type { Delivery } from '../../deliveries/records';
import type { Sale } from '../../money/records';
import { resum } from '../../money/totals';
import type { Ticket } from '../../tickets/records';
import { groupsOf } from '../../values/groups';
import { type StoredTables, type UpgradeStep, withChanges } from '../step';
import { gatherChecks, placePayments } from './money-checks';
import { gatherLots, mergePricedParts } from './money-sales';

/** Points every row at the sale that its old one is now part of. Their figures are summed again afterwards. */
function renameSales(tables: StoredTables, renamed: Map<string, string>): void {
  const nameOf = (id: string): string => renamed.get(id) ?? id;
  const paidTickets = new Map<string, string[]>();
  const tickets = tables.get<Ticket>('tickets').map((ticket) => {
    const paidSaleIds = ticket.paidSaleIds && [...new Set(ticket.paidSaleIds.map(nameOf))].sort();
    for (const id of paidSaleIds ?? [])
      if (!paidTickets.get(id)?.push(ticket.id)) paidTickets.set(id, [ticket.id]);
    return { ...ticket, paidSaleIds };
  });
  tables.set('tickets', tickets);
  tables.set(
    'deliveries',
    tables
      .get<Delivery>('deliveries')
      .map((row) => ({ ...row, destination: row.destination && nameOf(row.destination) })),
  );
  const blanks = { unpricedBu: 0, overcharged: 0, advance: 0, rounding: 0 };
  tables.set(
    'sales',
    groupsOf(tables.get<Sale>('sales'), ({ id }) => nameOf(id)).map(([sale]) => {
      const id = nameOf(sale.id);
      return { ...sale, ...blanks, id, paidTicketIds: paidTickets.get(id) ?? [] };
    }),
  );
}

export const money: UpgradeStep = {
  rows(tables) {
    const placed = placePayments(tables);
    const renamed = new Map([...mergePricedParts(tables), ...gatherLots(tables)]);
    renameSales(tables, renamed);
    gatherChecks(tables, placed, renamed);
  },
  async refigure(farm) {
    for (const { id } of await farm.range('sales', { index: 'byDate' })) await resum(farm, id);
  },
  commands: {
    'contract.price'(command): UncheckedCommand {
      const { childId, ...input } = Object(command.input) as { childId?: unknown };
      return { ...command, input: { pricingId: childId, ...input } };
    },
    'contract.save': (command) =>
      Object(command.input).isNew ? command : withChanges(command, { excludesPricedParts: true }),
    'settlement.attachPhoto': (command) => ({ ...command, name: 'check.attachPhoto' }),
  },
};
