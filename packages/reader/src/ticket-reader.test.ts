import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { READ_TIMEOUT_MS, WHOLE_PHOTO, type Pixels } from '.';
import { fixture, realPlatform } from './testing/node-reader';
import { createTicketReader } from './ticket-reader';

const platform = realPlatform();
const reader = createTicketReader(platform);
const CORN = fixture('clear-corn');
const CORN_FIELDS = {
  ticketNo: '9428688',
  date: '2025-12-21',
  buyer: 'Cedar Bluff Grain Terminal',
  crop: 'corn',
  grossLbs: 43180,
  tareLbs: 10620,
  netLbs: 32560,
  moisturePct: 20.9,
  testWeight: 58.1,
  dockagePct: 0.5,
  netBushels: 530.5,
  contractNo: '651219',
};

function imageOf({ data, width, height }: Pixels): sharp.Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function blank(width: number, height: number): sharp.Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

describe('reads', () => {
  test('a clear ticket, with nothing highlighted', async () => {
    const reading = await reader.read(CORN);
    expect(reading).toMatchObject({
      ...CORN_FIELDS,
      scaleBushels: 581.43,
      printedBushels: 530.5,
      warnings: [],
      corners: WHOLE_PHOTO,
    });
    expect(Math.min(...Object.values(reading.confidence))).toBeGreaterThanOrEqual(0.8);
  });

  test('creased thermal paper in shadow', async () => {
    expect(await reader.read(fixture('creased-thermal'))).toMatchObject({
      ticketNo: 'A601194',
      date: '2025-09-07',
      grossLbs: 40400,
      tareLbs: 10760,
      moisturePct: 22.3,
      netBushels: 472.02,
    });
  });

  test("a form filled by hand, with a scale's stamp", async () => {
    expect(await reader.read(fixture('hand-filled'))).toMatchObject({
      ticketNo: '07297010',
      crop: 'wheat',
      grossLbs: 78520,
      tareLbs: 23080,
      testWeight: 57.3,
      dockagePct: null,
      netBushels: 895.54,
    });
  });

  test('the small print too, when asked', async () => {
    const { lines } = await reader.read(fixture('hand-filled'), { allText: true });
    expect(lines?.map(({ text }) => text).join('\n')).toMatch(/THREE ?FORKS[^]*W-2587/);
  });

  test('any page as placed words, which are plain data', async () => {
    const words = await reader.readPage(await sharp(CORN).rotate(180).toBuffer());
    const texts = words.lines.map(({ glyphs }) => glyphs.map(({ char }) => char).join(''));
    expect(texts.join('\n')).toMatch(/Cedar ?Bluff[^]*9428688[^]*530\.50/i);
    expect(JSON.parse(JSON.stringify(words))).toEqual(words);
  });

  test('pixels in any byte order, from the middle of a buffer', async () => {
    const { data, info } = await sharp(CORN).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const padded = new Uint8Array(data.length + 8);
    padded.set(
      data.map((_, at) => data[at ^ 3]!),
      8,
    );
    const pixels: Pixels = {
      data: padded.subarray(8),
      width: info.width,
      height: info.height,
      format: 'ABGR',
    };
    const other = createTicketReader({ ...platform, decodeImage: async () => pixels });
    expect(await other.straighten(null, WHOLE_PHOTO, 0).then((kept) => Buffer.compare(kept.data, data))).toBe(
      0,
    );
  });
});

describe('turns', () => {
  // How a camera's sensor holds an upright scene, for each EXIF orientation. sharp mirrors before it turns.
  test.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 270, true],
    [6, 270, false],
    [7, 90, true],
    [8, 90, false],
  ])('EXIF orientation %i is applied once', async (orientation, degrees, mirrored) => {
    const held = await sharp(CORN).flop(mirrored).toBuffer();
    const photo = await sharp(held).rotate(degrees).withMetadata({ orientation }).toBuffer();
    expect(await reader.read(photo)).toMatchObject({ netLbs: 32560, quarterTurns: 0 });
  });

  test.each([
    [90, 3],
    [180, 2],
    [270, 1],
    [25, 0],
  ])(
    'a photo at %i° with no EXIF is stored upright, and its boxes hold their fields',
    async (degrees, quarterTurns) => {
      const photo = await sharp(CORN).rotate(degrees).toBuffer();
      const reading = await reader.read(photo, { crop: 'find' });
      expect(reading).toMatchObject({ ...CORN_FIELDS, quarterTurns });

      const stored = await reader.straighten(photo, reading.corners, reading.quarterTurns);
      const again = await reader.read(await imageOf(stored).jpeg().toBuffer());
      expect(again).toMatchObject({ ticketNo: '9428688', quarterTurns: 0 });
      expect(again.boxes.ticketNo!.x).toBeCloseTo(reading.boxes.ticketNo!.x, 1.5);
      expect(again.boxes.ticketNo!.y).toBeCloseTo(reading.boxes.ticketNo!.y, 1.5);
    },
  );
});

describe("the paper's corners", () => {
  const photoOf = (ground: string, paper: string) =>
    sharp(
      Buffer.from(`<svg width="1000" height="800"><rect width="1000" height="800" fill="${ground}"/>
      <path d="M150 120L880 80L920 700L100 640Z" fill="${paper}"/><path d="M0 0H500L300 800H0Z" opacity="0.4"/></svg>`),
    )
      .png()
      .toBuffer();

  test.each([
    ['#445', 'white'],
    ['white', '#dc5'],
  ])('are found across a shadow: %s ground, %s paper', async (ground, paper) => {
    const corners = await reader.findCorners(await photoOf(ground, paper));
    const misses = [
      [150, 120],
      [880, 80],
      [920, 700],
      [100, 640],
    ].map(([x, y], at) => Math.hypot(corners[at]!.x * 1000 - x!, corners[at]!.y * 800 - y!));
    expect(Math.max(...misses)).toBeLessThan(25);
  });

  test("are the photo's own when there is no edge", async () => {
    expect(await reader.findCorners(await blank(800, 600).png().toBuffer())).toEqual(WHOLE_PHOTO);
  });

  test('dragged across each other keep the whole photo, at 1600 px', async () => {
    const [a, b, c, d] = WHOLE_PHOTO;
    const stored = await reader.straighten(await blank(4000, 3000).png().toBuffer(), [b, a, c, d], 1);
    expect([stored.width, stored.height]).toEqual([1200, 1600]);
  });
});

describe('bad input', () => {
  test('a grey PNG and a 100-megapixel photo are read', async () => {
    expect(await reader.read(await sharp(CORN).toColourspace('b-w').png().toBuffer())).toMatchObject({
      netLbs: 32560,
    });
    const huge = await sharp(CORN)
      .resize(11_600, 8_700, { fit: 'contain', kernel: 'nearest' })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
    expect(await reader.read(huge)).toMatchObject({ netLbs: 32560 });
  });

  test.each([
    ['blank', () => blank(1600, 1200)],
    ['blurred', () => sharp(CORN).blur(9)],
    ['one pixel', () => blank(1, 1)],
    ['a sliver', () => blank(2000, 40)],
    [
      'noise',
      () =>
        sharp(
          Uint8Array.from({ length: 480_000 }, (_, at) => Math.sin(at * at) * 1e4),
          { raw: { width: 800, height: 600, channels: 1 } },
        ),
    ],
  ])('a photo that is %s is unreadable', async (_, make) => {
    await expect(reader.read(await make().jpeg().toBuffer())).rejects.toMatchObject({ code: 'unreadable' });
  });

  test.each([
    ['truncated', readFileSync(CORN).subarray(0, 20_000)],
    ['empty', new Uint8Array()],
    ['a HEIC that Node cannot decode', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['missing', 'no-such-photo.jpg'],
  ])('a file that is %s is refused', async (_, photo) => {
    await expect(reader.read(photo)).rejects.toMatchObject({ code: 'bad_photo' });
  });
});

describe('gives up', () => {
  afterEach(() => vi.useRealTimers());

  test('after 30 seconds', async () => {
    vi.useFakeTimers();
    const stuck = createTicketReader({ ...platform, runtime: () => new Promise(() => {}) });
    const outcome = stuck.read(CORN).catch((error: unknown) => error);
    await vi.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  test('when cancelled', async () => {
    const cancel = new AbortController();
    const reading = reader.read(CORN, { signal: cancel.signal });
    cancel.abort();
    await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('when a model will not load, and tries again next time', async () => {
    const loadModel = vi.fn(platform.loadModel).mockRejectedValueOnce(new Error('no signal'));
    const flaky = createTicketReader({ ...platform, loadModel });
    await expect(flaky.read(CORN)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await flaky.read(CORN)).toMatchObject({ netLbs: 32560 });
  });
});
