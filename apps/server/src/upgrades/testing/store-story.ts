import assert from 'node:assert/strict';
import type { Command, UncheckedCommand } from '@grain/ledger';
import { SqlFarm } from '../../db/sql-farm';
import { jpegOf } from '../../sync/testing/jpeg';
import { Phone } from '../../sync/testing/phone';
import { PASSWORD } from '../../testing/client';
import type { TestServer } from '../../testing/test-server';
import { figuresOf } from './figures';
import { emailOf, HOLDERS, STORED_FARM, type Holder, type StoredDevice } from './stored-formats';
import { STORY } from './story';

async function appOf(server: TestServer, holder: Holder) {
  const phone = new Phone(STORED_FARM.url, (url, init) =>
    fetch(url.replace(STORED_FARM.url, server.url), init),
  );
  const client = await phone.start();
  await client.auth.signIn({ email: emailOf(holder), password: PASSWORD });
  await client.fetchFarms();
  const farm = await phone.openFarm(client, STORED_FARM.id);
  await farm.sync();

  /** Says yes to every question, and takes a photo where the command says that there is one. */
  async function submit(commands: UncheckedCommand[]) {
    for (const command of commands as Command[]) {
      const asked = await farm.records.preview(command);
      const confirm = asked.ok ? undefined : asked.refusal.warnings?.map(({ code }) => code);
      const outcome = await farm.records.submit({ ...command, confirm });
      assert(outcome.ok, JSON.stringify({ command, outcome }));
      if (!JSON.stringify(command).includes('hasPhoto')) continue;
      const { id } = command.input;
      await farm.photos.save(
        { kind: command.name === 'ticket.save' ? 'ticket' : 'settlement', id },
        jpegOf(id),
      );
    }
  }
  const stored = (): StoredDevice => ({
    values: [...phone.values],
    secrets: [...phone.secrets],
    files: [...phone.files].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
  });
  return { ...farm, phone, submit, stored };
}

/** Plays the story on two devices, and calls back at the two moments when the server's data is to be kept. */
export async function playStory(
  server: TestServer,
  keep: Record<'backup' | 'database', () => Promise<void>>,
) {
  const [founder, hand] = await Promise.all(HOLDERS.map((holder) => server.signUp(emailOf(holder))));
  await founder!.post('/farms', { id: STORED_FARM.id, name: 'Prairie View' });
  const owner = founder!.under(`/farms/${STORED_FARM.id}`);
  await hand!.post('/farms/join', { code: (await owner.post('/invites')).code });
  const serverFigures = () =>
    figuresOf(new SqlFarm(server.services.database.read, STORED_FARM.id), {
      role: 'owner',
      canFinance: true,
    });

  const office = await appOf(server, 'office');
  await office.submit(STORY.beforeTheBackup);
  await office.sync();
  const backup = await serverFigures();
  await keep.backup();

  const driver = await appOf(server, 'driver');
  const apps = { office, driver };
  await office.submit([STORY.refused]);
  await owner.post('/movements', {
    binId: 'spare',
    type: 'in',
    crop: 'corn',
    bushels: 1,
    date: '2026-11-01',
  });
  for (const holder of HOLDERS) await apps[holder].submit(STORY.afterTheBackup[holder]);
  for (const app of [office, driver, office]) await app.sync();
  const database = await serverFigures();
  await keep.database();

  const unchanged = { id: hand!.userId, changes: { canFinance: false } };
  await office.submit([{ name: 'member.update', input: unchanged }]);
  for (const holder of HOLDERS) await apps[holder].submit(STORY.unsent[holder]);
  const devices = { office: office.stored(), driver: driver.stored() };
  const shown = async ({ records }: typeof office) => figuresOf(records.farm, records.member!);
  const offline = { office: await shown(office), driver: await shown(driver) };

  for (const app of [office, driver]) await app.sync();
  assert.deepEqual([office.records.refused.length, driver.records.refused.length], [1, 0]);
  for (const { phone } of [office, driver]) phone.kill();
  return {
    devices,
    figures: { takenAt: Date.now(), backup, database, ...offline, synced: await serverFigures() },
  };
}
