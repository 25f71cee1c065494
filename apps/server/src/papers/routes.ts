import { auditCheck, FINDINGS, input, likelyBuyer, localDay } from '@grain/ledger';
import { type Paper, PAPER_LIMITS } from '@grain/reader';
import { TaskQueue } from '@grain/sync';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams } from '../http/answers';
import { ApiError } from '../http/api-error';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { readUpload } from './read-upload';

const querystring = z.object({
  buyerId: input.anyId.optional().describe('Otherwise the buyer who has most of its tickets'),
  ownerId: input.anyId.optional().describe('The payee. Otherwise all of our owners'),
  date: z.iso.date().optional().describe("The day of the check. Otherwise the sheet's, or today"),
});

const auditSchema = z.object({
  agrees: z.boolean(),
  checkTotal: z.number().nullable(),
  shortBy: z.number().describe('What the buyer owes beyond this check'),
  rows: z.array(
    z.object({
      ticketNo: z.string().nullable(),
      finding: z.enum(FINDINGS),
      dollars: z.number(),
      reasons: z.array(z.string()),
    }),
  ),
  onCheck: z.array(z.object({ message: z.string(), dollars: z.number() })),
  deductions: z.array(z.object({ kind: z.string(), amount: z.number() })),
  buyerId: z.string().nullable(),
  reference: z.string().nullable(),
  date: z.string(),
  doubts: z.array(z.string()),
  notes: z.array(z.string()),
});

export function auditRoutes(app: App, services: Services): void {
  // A file is judged by its bytes, whatever type its sender claims.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  const queue = new TaskQueue();
  const options = {
    config: { access: 'finance', turns: 'imports' },
    bodyLimit: PAPER_LIMITS.fileBytes,
  } as const;

  function paperIn({ body, headers }: FastifyRequest): Promise<Paper> {
    if (!Buffer.isBuffer(body) || headers['content-type']?.startsWith('multipart/')) {
      throw new ApiError(400, 'invalid', 'Send the file itself as the body, not a form.');
    }
    return queue.run(() => readUpload(body));
  }

  app.post(
    '/farms/:farmId/papers',
    {
      ...options,
      schema: {
        tags: ['audits'],
        summary: 'Read a settlement or a contract, sent as the body. Nothing is saved',
        params: farmParams,
        response: { 200: z.looseObject({ kind: z.enum(['settlement', 'contract']) }) },
      },
    },
    async (request) => ({ ...(await paperIn(request)) }),
  );

  app.post(
    '/farms/:farmId/audits',
    {
      ...options,
      schema: {
        tags: ['audits'],
        summary: "Audit a buyer's sheet (CSV, XLSX, text, PDF or JPEG), sent as the body. Nothing is saved",
        params: farmParams,
        querystring,
        response: { 200: auditSchema },
      },
    },
    async (request) => {
      const sheet = await paperIn(request);
      if (sheet.kind !== 'settlement')
        throw new ApiError(400, 'invalid', 'This is a contract, not a settlement.');
      const { ownerId, date = sheet.date ?? localDay(new Date(services.now())) } = request.query;
      return readFarm(services, callerOf(request), async ({ farm }) => {
        const buyerId = request.query.buyerId ?? (await likelyBuyer(farm, sheet)) ?? null;
        const audit = await auditCheck(farm, sheet, { buyerId: buyerId ?? '', ownerId, date });
        return {
          ...audit,
          buyerId,
          date,
          reference: sheet.reference,
          doubts: sheet.doubts.map(({ path }) => path),
        };
      });
    },
  );
}
