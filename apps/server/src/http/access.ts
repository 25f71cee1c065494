import rateLimit from '@fastify/rate-limit';
import type { Member, Permission } from '@grain/ledger';
import type { FastifyRequest } from 'fastify';
import { userIdOfToken } from '../accounts/sessions';
import { checkMember, type Caller } from '../farms/membership';
import type { Services } from '../services';
import { signedOut, tooFast } from './api-error';
import type { App } from './app-type';
import { errorSchema } from './errors';

export type Access = 'public' | 'account' | Permission;

export interface RouteEntry {
  method: string;
  url: string;
  access: Access;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyInstance {
    routeTable: RouteEntry[];
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    userId: string;
    /** Set on a farm's routes. */
    member: Member;
  }
}

function isFarmAccess(access: Access | undefined): access is Permission {
  return access === 'member' || access === 'finance' || access === 'owner';
}

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Who is asking, on a farm's route. Transactions check them again, under the farm's lock. */
export function callerOf(request: FastifyRequest): Caller {
  const { farmId } = request.params as { farmId: string };
  const { access } = request.routeOptions.config;
  return { farmId, userId: request.userId, permission: isFarmAccess(access) ? access : 'owner' };
}

/** Denies by default: a route that does not say who may use it stops the server from starting. */
export async function guardRoutes(app: App, services: Services): Promise<void> {
  app.decorate('routeTable', []);
  app.decorateRequest('userId', '');
  app.decorateRequest('member');

  app.addHook('onRoute', (route) => {
    const { url, config, schema } = route;
    const access = config?.access;
    const name = `${String(route.method)} ${url}`;
    if (!access) throw new Error(`${name} does not declare config.access.`);
    if (url.includes(':farmId') !== isFarmAccess(access)) {
      throw new Error(`${name}: routes with :farmId, and no others, are for a member, finance or an owner.`);
    }
    for (const method of [route.method].flat())
      if (method !== 'HEAD') app.routeTable.push({ method, url, access });
    route.schema = {
      ...schema,
      security: access === 'public' ? [] : [{ session: [] }],
      'x-access': access,
      response: { '4xx': errorSchema, ...(schema?.response as object | undefined) },
    } as typeof schema;
  });

  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: services.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.userId || request.ip,
  });

  // Runs before the body is read, so a stranger cannot make the server take in a large one.
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    const isOpen = access === 'public' || request.is404;
    if (!isOpen) request.userId = (await userIdOfToken(services, bearerToken(request))) ?? '';

    const rate = await countRequest(request);
    if (!rate.isAllowed && rate.isExceeded)
      throw tooFast('Too many requests. Wait a minute.', rate.ttlInSeconds);
    if (isOpen) return;
    if (!request.userId) throw signedOut();
    if (access === 'account') return;

    request.member = await checkMember(services.database.read, callerOf(request));
  });
}
