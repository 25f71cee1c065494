import { expect, onTestFinished, test } from 'vitest';
import { sharedServer } from '../testing/shared-server';
import { startTestServer } from '../testing/test-server';

const server = await sharedServer();
const person = await server.signUp();
const at = '2026-10-12T14:00:00.000Z';

test('the reader is on unless the setting turns it off', async () => {
  const off = await startTestServer({ AI_EXTRACTION_ENABLED: 'false' });
  onTestFinished(() => off.close());
  expect((await server.stranger.get('/flags')).ai_extraction_enabled).toBe(true);
  expect((await off.stranger.get('/flags')).ai_extraction_enabled).toBe(false);
});

test('events and crashes reach the log', async () => {
  const events = [
    { name: 'ticket_saved', at },
    { name: 'crash', at, kind: 'TypeError', frames: ['entry.js:1:200'] },
  ];
  await person.post('/events', { events });
  expect(server.logged.flatMap((line) => JSON.parse(line).event ?? [])).toEqual(events);
});

test.each([
  { name: 'payment_recorded', at, amount: 4459.38 },
  { name: 'paid 4459.38', at },
  { name: 'crash', at, kind: 'Error', frames: [], message: 'paid 4459.38' },
  { name: 'crash', at, kind: 'Error', frames: ['paid 4459.38'] },
])('an event that carries anything else is refused: %j', async (event) => {
  expect((await person.send('POST', '/events', { events: [event] })).status).toBe(400);
  expect(server.logged.join()).not.toContain('4459.38');
});
