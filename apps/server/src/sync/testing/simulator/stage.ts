import { tmpdir } from 'node:os';
import BetterSqlite from 'better-sqlite3';
import { buildApp } from '../../../app';
import { migrate } from '../../../db/migrate';
import { openSqlite } from '../../../db/sqlite';
import { diskStore } from '../../../files/disk-store';
import { createLog } from '../../../log';
import { createServices } from '../../../services';
import { readSettings } from '../../../settings';
import { PASSWORD } from '../../../testing/client';
import { TEST_PASSWORD_COST } from '../../../testing/test-server';
import { afterRestore } from '../../after-restore';
import type { Fetch } from '../phone';

export const URL = 'http://farm.test';
export const PEOPLE = ['owner', 'clerk', 'driver', 'helper'] as const;
export type Person = (typeof PEOPLE)[number];

const START = Date.parse('2026-10-12T12:00:00Z');

export const credentialsOf = (person: Person) => ({ email: `${person}@example.com`, password: PASSWORD });

/** The real server, called in process, with its database and photos in memory and its clock in hand. One serves every seed. */
export async function createStage({ receipts = true } = {}) {
  const file = new BetterSqlite(':memory:');
  const database = openSqlite(file);
  await migrate(database);
  if (!receipts)
    file.exec('create trigger no_receipts before insert on receipts begin select raise(ignore); end');

  const state = { now: START, photos: new Map<string, Buffer>(), errors: [] as string[] };
  const settings = readSettings({ REQUESTS_PER_MINUTE: '1000000000', WEB_DIR: `${tmpdir()}/no-web-build` });
  const services = await createServices(settings, {
    database,
    log: createLog('error', { write: (line) => void state.errors.push(line) }),
    passwordCost: TEST_PASSWORD_COST,
    now: () => state.now,
    // It is never backed up, so no note need be kept for a restore.
    backupStore: { ...diskStore(tmpdir()), write: async () => {} },
    photos: {
      read: async (key) => state.photos.get(key),
      write: async (key, jpeg) => void state.photos.set(key, jpeg),
    },
  });
  const app = await buildApp(services);

  const serve: Fetch = async (url, { method, headers, body }) => {
    const answer = await app.inject({
      method: method as 'GET',
      url: url.slice(URL.length),
      headers: headers as Record<string, string>,
      payload: body instanceof Uint8Array ? Buffer.from(body) : (body as string | undefined),
    });
    const isEmpty = answer.statusCode === 204 || answer.statusCode === 304;
    return new Response(isEmpty ? null : (answer.rawPayload as BodyInit), {
      status: answer.statusCode,
      headers: answer.headers as Record<string, string>,
    });
  };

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

  const names = file.prepare("select name from sqlite_schema where type = 'table'").pluck().all() as string[];
  const tables = names.map((name) => {
    const read = file.prepare(`select * from "${name}"`).raw();
    const places = read.columns().map(() => '?');
    return {
      read,
      empty: file.prepare(`delete from "${name}"`),
      add: file.prepare(`insert into "${name}" values (${places})`),
    };
  });
  const backUp = () => ({ rows: tables.map(({ read }) => read.all()), photos: new Map(state.photos) });
  const putBack = file.transaction((backup: ReturnType<typeof backUp>) => {
    for (const { empty } of tables) empty.run();
    tables.forEach(({ add }, at) => backup.rows[at]!.forEach((row) => add.run(row)));
    state.photos = new Map(backup.photos);
    tokens.clear();
  });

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
    database,
    farmId,
    ids,
    serve,
    rest,
    invite,
    backUp,
    version: () => file.prepare('select version from farms').pluck().get() as number,
    async restore(backup: typeof founded) {
      putBack(backup);
      await database.write((tx) => afterRestore(tx, state.now));
    },
    reset() {
      putBack(founded);
      Object.assign(state, { now: START, errors: [] });
    },
    close: () => app.close().then(() => database.close()),
  };
}

export type Stage = Awaited<ReturnType<typeof createStage>>;
