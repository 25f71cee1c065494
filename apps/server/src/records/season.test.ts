import { MemoryFarm, type Command } from '@grain/ledger';
import {
  season,
  SEASON_BRANCHES,
  SEASON_SETUP,
  SEASON_STEPS,
  seasonCommands,
  seasonStateOf,
  type SeasonStep,
  YEAR_STEPS,
} from '@grain/ledger/testing';
import { expect, test } from 'vitest';
import type { Client } from '../testing/client';
import { sharedServer } from '../testing/shared-server';
import { ACTIONS } from './actions';

const server = await sharedServer();

function send(owner: Client, { name, input: { isNew, changes, ...fields }, confirm }: Command) {
  const { method, path } = ACTIONS.find(
    (action) => action.command === name && (isNew !== false || action.method === 'PATCH'),
  )!;
  return owner.send(method, `/${path.replace(':id', fields.id)}`, { ...fields, ...changes, confirm });
}

async function farmAfter(commands: Command[]) {
  const { owner } = await server.createFarm();
  for (const command of commands) expect((await send(owner, command)).body.error).toBeUndefined();
  return owner;
}

async function take(owner: Client, { command, warnings, blocked, state, note }: SeasonStep) {
  const {
    status,
    body: { error },
  } = await send(owner, command);
  const codes = error ? (error.warnings ?? [error]).map(({ code }) => code) : [];
  expect([status === 409, codes], note).toEqual(
    blocked ? [true, [blocked]] : [warnings.length > 0, warnings],
  );
  if (warnings.length > 0)
    expect((await send(owner, { ...command, confirm: warnings })).body.error).toBeUndefined();

  const listed = new MemoryFarm();
  for (const table of ['bins', 'contracts', 'sales', 'tickets'] as const)
    listed.load(table, await owner.list(`/${table}`));
  expect(await seasonStateOf(listed), note).toEqual(state);
  const { money, openRemainingBu } = await owner.get('/home');
  const figures = Object.entries({ ...money, openRemainingBu }).map(([name, figure]) => [
    name,
    figure.toFixed(2),
  ]);
  expect(state.home, note).toMatchObject(Object.fromEntries(figures));
}

test('every step of the season gives its figures through REST, and the short check names its tickets', async () => {
  const owner = await farmAfter(SEASON_SETUP);
  for (const step of SEASON_STEPS) await take(owner, step);
  const unpaid = (await owner.list('/unpaid?buyerId=ETH')).map(({ ticket, unpaidBu, unpaidDollars }) => [
    ticket.id,
    { unpaidBu: unpaidBu.toFixed(2), value: unpaidDollars.toFixed(2) },
  ]);
  expect(Object.fromEntries(unpaid)).toEqual(season.shortPaid);
});

test.each(SEASON_BRANCHES)('$note', async (branch) => {
  await take(await farmAfter(seasonCommands()), branch);
});

test('every step of a shared farm’s year gives its position through REST', async () => {
  const owner = await farmAfter([]);
  for (const { commands, position, note } of YEAR_STEPS) {
    for (const command of commands) expect((await send(owner, command)).body.error, note).toBeUndefined();
    expect((await owner.list('/position'))[0], note).toMatchObject({
      crop: 'corn',
      cropYear: 2026,
      ...position,
    });
  }
  expect(await owner.list('/owners')).toMatchObject([{ id: 'own', isOurs: true }, { name: 'Creek Trust' }]);
  expect((await owner.list('/balances')).map(({ ownerId, bushels }) => [ownerId, bushels])).toEqual([
    ['own', 34_667.2],
    ['trust', 8344.48],
  ]);
  expect((await owner.list('/position?ownerId=trust'))[0]).toMatchObject({ onHandBu: 8344.48, soldBu: 9500 });
});
