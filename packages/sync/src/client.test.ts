import { afterEach, describe, expect, it, vi } from 'vitest';
import { createClient } from './client';
import { Unreachable } from './http/errors';
import { grant, refusal, SERVER, testDevice, USER } from './testing/test-device';

const CREDENTIALS = { email: USER.email, password: 'secret enough' };

async function signedIn() {
  const rig = testDevice();
  const client = await createClient(rig.device, `${SERVER}/`);
  rig.answer(grant());
  await client.auth.signIn(CREDENTIALS);
  rig.requests.length = 0;
  return { ...rig, client, paths: () => rig.requests.map(({ path }) => path) };
}

afterEach(() => void vi.useRealTimers());

describe('a session', () => {
  it('is kept in secure storage alone, for its own server, and needs no signal to resume', async () => {
    const { device, values } = await signedIn();
    expect((await createClient(device, SERVER)).auth.session).toEqual({ user: USER });
    expect((await createClient(device, 'https://other.example.com')).auth.session).toBeNull();
    expect([...values.values()].join()).not.toContain('token-1');
  });

  it("gives the server's reason for a wrong password, and its own when sign-in cannot be reached", async () => {
    const { client, answer } = await signedIn();
    answer(refusal(401, 'wrong_password', 'Wrong e-mail or password.'));
    await expect(client.auth.signIn(CREDENTIALS)).rejects.toThrow('Wrong e-mail or password.');
    await expect(client.auth.signIn(CREDENTIALS)).rejects.toThrow("Can't reach sign-in, try again");
    expect(client.auth.session).toEqual({ user: USER });
  });

  it.each([401, 403])('is refreshed once on a %i, and then the error shows', async (status) => {
    const { client, answer, paths } = await signedIn();
    answer(refusal(status, 'no'), grant(), refusal(status, 'no', "You don't have permission"));
    await expect(client.api.farms()).rejects.toThrow("You don't have permission");
    expect(paths()).toEqual(['/farms', '/auth/refresh', '/farms']);
    expect(client.auth.session).not.toBeNull();
  });

  it('ends when the API refuses the refresh', async () => {
    const { client, answer, device } = await signedIn();
    const onChange = vi.fn();
    client.auth.onSessionChange(onChange);
    answer(refusal(401, 'signed_out'), refusal(401, 'signed_out'));
    await expect(client.api.farms()).rejects.toMatchObject({ status: 401 });
    expect(onChange.mock.calls).toEqual([[null, true]]);
    expect((await createClient(device, SERVER)).auth.session).toBeNull();
  });

  it.each([
    ["a portal's 401", () => new Response('<html>Sign in to Wi-Fi</html>', { status: 401 })],
    ["a portal's 200", () => new Response('<html>Welcome</html>')],
    ["a proxy's JSON", () => Response.json({ message: 'Unauthorized' }, { status: 401 })],
    ['a 503', () => refusal(503, 'unavailable')],
  ])('outlives %s', async (_, odd) => {
    const { client, answer } = await signedIn();
    answer(odd(), refusal(401, 'signed_out'), odd());
    await expect(client.api.farms()).rejects.toThrow();
    await expect(client.api.farms()).rejects.toThrow();
    expect(client.auth.session).not.toBeNull();
  });

  it('outlives a time-out', async () => {
    const { client, device } = await signedIn();
    vi.useFakeTimers();
    device.fetch = (_, { signal }) => new Promise((_, reject) => signal?.addEventListener('abort', reject));
    const failure = client.api.farms().catch((error) => error);
    await vi.advanceTimersByTimeAsync(20_000);
    expect(await failure).toBeInstanceOf(Unreachable);
    expect(client.auth.session).not.toBeNull();
  });
});

describe('flags', () => {
  it('default to on, and keep the last value heard when there is no signal', async () => {
    const { client, answer, device } = await signedIn();
    await client.flags.refresh();
    expect(client.flags.values.ai_extraction_enabled).toBe(true);

    answer(Response.json({ ai_extraction_enabled: false, mail_enabled: true, sign_up_open: true }));
    await client.flags.refresh();
    const restarted = await createClient(device, SERVER);
    await restarted.flags.refresh();

    expect(restarted.flags.values.ai_extraction_enabled).toBe(false);
  });
});

describe('events and crashes', () => {
  it('wait for a signal, and carry no text of an error', async () => {
    const { client, answer, requests, values } = await signedIn();
    await client.telemetry.track('ticket_saved');
    await client.telemetry.reportCrash(new RangeError('Ticket 4471 at 4.52:1:2 for Riverside'));
    await client.telemetry.flush();

    answer(Response.json({ ok: true }));
    await client.telemetry.flush();

    expect(requests.at(-1)?.body).toMatchObject({
      events: [{ name: 'ticket_saved' }, { name: 'crash', kind: 'RangeError' }],
    });
    expect(JSON.stringify(requests)).toContain('client.test.ts:');
    expect(JSON.stringify(requests)).not.toMatch(/Ticket 4471|4\.52|Riverside/);
    expect([...values.keys()]).toEqual(['format']);
  });
});
