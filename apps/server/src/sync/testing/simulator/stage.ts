import { PASSWORD } from '../../../testing/client';
import * as today from '../../../upgrades/testing/release';
import { loadRelease } from '../../../upgrades/testing/stored-formats';
import type { Fetch } from '../phone';
import { createServer, URL, type ServerState } from './server';

export const PEOPLE = ['owner', 'clerk', 'driver', 'helper'] as const;
export type Person = (typeof PEOPLE)[number];

const START = Date.parse('2026-10-12T12:00:00Z');

export const credentialsOf = (person: Person) => ({ email: `${person}@example.com`, password: PASSWORD });

/**
 * The server, with its photos in memory and its clock in hand. One serves every seed.
 * Given `fromFormat`, each seed starts on that format's release, until `upgrade`.
 */
export async function createStage({
  receipts = true,
  fromFormat,
}: { receipts?: boolean; fromFormat?: number } = {}) {
  const state: ServerState = { now: START, photos: new Map(), errors: [] };
  const latest = await createServer(today, state, { receipts });
  const first = fromFormat ? await createServer(await loadRelease(fromFormat), state, { receipts }) : latest;
  let server = first;
  const serve: Fetch = (url, init) => server.serve(url, init);

  async function call(token: string, method: string, path: string, json: object = {}) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    return (await serve(URL + path, { method, headers, body: JSON.stringify(json) })).json();
  }

  const tokens = new Map<Person, string>();

  /** REST as one of the people, on a session of its own. */
  async function rest(person: Person, method: string, path: string, json?: object) {
    if (!tokens.has(person))
      tokens.set(person, (await call('', 'POST', '/auth/sign-in', credentialsOf(person))).token);
    return call(tokens.get(person)!, method, path, json);
  }

  const backUp = () => ({ server, rows: server.rows(), photos: new Map(state.photos) });
  function putBack(backup: ReturnType<typeof backUp>) {
    backup.server.putBack(backup.rows);
    state.photos = new Map(backup.photos);
    tokens.clear();
  }

  const ids = {} as Record<Person, string>;
  for (const person of PEOPLE)
    ids[person] = (await call('', 'POST', '/auth/sign-up', credentialsOf(person))).user.id;
  const farmId: string = (await rest('owner', 'POST', '/farms', { name: 'North Field' })).id;
  const invite = async (person: Person) => {
    const { code } = await rest('owner', 'POST', `/farms/${farmId}/invites`);
    await rest(person, 'POST', '/farms/join', { code });
  };
  for (const person of PEOPLE.slice(1)) await invite(person);
  const founded = backUp();

  return {
    state,
    farmId,
    ids,
    serve,
    rest,
    invite,
    backUp,
    firstRelease: first.release,
    get release() {
      return server.release;
    },
    get database() {
      return server.database;
    },
    version: () => server.version(),
    async upgrade() {
      if (server === latest) return;
      latest.putBack(await first.upgradedRows());
      server = latest;
    },
    async restore(backup: typeof founded) {
      putBack(backup);
      if (backup.server !== server) server.putBack(await backup.server.upgradedRows());
      await server.database.write((tx) => server.release.afterRestore(tx, state.now));
    },
    reset() {
      server = first;
      putBack(founded);
      Object.assign(state, { now: START, errors: [] });
    },
    close: () => Promise.all([...new Set([first, latest])].map(({ close }) => close())),
  };
}

export type Stage = Awaited<ReturnType<typeof createStage>>;
