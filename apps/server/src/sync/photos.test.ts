import { describe, expect, it, vi } from 'vitest';
import { sharedServer } from '../testing/shared-server';
import { appOf, newTicket, stock } from './testing/crew';
import { jpegOf } from './testing/jpeg';

const server = await sharedServer();
const DAY = 86_400_000;

async function setUp() {
  const farm = await server.createFarm();
  const links = await stock(farm.owner);
  const app = await appOf(server.url, farm.farmId, farm.owner);
  const command = newTicket(links);
  const photo = { kind: 'ticket', id: command.input.id } as const;
  const stored = async () => (await farm.owner.send('GET', `/tickets/${photo.id}/photo`)).text;
  return { ...farm, links, app, command, photo, stored };
}

describe("a device's photos", () => {
  it('upload only once the server has their ticket', async () => {
    const { app, command, photo, stored } = await setUp();
    const network = (app.phone.network = vi.fn(fetch));
    await app.photos.save(photo, jpegOf('first'));
    await app.sync();
    expect(network.mock.calls.map(([, init]) => init?.method)).toEqual(['GET']);
    expect(await app.photos.load(photo)).toEqual(jpegOf('first'));
    expect(app.photos.isPending(photo)).toBe(true);

    await app.do(command);
    await app.sync();

    expect(await stored()).toContain('first');
    expect(app.photos.isPending(photo)).toBe(false);
  });

  it('keep a new crop that is saved while the old one is uploading', async () => {
    const { app, command, photo, stored } = await setUp();
    await app.do(command);
    await app.photos.save(photo, jpegOf('first'));
    app.phone.network = async (url, init) => {
      if (init.method === 'PUT') await app.photos.save(photo, jpegOf('second'));
      return fetch(url, init);
    };
    await app.sync();
    expect(app.photos.isPending(photo)).toBe(true);

    app.phone.network = fetch;
    await app.sync();

    expect(await stored()).toContain('second');
    expect(app.phone.files.size).toBe(1);
  });

  it("are not taken as uploaded on a captive portal's word", async () => {
    const { app, command, photo } = await setUp();
    await app.do(command);
    await app.photos.save(photo, jpegOf('first'));
    app.phone.network = async (url, init) =>
      init.method === 'PUT' ? new Response('<html>') : fetch(url, init);
    await app.sync();
    expect(app.photos.status).toEqual({ waiting: 1, error: null });
  });

  it('show why one is refused, and go on with the rest', async () => {
    const { app, command, photo, links, stored } = await setUp();
    await app.photos.save({ kind: 'ticket', id: await app.do(newTicket(links)) }, Uint8Array.of(1, 2, 3));
    await app.do(command);
    await app.photos.save(photo, jpegOf('good'));

    await app.sync();

    expect(await stored()).toContain('good');
    expect(app.photos.status).toEqual({ waiting: 1, error: expect.stringContaining('JPEG') });
  });

  it("are cached for viewing with no signal, and follow someone else's new crop", async () => {
    const { app, command, photo, farmId, hire } = await setUp();
    await app.do(command);
    await app.photos.save(photo, jpegOf('first'));
    await app.sync();
    const other = await appOf(server.url, farmId, await hire());
    await other.photos.load(photo);
    other.phone.online = false;
    expect(await other.photos.load(photo)).toEqual(jpegOf('first'));

    await app.photos.save(photo, jpegOf('second'));
    await app.sync();
    Object.assign(other.phone, { online: true, clockOffMs: DAY });
    const replaced = new Promise((resolve) => other.photos.subscribe(resolve));
    await other.photos.load(photo);

    expect(await replaced).toEqual(photo);
    expect(await other.photos.load(photo)).toEqual(jpegOf('second'));
  });

  it('are kept with their commands until both clocks say 30 days, and then let go', async () => {
    const { app, command, photo } = await setUp();
    await app.do(command);
    await app.photos.save(photo, jpegOf('first'));
    await app.sync();
    const kept = () => [app.phone.files.size, app.phone.dump(/\/sent\//).includes(photo.id)];

    app.phone.clockOffMs = 1000 * DAY;
    server.advance(29 * DAY);
    await app.sync();
    expect(kept()).toEqual([1, true]);

    // The server's clock is wrong for a moment.
    server.advance(31 * DAY);
    await app.sync();
    server.advance(-31 * DAY);
    await app.sync();
    expect(kept()).toEqual([1, true]);

    app.phone.clockOffMs += 2 * DAY;
    server.advance(2 * DAY);
    await app.sync();
    expect(kept()).toEqual([0, false]);
  });
});
