import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { FarmTurns } from '../farms/turns';
import { LIMITS, TURNS } from '../limits';
import { callerOf } from './access';
import type { App } from './app-type';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a farm's route that takes much memory or time, the turns that it waits for. */
    turns?: 'summaries' | 'imports' | 'exports';
  }
}

/** The most that its body can turn out to be. */
function bodyBytes({ headers, routeOptions }: FastifyRequest): number {
  const declared = headers['transfer-encoding']
    ? routeOptions.bodyLimit
    : Number(headers['content-length'] ?? 0);
  // One that declares too much is refused unread.
  return declared > routeOptions.bodyLimit ? 0 : declared;
}

/** Heavy requests wait their farm's turn before their body is read, so that waiting costs no memory. */
export function shareFairly(app: App): void {
  const turns = {
    summaries: new FarmTurns(TURNS.summaries),
    imports: new FarmTurns(TURNS.imports),
    exports: new FarmTurns(TURNS.exports),
    largeBodies: new FarmTurns(TURNS.largeBodies),
    hugeBodies: new FarmTurns(TURNS.hugeBodies),
  };
  /** The requests whose handler has begun and not yet answered, each with what to call when it does. */
  const working = new WeakMap<FastifyRequest, (() => void)[]>();

  /** Resolves when the turn comes, which then lasts until the answer is sent. A sender who hangs up stops no work. */
  function enter(kind: FarmTurns, key: string, request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const closed = finished(reply.raw).catch(() => undefined);
    return new Promise((resolve, reject) => {
      kind
        .take(key, async () => {
          resolve();
          await closed;
          await new Promise<void>((answered) => working.get(request)?.push(answered) ?? answered());
        })
        .catch(reject);
    });
  }

  app.addHook('onRequest', async (request, reply) => {
    if (!request.member) return;
    const bytes = bodyBytes(request);
    const kind = request.routeOptions.config.turns ?? (bytes > LIMITS.jsonBytes && 'largeBodies');
    if (kind) await enter(turns[kind], callerOf(request).farmId, request, reply);
    if (bytes > LIMITS.photoBytes) await enter(turns.hugeBodies, 'every farm', request, reply);
  });

  app.addHook('preHandler', async (request) => void working.set(request, []));

  app.addHook('onSend', async (request, reply, payload) => {
    for (const answered of working.get(request) ?? []) answered();
    working.delete(request);
    // The timer starts again whenever some of it has gone.
    if (payload instanceof Readable || request.routeOptions.config.turns)
      reply.raw.socket?.setTimeout?.(LIMITS.stalledDownloadMs);
  });
}
