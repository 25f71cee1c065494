import {
  exact,
  homeSummary,
  input,
  marketPosition,
  OWED_WORDS,
  owedLines,
  type OwedLine,
  paymentsOf,
  unmatchedMoney,
  unpaidLoads,
  type Row,
  type TableName,
} from '@grain/ledger';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams, pageSchema } from '../http/answers';
import type { App } from '../http/app-type';
import { pageQuery, readCursor, toPage } from '../http/paging';
import { LIMITS } from '../limits';
import type { Services } from '../services';
import { present, RECORD_SCHEMAS } from './present';

const tags = ['summaries'];
const figure = z.number();

const homeSchema = z.object({
  bins: z.array(RECORD_SCHEMAS.bins),
  crops: z.array(
    z.object({
      crop: z.string(),
      inBinsBu: figure,
      atElevatorBu: figure,
      toDeliverBu: figure,
      leftToSellBu: figure.describe('Ours, over all crop years. /position has each year'),
    }),
  ),
  openContracts: z.array(RECORD_SCHEMAS.contracts),
  openRemainingBu: figure,
  drafts: z.array(RECORD_SCHEMAS.tickets),
  flaggedTickets: z.array(RECORD_SCHEMAS.tickets),
  flaggedChecks: z.array(RECORD_SCHEMAS.checks),
  flaggedPayments: z.array(RECORD_SCHEMAS.payments),
  money: z
    .object({
      outstanding: figure,
      overpaid: figure,
      unpricedDeliveredBu: figure,
      advancesOnUnpriced: figure,
    })
    .nullable()
    .describe('Null without finance'),
});

const unpaidSchema = z.object({
  ticket: RECORD_SCHEMAS.tickets,
  saleId: z.string(),
  bushels: figure,
  paidBu: figure,
  unpaidBu: figure,
  unpaidDollars: figure.nullable(),
  owed: figure,
});

const owedLineSchema = z.object({
  kind: z.enum(Object.keys(OWED_WORDS)),
  saleId: z.string(),
  ticketId: z.string().nullable(),
  bushels: figure.nullable(),
  dollars: figure,
});

const owedSchema = z.object({
  outstanding: figure,
  lines: z.array(owedLineSchema).describe('They sum to `outstanding`'),
  overpaid: z.array(owedLineSchema),
  unmatched: z.array(z.object({ checkId: z.string(), dollars: figure, note: z.string().nullable() })),
});

function presentLine({ kind, sale, load, bushels, dollars }: OwedLine): z.infer<typeof owedLineSchema> {
  return { kind, saleId: sale.id, ticketId: load?.ticketId ?? null, bushels, dollars };
}

export function summaryRoutes(app: App, services: Services): void {
  app.get(
    '/farms/:farmId/home',
    {
      config: { access: 'member', turns: 'summaries' },
      schema: { tags, summary: "Home's figures", params: farmParams, response: { 200: homeSchema } },
    },
    (request) =>
      readFarm(services, callerOf(request), async (read) => {
        const home = await homeSummary(read.farm, read.member);
        const market = await marketPosition(read.farm, read.member);
        const leftToSell = (crop: string): number =>
          exact.sumOf(market, (position) => (position.crop === crop ? position.leftToSellBu : 0));
        const all = <T extends TableName>(table: T, rows: Row<T>[]): Record<string, unknown>[] =>
          rows.map((row) => present(table, row, read));
        // Field by field, so that something new on Home cannot leave here unprojected.
        return {
          bins: all('bins', home.bins),
          crops: home.crops.map(({ crop: { id }, ...held }) => ({
            ...held,
            crop: id,
            leftToSellBu: leftToSell(id),
          })),
          openContracts: all('contracts', home.openContracts),
          openRemainingBu: home.openRemainingBu,
          drafts: all('tickets', home.drafts),
          flaggedTickets: all('tickets', home.flaggedTickets),
          flaggedChecks: all('checks', home.flaggedChecks),
          flaggedPayments: all('payments', home.flaggedChecks.flatMap(paymentsOf)),
          money: home.money,
        };
      }),
  );

  app.get(
    '/farms/:farmId/owed',
    {
      config: { access: 'finance', turns: 'summaries' },
      schema: {
        tags,
        summary: 'The amount owed, line by line',
        params: farmParams,
        querystring: z.object({ buyerId: input.anyId.optional(), ownerId: input.anyId.optional() }),
        response: { 200: owedSchema },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async ({ farm }) => {
        const lines = await owedLines(farm, request.query);
        const unmatched = await unmatchedMoney(farm, request.query);
        return {
          outstanding: exact.sumOf(lines, (line) => line.dollars),
          lines: lines.map(presentLine),
          overpaid: (await owedLines(farm, request.query, 'overpaid')).map(presentLine),
          unmatched: unmatched.map(({ payment, dollars, note }) => ({
            checkId: payment.checkId,
            dollars,
            note,
          })),
        };
      }),
  );

  app.get(
    '/farms/:farmId/unpaid',
    {
      config: { access: 'finance', turns: 'summaries' },
      schema: {
        tags,
        summary: 'Loads that were delivered and not paid, or paid short, oldest first',
        params: farmParams,
        querystring: z.object({ buyerId: input.anyId.optional(), cursor: pageQuery.shape.cursor }),
        response: { 200: pageSchema(unpaidSchema) },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async (read) => {
        const { buyerId, cursor } = request.query;
        const loads = await unpaidLoads(read.farm, buyerId);
        const [from] = readCursor(cursor, z.tuple([z.int().min(0)])) ?? [0];
        const to = from + LIMITS.unpaidRows;
        const { items, next } = toPage(loads.slice(from, to + 1), LIMITS.unpaidRows, () => [to]);
        return {
          items: items.map(({ ticket, sale, ...figures }) => ({
            ticket: present('tickets', ticket, read),
            saleId: sale.id,
            ...figures,
          })),
          next,
        };
      }),
  );
}
