import { FORMAT } from '@grain/ledger';
import { seasonCommands } from '@grain/ledger/testing';
import { expect } from '@playwright/test';

import type { Client } from '../../apps/server/src/testing/client';

/** Puts the worked season on the server, up to and including a step, as a device would send it. */
export async function seedSeason(owner: Client, throughStep?: number): Promise<void> {
  const commands = seasonCommands(throughStep).map((command) => ({
    ...command,
    id: crypto.randomUUID(),
    format: FORMAT,
  }));
  const { receipts } = await owner.post('/push', { commands });
  expect(receipts).toMatchObject(commands.map(({ id }) => ({ id, refusal: null })));
}
