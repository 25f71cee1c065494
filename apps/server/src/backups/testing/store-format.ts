// npm run store-format: writes the fixtures of a new format. Those of a released one are never written again.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { FORMAT } from '@grain/ledger';
import { sqlitePath } from '../../db/open-database';
import { readSettings } from '../../settings';
import { Phone } from '../../sync/testing/phone';
import { PASSWORD } from '../../testing/client';
import { AS_JPEG, JPEG, plantFarm, ROLES, type Crew } from '../../testing/planted-farm';
import { createTestStorage } from '../../testing/test-database';
import { startTestServer } from '../../testing/test-server';
import { backUp } from '../back-up';
import { STORED_OWNER, storedFormat } from './stored-formats';

const stored = storedFormat(FORMAT);
if (existsSync(stored.folder)) {
  console.error(`${stored.folder} exists. If that format was never released, delete the folder first.`);
  process.exit(1);
}

const { env, remove } = await createTestStorage({ sqlite: true });
const server = await startTestServer(env);
const people = await Promise.all(
  ROLES.map(async (role) => [role, await server.signUp(`${role}@example.com`)]),
);
const { farmId, crew } = await plantFarm(server, Object.fromEntries(people) as Crew);
const owner = crew.owner.under(`/farms/${farmId}`);
await owner.ok('PUT', '/tickets/spot/photo', Buffer.concat([JPEG, Buffer.from('replaced')]), AS_JPEG);
await owner.ok('PUT', '/tickets/spot/photo', JPEG, AS_JPEG);
await owner.delete('/bins/unused');

// An edit from a device leaves a receipt.
const phone = new Phone(server.url);
const client = await phone.start();
await client.auth.signIn({ email: STORED_OWNER, password: PASSWORD });
const farm = await phone.openFarm(client, farmId);
await farm.sync();
await farm.records.submit({
  name: 'ticket.save',
  input: { id: 'stored', isNew: false, changes: { note: 'Señor “Wet”' } },
});
await farm.sync();
phone.kill();
await server.close();

mkdirSync(stored.folder, { recursive: true });
writeFileSync(stored.database, gzipSync(readFileSync(sqlitePath(env.DATA_DIR))));
await backUp(readSettings(env), stored.backup, Date.now());
await remove();
console.log(`Wrote ${stored.folder}`);
