import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  DOUBTS,
  WEIGHT_UNITS,
  type ImportName,
  IMPORTS,
  SHEET_LIMITS,
} from '@grain/sheets';
import { input, pastImports } from '@grain/ledger';
import { TaskQueue } from '@grain/sync';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams } from '../http/answers';
import { ApiError } from '../http/api-error';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { importFile, undoImport } from './import-file';

/** Larger files wait their turn, so that several at once cannot exhaust the memory. */
const SMALL_FILE_BYTES = 256 * 1024;

const name = z
  .string()
  .max(200)
  .regex(/^[^\0]*$/);
const column = z.string().max(300).regex(/^\w+:/, 'Give a column as field:heading');

const previewQuery = z.object({ preview: z.stringbool().default(false).describe('Save nothing') });

const querystring = previewQuery.extend({
  overwrite: z
    .stringbool()
    .default(false)
    .describe('Replace even what a person typed, scanned or was paid for'),
  fileName: name.optional().describe('To know the import by later'),
  tab: name.optional().describe("The workbook's tab. Otherwise the one whose headings fit best"),
  buyer: name.optional().describe('For rows that name no buyer'),
  crop: name.optional().describe('For rows that name no crop'),
  dates: z.enum(DATE_ORDERS).optional(),
  decimals: z.enum(DECIMAL_MARKS).optional(),
  weights: z.enum(WEIGHT_UNITS).optional().describe('The unit of weights for which the file names none'),
  column: z
    .union([column, z.array(column)])
    .default([])
    .describe('field:heading, once for each column to correct'),
});

const totals = z
  .array(
    z.object({
      label: z.string(),
      unit: z.enum(['bushels', 'dollars']),
      before: z.number(),
      after: z.number(),
    }),
  )
  .describe("The farm's figures that it moves");

const pastSchema = z.object({
  id: z.string(),
  fileName: z.string().nullable(),
  kind: z.string(),
  added: z.int(),
  updated: z.int(),
  createdBy: z.string(),
  updatedAt: z.string(),
});

const answerSchema = z.object({
  id: z.string().nullable().describe('For undoing it. Null when nothing was saved'),
  rows: z.int(),
  added: z.int(),
  drafts: z.int(),
  updated: z.int(),
  alreadyThere: z.int(),
  skipped: z.int(),
  bushels: z.number(),
  problems: z.array(
    z.object({
      row: z.int(),
      outcome: z.enum(['skipped', 'draft', 'saved', 'kept']),
      message: z.string(),
      column: z.string().optional(),
      value: z.string().optional(),
      settledBy: z.enum([...DOUBTS, 'overwrite']).optional(),
    }),
  ),
  updates: z.array(
    z.object({
      row: z.int(),
      name: z.string().nullable(),
      lines: z.array(z.object({ label: z.string(), from: z.string(), to: z.string() })),
    }),
  ),
  totals,
  notes: z.array(z.string()),
  columns: z.record(z.string(), z.string()),
});

function corrections(given: string | string[]): Record<string, string> {
  return Object.fromEntries(
    [given].flat().map((pair) => [pair.slice(0, pair.indexOf(':')), pair.slice(pair.indexOf(':') + 1)]),
  );
}

export function importRoutes(app: App, services: Services): void {
  // A file is judged by its bytes, whatever type its sender claims.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  const queue = new TaskQueue();

  app.get(
    '/farms/:farmId/imports',
    {
      config: { access: 'member' },
      schema: {
        tags: ['imports'],
        summary: 'The imports that can be undone, newest first',
        params: farmParams,
        response: { 200: z.object({ items: z.array(pastSchema) }) },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async ({ farm }) => ({ items: await pastImports(farm) })),
  );

  app.post(
    '/farms/:farmId/imports/:id/undo',
    {
      config: { access: 'owner', turns: 'imports' },
      schema: {
        tags: ['imports'],
        summary: 'Take back what an import added and changed',
        params: farmParams.extend({ id: input.anyId }),
        querystring: previewQuery,
        response: { 200: z.object({ undone: z.int(), kept: z.array(z.string()), totals }) },
      },
    },
    (request) => undoImport(services, callerOf(request), request.params.id, request.query.preview),
  );

  for (const kind of Object.keys(IMPORTS) as ImportName[]) {
    app.post(
      `/farms/:farmId/imports/${kind}`,
      {
        config: { access: IMPORTS[kind].permission, turns: 'imports' },
        bodyLimit: SHEET_LIMITS.fileBytes,
        schema: {
          tags: ['imports'],
          summary: `Import ${kind} from a CSV or XLSX file, sent as the body`,
          params: farmParams,
          querystring,
          response: { 200: answerSchema },
        },
      },
      (request) => {
        const { body: bytes, headers } = request;
        if (!Buffer.isBuffer(bytes) || headers['content-type']?.startsWith('multipart/')) {
          throw new ApiError(400, 'invalid', 'Send the CSV or XLSX file itself as the body, not a form.');
        }
        const { column, ...options } = request.query;
        const run = (): ReturnType<typeof importFile> =>
          importFile(services, callerOf(request), { ...options, kind, bytes, columns: corrections(column) });
        return bytes.length <= SMALL_FILE_BYTES ? run() : queue.run(run);
      },
    );
  }
}
