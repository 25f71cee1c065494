import { HIGHLIGHT_BELOW } from '@grain/ledger';
import { expect, test } from 'vitest';
import { fixture, realPlatform } from './testing/node-reader';
import { createTicketReader } from './ticket-reader';

const reader = createTicketReader(realPlatform());

test('a stamped serial number, and faint rows of dot matrix that run into each other', async () => {
  expect(await reader.read(fixture('close-dot-matrix'))).toMatchObject({
    ticketNo: '52917',
    date: '2026-10-12',
    grossLbs: 81240,
    tareLbs: 27660,
    netLbs: 53580,
  });
});

test('a ticked crop, empty boxes and figures by hand', async () => {
  const reading = await reader.read(fixture('ticked-crop'));
  expect(reading).toMatchObject({
    crop: 'soybeans',
    moisturePct: 11.5,
    testWeight: 55.9,
    contractNo: '441237',
  });
  expect(reading).toMatchObject({ foreignMaterialPct: null, netLbs: 49480 });
  expect(reading.confidence.crop).toBeGreaterThanOrEqual(HIGHLIGHT_BELOW);
});

test('part of a ticket is given, and the rest is not made up', async () => {
  expect(await reader.read(fixture('gross-only'))).toMatchObject({
    ticketNo: '4471902',
    date: '2026-10-12',
    grossLbs: 78480,
    tareLbs: null,
    netLbs: null,
  });
});

test('axles that add up to the gross are not its tare and net', async () => {
  expect(await reader.read(fixture('axles'))).toMatchObject({ grossLbs: 44380, tareLbs: null, netLbs: null });
});

test('tons are neither bushels nor moisture', async () => {
  expect(await reader.read(fixture('tons'))).toMatchObject({
    netLbs: 53580,
    moisturePct: null,
    netBushels: null,
  });
});

test('a Canadian receipt is dated year first, and paid on its tonnes after dockage', async () => {
  expect(await reader.read(fixture('canadian-receipt'))).toMatchObject({
    date: '2026-10-12',
    dockagePct: 1.5,
    netBushels: 988.04,
    warnings: [{ code: 'metric', unit: 't' }],
  });
});

test('a contract is no ticket', async () => {
  await expect(reader.read(fixture('contract'))).rejects.toMatchObject({ code: 'unreadable' });
});

test('blurred bushels are read or highlighted, and never passed over for the scale bushels', async () => {
  const { netBushels, confidence } = await reader.read(fixture('blurred-bushels'));
  expect(netBushels === 737.97 || confidence.netBushels! < HIGHLIGHT_BELOW).toBe(true);
});
