import { millisecondsInWeek } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { Client } from '../testing/client';
import { sharedServer } from '../testing/shared-server';

const server = await sharedServer();
const join = (person: Client, code: string) =>
  new Client(server.url, person.token).send('POST', '/farms/join', { code });

describe('farms', () => {
  test('an account lists its own, with its place in each', async () => {
    const person = await server.signUp();
    const own = await person.post('/farms', { name: ' North Field ' });
    expect(own).toMatchObject({
      name: 'North Field',
      ownerId: person.userId,
      role: 'owner',
      canFinance: true,
    });
    const { owner } = await server.createFarm('Next Door');
    await server.createFarm('Elsewhere');
    await join(person, (await owner.post('/invites')).code);
    await owner.patch('', { name: 'Next Door Farms' });
    expect(await person.list('/farms')).toMatchObject([
      own,
      { name: 'Next Door Farms', role: 'employee', canFinance: false },
    ]);
    await owner.delete(`/members/${person.userId}`);
    expect(await person.list('/farms')).toEqual([own]);
  });

  test("repeating a create leaves one farm, and naming another's id takes nothing", async () => {
    const [person, other] = [await server.signUp(), await server.signUp()];
    const body = { id: 'error', name: 'North Field' };
    const [first, second] = await Promise.all([person.post('/farms', body), person.post('/farms', body)]);
    expect([second, await person.list('/farms')]).toEqual([first, [first]]);
    expect((await other.send('POST', '/farms', body)).status).toBe(409);
    expect((await other.send('POST', '/farms', { ...body, id: 'ERROR' })).status).toBe(400);
    expect(await other.list('/farms')).toEqual([]);
  });
});

describe('an invite', () => {
  test('lets in one person, however it is typed, and stays out of the log', async () => {
    const { owner } = await server.createFarm();
    const { code } = await owner.post('/invites');
    expect(code).toMatch(/^[^01OIL]{8}$/);
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    const people = [await server.signUp(), await server.signUp(), await server.signUp()];
    const statuses = (await Promise.all(people.map((person) => join(person, typed)))).map(
      ({ status }) => status,
    );
    expect(statuses.toSorted()).toEqual([200, 404, 404]);
    expect((await join(people[statuses.indexOf(200)], code)).status).toBe(200);
    expect(await owner.list('/members')).toHaveLength(2);
    expect(await owner.list('/invites')).toEqual([]);
    await owner.delete(`/invites/${code}`);
    expect(server.logged.join().toUpperCase()).not.toContain(code);
  });

  test('is not spent by someone who is a member already, nor changes their role', async () => {
    const { owner } = await server.createFarm();
    const invite = await owner.post('/invites');
    expect((await join(owner, invite.code)).body.role).toBe('owner');
    expect(await owner.list('/invites')).toEqual([invite]);
  });

  test('ends when it is revoked, or after 7 days', async () => {
    const { owner } = await server.createFarm();
    const [revoked, used, old] = [
      await owner.post('/invites'),
      await owner.post('/invites'),
      await owner.post('/invites'),
    ];
    await owner.delete(`/invites/${revoked.code}`);
    expect((await join(await server.signUp(), revoked.code)).body.error.code).toBe('bad_invite');
    server.advance(millisecondsInWeek - 60_000);
    expect((await join(await server.signUp(), used.code)).status).toBe(200);
    server.advance(60_000);
    expect((await join(await server.signUp(), old.code)).status).toBe(404);
  });

  test('never lets a removed Owner back in, unless it is new; and then as a plain employee', async () => {
    const { owner, hire } = await server.createFarm();
    const partner = await hire({ role: 'owner' });
    const [{ code: spent }] = await server.services.database.read
      .selectFrom('invites')
      .select('code')
      .where('usedBy', '=', partner.userId)
      .execute();
    const { code: pocketed } = await partner.post('/invites');
    await owner.delete(`/members/${partner.userId}`);

    for (const code of [spent, pocketed]) expect((await join(partner, code)).status).toBe(404);
    expect((await partner.send('GET', '/tickets')).body.error.code).toBe('not_member');
    const { body } = await join(partner, (await owner.post('/invites')).code);
    expect(body).toMatchObject({ role: 'employee', canFinance: false, status: 'active' });
  });

  test('cannot be found by guessing', async () => {
    const { code } = await (await server.createFarm()).owner.post('/invites');
    const guesser = await server.signUp();
    for (let n = 0; n < 10; n++) expect((await join(guesser, `AAAAAAA${n}`)).status).toBe(404);
    expect((await join(guesser, code)).status).toBe(429);
  });
});

test('a farm never loses its last Owner, even when two remove each other at once', async () => {
  const { owner, hire } = await server.createFarm();
  expect((await owner.send('PATCH', `/members/${owner.userId}`, { role: 'employee' })).status).toBe(409);
  const partner = await hire({ role: 'owner' });
  const answers = await Promise.all([
    owner.send('DELETE', `/members/${partner.userId}`),
    partner.send('DELETE', `/members/${owner.userId}`),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
});
