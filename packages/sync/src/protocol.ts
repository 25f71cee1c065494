import { FORMAT, MAX_COMMANDS_PER_VERSION, type Member } from '@grain/ledger';
import { z } from 'zod';
import type { Changes } from './copy/changes';

/** Under the 30 s after which many proxies drop a quiet connection. */
export const LONGEST_WAIT_SECONDS = 25;

/** The server's limit. A device sends far less at once, so that a weak signal still gets somewhere. */
export const MOST_PUSH_BYTES = 8 * 1024 * 1024;

/** Under a farm, where a device of today's format pushes and pulls. A first-release server has no such route. */
export const SYNC_PATH = `sync/${FORMAT}`;

/** The refusals of a server whose format is not the device's. Nothing was run. */
export const MUST_UPDATE = {
  app: {
    code: 'update_app',
    message:
      'Update this app: the server has a newer version. You can go on working, and it is all sent after the update.',
  },
  server: {
    code: 'update_server',
    message:
      'The server must be updated: this app is newer. Tell whoever runs it. You can go on working, and it is all sent after the update.',
  },
};

const version = z.int().min(0);
const cursor = z
  .string()
  .max(200)
  .nullish()
  .describe('From the last answer. Leave it out to start from the beginning');
const EPOCH_MEANING = 'From the last answer. It changes when the server is restored from a backup';

export const pullQuerySchema = z.object({
  cursor,
  epoch: z.coerce.number().pipe(version).optional().describe(EPOCH_MEANING),
  wait: z.coerce
    .number()
    .min(0)
    .max(LONGEST_WAIT_SECONDS)
    .optional()
    .describe('Seconds to hold the request open while nothing changes'),
});

/** The input is checked later: a command that the ledger finds malformed is refused alone, and the rest go through. */
const pushedCommandSchema = z.strictObject({
  id: z.guid(),
  format: z.int().min(1).optional().describe('The format that it is written in. 1 unless given'),
  name: z.string().max(100),
  input: z.unknown(),
  confirm: z.array(z.string().max(100)).max(100).optional(),
  seen: z.looseObject({}).optional().describe('Its record as the person saw it, with blanks left out'),
  yielding: z.looseObject({}).optional().describe('Values that give way, and are flagged if they lose'),
  today: z.iso.date().optional().describe("The device's day, for a command that gives no date"),
  firstVersion: version
    .optional()
    .describe('On a command resent after a restore: its first receipt’s version'),
});
export type PushedCommand = z.infer<typeof pushedCommandSchema>;

export const pushSchema = z.strictObject({
  commands: z.array(pushedCommandSchema).max(MAX_COMMANDS_PER_VERSION),
  cursor,
  epoch: version.optional().describe(EPOCH_MEANING),
});
export type Push = z.infer<typeof pushSchema>;

export const receiptSchema = z.object({
  id: z.string(),
  version,
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

const pageSchema = z.object({
  fresh: z.boolean().describe('The page starts a new copy, which replaces the old'),
  cursor: z.string(),
  version,
  scope: z.string().describe('Copies of different scopes never mix'),
  more: z.boolean(),
  changes: z
    .looseObject({})
    .describe('Rows by column, and deleted ids, for each table') as z.ZodType<Changes>,
});
export type PulledPage = z.infer<typeof pageSchema>;

/** What pull and push both answer. */
export const answerSchema = z.object({
  now: z.number().describe("The server's clock, in milliseconds"),
  epoch: version,
  restored: z.boolean().describe('The server may have lost what it acknowledged. No command was run'),
  member: z.looseObject({ id: z.string() }) as unknown as z.ZodType<Member>,
  receipts: z.array(receiptSchema).describe('A command without one waits for a record that is still missing'),
  page: pageSchema,
});
export type Answer = z.infer<typeof answerSchema>;

/** The record that a command is about. Commands on one record keep their order. */
export function targetOf({ input }: { input?: unknown }): string | undefined {
  const id = (input as { id?: unknown } | null | undefined)?.id;
  return typeof id === 'string' ? id : undefined;
}
