import { EARLIER_FORMATS, FORMAT, splitUnknown, stepsFrom, upgradeCommand } from '@grain/ledger';
import { createClient, NewerStoreError } from '@grain/sync';
import { describe, expect, onTestFinished, test } from 'vitest';
import { restore } from '../backups/restore';
import { newStorage } from '../backups/testing/storage';
import { createLog } from '../log';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { jpegOf } from '../sync/testing/jpeg';
import { PowerCut, type Phone } from '../sync/testing/phone';
import { checkShows, readRecords } from '../sync/testing/simulator/audit';
import { Client, PASSWORD } from '../testing/client';
import { figuresOf } from './testing/figures';
import {
  emailOf,
  HOLDERS,
  loadRelease,
  STORED_FARM,
  storedFigures,
  storedFormat,
  storedPhone,
  type Holder,
} from './testing/stored-formats';
import { serverFigures, withStoredDatabase } from './testing/stored-server';

const PHOTOS = [
  ...['F1', 'draft', 'D1', 'U1', 'U2'].map((id) => ['tickets', id]),
  ...['check-1', 'check-2'].map((id) => ['settlements', id]),
] as const;

const TODAY = { startServer, readSettings };

async function open(phone: Phone) {
  phone.kill();
  onTestFinished(() => phone.kill());
  const client = await phone.start();
  return { ...(await phone.openFarm(client, STORED_FARM.id)), client };
}

async function shownOn(phone: Phone) {
  const { records } = await open(phone);
  return figuresOf(records.farm, records.member!);
}

function connect(phone: Phone, serverUrl: string) {
  phone.network = (url, init) => fetch(url.replace(STORED_FARM.url, serverUrl), init);
  phone.online = true;
}

/** What only this device has: its photos, what it sent, and each command that waits, with its answer. */
function workOn(phone: Phone) {
  const outbox = [...phone.values]
    .filter(([key]) => key.includes('/outbox/'))
    .map(([, text]) => JSON.parse(text));
  return {
    kept: phone.dump(/\/(sent|photos)\//),
    outbox: outbox.map(({ id, order, receipt }) => ({ id, order, receipt })),
  };
}

describe.each(EARLIER_FORMATS)('a device of format %i', (format) => {
  const figures = storedFigures(format);
  const phones = () => ({ office: storedPhone(format, 'office'), driver: storedPhone(format, 'driver') });

  /** On the day that the fixtures were made, so that their sessions hold. */
  async function serve(release: typeof TODAY, env: Record<string, string>) {
    const settings = release.readSettings({ ...env, PORT: '0' });
    const server = await release.startServer(settings, {
      log: createLog('silent'),
      now: () => figures.takenAt,
    });
    let closed: Promise<void> | undefined;
    const close = () => (closed ??= server.close());
    onTestFinished(close);
    return { ...server, close };
  }

  async function expectEverythingArrives(
    server: Awaited<ReturnType<typeof serve>>,
    crew: Record<Holder, Phone>,
  ) {
    const apps = [];
    for (const holder of HOLDERS) {
      crew[holder].app = { createClient };
      connect(crew[holder], server.url);
      apps.push(await open(crew[holder]));
    }
    for (const app of [...apps, ...apps]) await app.sync();

    const { database } = server.services;
    expect(await serverFigures(database)).toEqual(figures.synced);
    const rows = await readRecords(database.read, STORED_FARM.id);
    for (const { records, photos } of apps) {
      expect(records.status).toMatchObject({ waiting: 0, error: null, mustUpdate: null });
      expect(photos.status).toEqual({ waiting: 0, error: null });
      await checkShows(records.farm, rows, records.member!);
    }
    expect(apps.map(({ records }) => records.refused.map(({ command }) => command.name))).toEqual([
      ['bin.delete'],
      [],
    ]);
  }

  async function signIn(serverUrl: string) {
    const { token } = await new Client(serverUrl).post('/auth/sign-in', {
      email: emailOf('office'),
      password: PASSWORD,
    });
    return new Client(`${serverUrl}/farms/${STORED_FARM.id}`, token);
  }

  async function expectPhotos(serverUrl: string, photos: readonly (readonly string[])[]) {
    const owner = await signIn(serverUrl);
    for (const [route, id] of photos) {
      expect((await owner.send('GET', `/${route}/${id}/photo`)).bytes, id).toEqual(Buffer.from(jpegOf(id!)));
    }
  }

  test.each(HOLDERS)("shows the %s's figures with no signal, also after a restart", async (holder) => {
    const phone = storedPhone(format, holder);
    const work = workOn(phone);

    expect(await shownOn(phone)).toEqual(figures[holder]);
    expect(await shownOn(phone)).toEqual(figures[holder]);

    expect(workOn(phone)).toEqual(work);
    const copies = [...phone.values.keys()].flatMap((key) => /\/(copy[^/]*)\//.exec(key)?.[1] ?? []);
    expect(new Set(copies)).toEqual(new Set([`copy-${FORMAT}`]));
  });

  test('loses nothing if the power fails at any point of the upgrade', async () => {
    for (let writes = 0, isThrough = false; !isThrough; writes++) {
      const phone = Object.assign(storedPhone(format, 'driver'), { writesLeft: writes });
      await phone
        .start()
        .then((client) => phone.openFarm(client, STORED_FARM.id))
        .catch((error) => expect(error).toBeInstanceOf(PowerCut));
      isThrough = !phone.isOff;
      expect(await shownOn(phone), `after ${writes} writes`).toEqual(figures.driver);
    }
  });

  test('drops a damaged copy, and keeps its work', async () => {
    const crew = phones();
    const segment = [...crew.driver.values.keys()].find((key) => /\/copy[^/]*\/(?!manifest)/.test(key))!;
    crew.driver.values.set(segment, '{"tickets":');

    expect((await open(crew.driver)).records.status).toMatchObject({ downloading: true, waiting: 8 });

    await expectEverythingArrives(await serve(TODAY, (await withStoredDatabase(format)).env), crew);
  });

  test('has no field in its commands that the upgraders leave unread', () => {
    const texts = Object.values(phones()).flatMap(({ values }) =>
      [...values].filter(([key]) => /\/(outbox|sent)\//.test(key)),
    );
    const entries = texts.flatMap(([, text]) => JSON.parse(text));
    const commands = entries.map(({ command, today }) => upgradeCommand(command, today, stepsFrom(format)));
    expect(commands.length).toBeGreaterThan(200);
    expect(commands.flatMap((command) => splitUnknown(command).unknown)).toEqual([]);
  });

  test('is told to update by an upgraded server, and sends everything once it has', async () => {
    const server = await serve(TODAY, (await withStoredDatabase(format)).env);
    const crew = phones();
    const blank = storedPhone(format, 'driver');
    for (const key of blank.values.keys()) if (key.includes(`/${STORED_FARM.id}/`)) blank.values.delete(key);

    for (const phone of [crew.office, crew.driver, blank]) {
      phone.app = await loadRelease(format);
      connect(phone, server.url);
      const app = await open(phone);
      const stored = phone.dump();
      await app.records.sync();
      expect(app.records.status.error).toMatch(/^Update this app/);
      expect(phone.dump()).toBe(stored);
    }
    expect(await serverFigures(server.services.database)).toEqual(figures.database);

    await expectEverythingArrives(server, crew);
    await expectPhotos(
      server.url,
      PHOTOS.filter(([, id]) => /U\d|check-2/.test(id!)),
    );
  });

  test('once updated, says that its server must be, and sends everything once that is', async () => {
    const { env } = await withStoredDatabase(format);
    const old = await serve(await loadRelease(format), env);
    const crew = phones();
    const version = () =>
      old.services.database.read.selectFrom('farms').select('version').orderBy('id').execute();
    const before = await version();

    for (const holder of HOLDERS) {
      connect(crew[holder], old.url);
      const work = workOn(crew[holder]);
      const app = await open(crew[holder]);
      await app.records.sync();
      expect(app.records.status).toMatchObject({
        mustUpdate: 'server',
        error: expect.stringMatching(/^The server must be updated/),
      });
      expect(workOn(crew[holder])).toEqual(work);
      expect(await shownOn(crew[holder])).toEqual(figures[holder]);
    }
    expect(await version()).toEqual(before);
    await old.close();

    await expectEverythingArrives(await serve(TODAY, env), crew);
  });

  test('brings back what it had sent, when its release’s backup is restored', async () => {
    const storage = await newStorage();
    await restore(storage, storedFormat(format).backup, { now: () => figures.takenAt });
    const server = await serve(TODAY, storage.env);
    const owner = await signIn(server.url);
    // What was written by REST is not recovered, and a restore suspends employees.
    await owner.post('/movements', {
      binId: 'spare',
      type: 'in',
      crop: 'corn',
      bushels: 1,
      date: '2026-11-01',
    });
    for (const { id } of await owner.list('/members?status=suspended'))
      await owner.post(`/members/${id}/confirm`);
    const crew = phones();
    for (const holder of HOLDERS) {
      connect(crew[holder], server.url);
      await (await crew[holder].start()).auth.signIn({ email: emailOf(holder), password: PASSWORD });
    }

    await expectEverythingArrives(server, crew);
    await expectPhotos(server.url, PHOTOS);
  });

  test('keeps none of the farm’s rows once its member is removed', async () => {
    const server = await serve(TODAY, (await withStoredDatabase(format)).env);
    const phone = storedPhone(format, 'driver');
    const { records } = await open(phone);
    await (await signIn(server.url)).delete(`/members/${records.member!.id}`);

    connect(phone, server.url);
    await records.sync();

    expect(records.status).toMatchObject({ access: 'removed', waiting: 8 });
    expect(phone.dump()).not.toMatch(/Riverside|currentBu/);
  });

  test('cannot go back to its old app, which would misread what it holds', async () => {
    const phone = storedPhone(format, 'driver');
    await open(phone);
    phone.app = await loadRelease(format);
    await expect(phone.start()).rejects.toThrow(new NewerStoreError().message);
  });
});
