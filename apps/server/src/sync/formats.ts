import { FORMAT } from '@grain/ledger';
import { MUST_UPDATE } from '@grain/sync';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';
import { parseCursor } from './cursor';

export function mustUpdate(who: keyof typeof MUST_UPDATE): ApiError {
  return new ApiError(409, MUST_UPDATE[who].code, MUST_UPDATE[who].message);
}

/**
 * The format of the rows that a caller can take. An app names it in the address. The first release's app does not,
 * but always sends a cursor, an epoch or a wait. A script that sends none of them takes today's.
 */
function formatOf({ params, query, body }: FastifyRequest): number {
  const named = (params as { format?: string }).format;
  if (named !== undefined) return Number(named);
  const { cursor, epoch, wait } = Object(body ?? query) as Record<string, unknown>;
  if (cursor) return parseCursor(String(cursor))?.format ?? FORMAT;
  return epoch === undefined && wait === undefined ? FORMAT : 1;
}

/** It runs before the request is checked, since another format's may not pass. */
export async function checkFormat(request: FastifyRequest): Promise<void> {
  const format = formatOf(request);
  if (format !== FORMAT) throw mustUpdate(format < FORMAT ? 'app' : 'server');
}
