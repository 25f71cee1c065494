import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Sql } from '../db/database';
import { joinFarm } from '../farms/invites';
import { ApiError } from '../http/api-error';
import { isLoopback } from '../http/local-url';
import type { Services } from '../services';
import { signUp, type Session } from './users';

const PROXY_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip', 'via'];

/** A proxy that the settings do not mention gives itself away by its headers, or by the name that was asked for. */
function admitsAnyone({ settings }: Services, { headers, hostname }: FastifyRequest): boolean {
  if (settings.signUp !== 'local') return settings.signUp === 'open';
  return isLoopback(hostname) && !PROXY_HEADERS.some((name) => name in headers);
}

async function hasAccounts(tx: Sql): Promise<boolean> {
  return (await tx.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** A closed server still lets its first person in, or nobody could ever invite anyone. */
export async function isSignUpOpen(services: Services, request: FastifyRequest): Promise<boolean> {
  return admitsAnyone(services, request) || !(await hasAccounts(services.database.read));
}

export async function admitAccount(
  services: Services,
  request: FastifyRequest,
  account: Parameters<typeof signUp>[1],
  code: string | null | undefined,
): Promise<Session> {
  const { database } = services;
  if (admitsAnyone(services, request)) return signUp(services, account);
  const closed = new ApiError(
    403,
    'invite_required',
    "This server is by invitation. Ask the farm's owner for a code.",
  );

  if (!(await hasAccounts(database.read))) {
    return signUp(services, account, (store) =>
      database.write(async (tx) => {
        // Of two who come at once, one is first.
        if (database.dialect === 'postgres') await sql`lock table users in exclusive mode`.execute(tx);
        if (await hasAccounts(tx)) throw closed;
        await store(tx);
      }),
    );
  }
  if (!code) throw closed;
  // Joining at once spends the code, so that one code makes one account.
  return signUp(services, account, (store, userId) =>
    joinFarm(services, code, { userId, address: request.ip, signUp: store }),
  );
}
