/** Format 1 had one set of acres and one landlord for a field, whatever the year, and took any load with no bin for harvest. */
import type { Movement } from '../../bins/records';
import type { Delivery } from '../../deliveries/records';
import { UNFLAGGED } from '../../kernel/flag';
import { defaultCropYear } from '../../lists/crop-year';
import type { Field, OtherCrop, Owner } from '../../lists/records';
import { landlordNameOf, newLandlord } from '../../plantings/landlord';
import { isHarvestIn } from '../../plantings/loads';
import { type Planting, plantingId, type Share } from '../../plantings/records';
import type { Ticket } from '../../tickets/records';
import { daysAfter } from '../../values/day';
import { add } from '../../values/exact';
import { changesOf, type StoredTables, type UpgradeStep, withChanges } from '../step';

/** A load this near to another from the field was hauled during harvest. */
const HARVEST_DAYS = 14;
const EVERY_YEAR = 1800;

type Dated = Pick<Ticket, 'crop' | 'date' | 'cropYear'>;

/** Whether the crop year is the one that format 1 gave by itself: it turned in June for wheat, and otherwise in August. */
function hasUsualYear({ crop, date, cropYear }: Dated): boolean {
  return cropYear === (date && defaultCropYear(crop === 'wheat' ? crop : '', date));
}

function withTodaysYears(tables: StoredTables): void {
  const names = new Map(tables.get<OtherCrop>('crops').map(({ id, name }) => [id, name]));
  const mended = <Row extends Dated>(row: Row): Row => {
    const name = names.get(row.crop ?? '');
    return name && row.date && hasUsualYear(row)
      ? { ...row, cropYear: defaultCropYear(name, row.date) }
      : row;
  };
  tables.set('movements', tables.get<Movement>('movements').map(mended));
  tables.set(
    'tickets',
    tables
      .get<Ticket>('tickets')
      .map((ticket) => ({ ...mended(ticket), isCropYearChosen: !hasUsualYear(ticket) })),
  );
}

/** A load with no bin or field stays harvest, unless it was hauled out of season while the bins held its crop. */
function withSources(tables: StoredTables): void {
  const tickets = tables.get<Ticket>('tickets');
  const movements = tables.get<Movement>('movements');
  const cut = [
    ...movements.filter(isHarvestIn),
    ...tickets.filter(({ fieldId, binId }) => fieldId && !binId),
  ];
  const cutOn = new Set(cut.map(({ crop, date }) => `${crop} ${date}`));
  const applied = movements.filter(({ status }) => status === 'applied');
  const mayBeFromBin = new Map<string, boolean>();

  function sourceOf({ binId, fieldId, crop, date, status, isOpeningBalance }: Ticket): Ticket['source'] {
    if (binId || fieldId) return binId ? 'bin' : 'field';
    if (status === 'draft' || isOpeningBalance || !date) return null;
    const key = `${crop} ${date}`;
    if (!mayBeFromBin.has(key)) {
      const near = Array.from({ length: 2 * HARVEST_DAYS + 1 }, (_, at) =>
        daysAfter(date, at - HARVEST_DAYS),
      );
      const binnedBu = applied.reduce(
        (sum, leg) => (leg.crop === crop && leg.date <= date ? add(sum, leg.changeBu) : sum),
        0,
      );
      mayBeFromBin.set(key, binnedBu > 0 && !near.some((day) => cutOn.has(`${crop} ${day}`)));
    }
    return mayBeFromBin.get(key) ? null : 'field';
  }
  tables.set(
    'tickets',
    tickets.map((ticket) => ({ ...ticket, source: sourceOf(ticket) })),
  );
}

/** Answers each rented field's share. */
function addLandlords(tables: StoredTables): Map<string | null, Share> {
  const owners = new Map<string, Owner>();
  const shares = new Map<string | null, Share>();
  const fields = tables.get<Field>('fields').filter(({ aliasOf }) => !aliasOf);
  for (const field of [...fields].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const name = landlordNameOf(field);
    if (!name) continue;
    const owner = newLandlord(name);
    if (!owners.has(owner.id)) owners.set(owner.id, owner);
    shares.set(field.id, { ownerId: owner.id, pct: field.landlordSharePct ?? 0 });
  }
  tables.set('owners', [...owners.values()]);
  return shares;
}

function addPlantings(tables: StoredTables, shares: Map<string | null, Share>): void {
  const acres = new Map(tables.get<Field>('fields').map((field) => [field.id, field.acres]));
  const loads = [
    ...tables.get<Movement>('movements').filter(isHarvestIn),
    ...tables
      .get<Ticket>('tickets')
      .filter(({ status, source }) => status === 'reviewed' && source === 'field'),
  ];
  const plantings = new Map<string, Planting>();
  for (const { fieldId, cropYear, crop } of loads) {
    if (!fieldId || !cropYear || !crop) continue;
    const id = plantingId({ fieldId, cropYear, crop });
    const share = shares.get(fieldId);
    const terms = { acres: acres.get(fieldId) ?? null, shares: share ? [share] : [] };
    plantings.set(id, {
      id,
      fieldId,
      cropYear,
      crop,
      ...terms,
      expectedYield: null,
      harvested: false,
      ...UNFLAGGED,
    });
  }
  tables.set('plantings', [...plantings.values()]);
}

/** A saved load keeps the split that it was given by hand. */
function nameOwners(tables: StoredTables, shares: Map<string | null, Share>): void {
  const tickets = tables.get<Ticket>('tickets').map((ticket): Ticket => {
    const share = shares.get(ticket.fieldId);
    const allocations = ticket.allocations.map((part) => ({
      ...part,
      ownerId: (part.kind === 'landlord' && share?.ownerId) || null,
    }));
    return { ...ticket, allocations, ignoresShares: Boolean(share?.pct) && ticket.status !== 'draft' };
  });
  const byId = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  const deliveries = tables.get<Delivery>('deliveries').map((delivery): Delivery => {
    const ticket = byId.get(delivery.ticketId);
    const part = ticket?.allocations.find(({ id }) => id === delivery.partId);
    return { ...delivery, cropYear: ticket?.cropYear ?? null, ownerId: part?.ownerId ?? null };
  });
  tables.set('tickets', tickets);
  tables.set('deliveries', deliveries);
}

export const harvest: UpgradeStep = {
  rows(tables) {
    withTodaysYears(tables);
    withSources(tables);
    const shares = addLandlords(tables);
    addPlantings(tables, shares);
    nameOwners(tables, shares);
  },
  commands: {
    'ticket.save': (command) =>
      changesOf(command).fieldId ? withChanges(command, { ignoresShares: true }) : command,
    'field.save': (command) => withChanges(command, { fromCropYear: EVERY_YEAR }),
  },
};
