import {
  fillPct,
  may,
  overageBu,
  priceByDay,
  pricingOf,
  project,
  remainingBu,
  TABLE_NAMES,
  TABLES,
  ticketsPaidBy,
  type Member,
  type Row,
  type TableName,
} from '@grain/ledger';
import { z } from 'zod';

export interface Viewer {
  farmId: string;
  member: Member;
}

type Extras = {
  [T in TableName]?: { shape: z.ZodRawShape; of(row: Row<T>, farmId: string, member: Member): object };
};

/** A record's own key is relative to its farm. */
export function photoKeyIn(farmId: string, key: string): string {
  return `farms/${farmId}/${key}`;
}

const photo = {
  shape: {},
  of: ({ photoKey }: { photoKey: string | null }, farmId: string) => ({
    photoKey: photoKey && photoKeyIn(farmId, photoKey),
  }),
};

/** What REST adds to a stored row: the specification's other names, and figures that a script would work out. */
const EXTRAS: Extras = {
  members: { shape: { userId: z.string() }, of: ({ id }) => ({ userId: id }) },
  crops: { shape: { key: z.string() }, of: ({ id }) => ({ key: id }) },
  bins: { shape: { fillPct: z.number() }, of: (bin) => ({ fillPct: fillPct(bin) }) },
  contracts: {
    shape: {
      remainingBu: z.number(),
      overageBu: z.number(),
      pricedBu: z.number().nullable(),
      averagePrice: z.number().nullable(),
      pricedValue: z.number().nullable(),
      nextPriceBy: z.string().nullable(),
    },
    of(contract, _farmId, member) {
      const pricing = may(member, 'finance') ? pricingOf(contract) : undefined;
      return {
        remainingBu: remainingBu(contract),
        overageBu: overageBu(contract),
        pricedBu: pricing?.pricedBu ?? null,
        averagePrice: pricing?.averagePrice ?? null,
        pricedValue: pricing?.value ?? null,
        nextPriceBy: pricing ? priceByDay(contract) : null,
      };
    },
  },
  tickets: photo,
  checks: photo,
  payments: {
    shape: {
      settlementId: z.string().nullable(),
      tickets: z.array(z.object({ ticketId: z.string(), bushels: z.number() })),
    },
    of: (payment, farmId) => ({
      ...photo.of(payment, farmId),
      settlementId: payment.checkId === payment.id ? null : payment.checkId,
      tickets: ticketsPaidBy(payment),
    }),
  },
};

export const RECORD_SCHEMAS = Object.fromEntries(
  TABLE_NAMES.map((table): [TableName, z.ZodObject] => [
    table,
    z
      .object({ farmId: z.string(), ...TABLES[table].schema.shape, ...EXTRAS[table]?.shape })
      .meta({ id: table }),
  ]),
) as Record<TableName, z.ZodObject>;

/** The one way that REST shows a record. Extras are worked out from what the member may see, never from the rest. */
export function present<T extends TableName>(
  table: T,
  row: Row<T>,
  { farmId, member }: Viewer,
): Record<string, unknown> {
  const shown = project(table, row, member);
  if (!shown) throw new Error(`A route let a member without finance reach ${table}.`);
  return { ...shown, farmId, ...EXTRAS[table]?.of(shown, farmId, member) };
}
