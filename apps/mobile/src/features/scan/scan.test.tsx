import '@/platform/testing/phone';

import { setTimeout as pause } from 'node:timers/promises';

import { type Command, findTickets } from '@grain/ledger';
import { createFixedReader, ReadError, type TicketReading } from '@grain/reader';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image, Linking } from 'react-native';

import { storedJpeg } from '@/platform/photos';
import { reader } from '@/platform/reader';
import { act, choose, fill, press, renderApp, type RenderedApp, screen, settle } from '@/testing/render-app';

import { permission, TICKET } from './testing/camera';

jest.mock('expo-camera', () => require('./testing/camera'));
jest.mock('expo-image-picker');
jest.mock('@/platform/reader');

const contract = {
  contractNo: 'F-101',
  buyerId: 'riverside',
  crop: 'corn',
  type: 'forward',
  bushels: 5000,
  pricePerBu: 4.5,
};
const seed: Command[] = [
  { name: 'buyer.save', input: { id: 'riverside', isNew: true, changes: { name: 'Riverside Co-op' } } },
  { name: 'bin.save', input: { id: 'bin', isNew: true, changes: { name: 'Bin 1', capacityBu: 10_000 } } },
  {
    name: 'bin.move',
    input: { id: 'harvest', binId: 'bin', type: 'in', crop: 'corn', bushels: 8000, date: '2024-10-01' },
  },
  {
    name: 'contract.save',
    input: {
      id: 'f-101',
      isNew: true,
      changes: { ...contract, startDate: '2024-10-01', endDate: '2024-11-30' },
    },
  },
];

/** The router's test library fakes the clock, and the photo doubles work in real time. */
async function until(isDone: () => unknown): Promise<void> {
  for (let tries = 0; tries < 1000 && !isDone(); tries++) {
    await act(() => pause(20));
    await settle(1);
  }
  expect(isDone()).toBeTruthy();
}

const untilShown = (text: string) => until(() => screen.queryByText(text));

const ticketsOf = (app: RenderedApp) => findTickets(app.records.farm, {});

beforeEach(() => {
  permission.status = 'granted';
  // jest-expo's own stand-in is for an older React Native.
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, success) => success(TICKET.width, TICKET.height));
  jest.mocked(reader.warmUp).mockReset().mockResolvedValue();
  jest.mocked(reader.read).mockReset().mockImplementation(createFixedReader().read);
  jest.mocked(reader.crop).mockImplementation(storedJpeg);
});

test('Scan, shutter and Save move the contract and the bin', async () => {
  const app = await renderApp({ url: '/tickets', seed });
  await press('Scan');
  await press('Take photo');
  await untilShown('Review ticket');
  expect(jest.mocked(reader.read).mock.lastCall?.[1]?.hints).toMatchObject({
    buyers: ['Riverside Co-op'],
    openContractNos: ['F-101'],
  });
  expect(screen.getByLabelText('Gross')).toHaveDisplayValue('61,240');
  expect(screen.getByText('Check the buyer')).toBeVisible();
  await until(() => screen.queryByLabelText('Buyer, as printed'));

  await fill({ Gross: '60,000', Tare: '32,000' });
  await choose('Source bin', /^Bin 1/);
  await press(/500\.00 bu to F-101, out of Bin 1/);
  expect(app.pathname()).toBe('/tickets');
  const [ticket] = await ticketsOf(app);
  expect(ticket).toMatchObject({ status: 'reviewed', ticketNo: '4471', netBushels: 500 });
  expect(await app.photos.load({ kind: 'ticket', id: ticket!.id })).not.toBeNull();
  expect(await app.records.farm.get('contracts', 'f-101')).toMatchObject({ deliveredBu: 500 });
  expect(await app.records.farm.get('bins', 'bin')).toMatchObject({ currentBu: 7500 });
  expect(app.events).toEqual(['ticket_scanned', 'ticket_saved']);
});

test('the Draft is stored before reading, and a late read fills only what nobody typed', async () => {
  let answer: (reading: Promise<TicketReading>) => void;
  jest.mocked(reader.read).mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const app = await renderApp({ url: '/scan', seed });
  await press('Take photo');
  await untilShown('Reading ticket…');
  await until(() => app.events.includes('ticket_scanned'));
  expect(await ticketsOf(app)).toMatchObject([
    { status: 'draft', photoKey: expect.any(String), ticketNo: null },
  ]);

  await press('Don’t wait');
  await fill({ Tare: '33,240' });
  answer!(createFixedReader().read(TICKET));
  // The typed tare does not go with the printed net.
  await untilShown('Check the 4 highlighted fields');
  expect(screen.getByLabelText('Tare')).toHaveDisplayValue('33,240');
  expect(screen.getByLabelText('Net bushels')).toHaveDisplayValue('500.00');

  await press('Save and scan next');
  expect(app.pathname()).toBe('/scan');
  expect(await ticketsOf(app)).toMatchObject([{ status: 'reviewed', contractId: 'f-101' }]);
});

test('the reader times out, and trying again leaves one Draft', async () => {
  jest.mocked(reader.read).mockRejectedValueOnce(new ReadError('timeout'));
  const app = await renderApp({ url: '/scan', seed });
  await press('Take photo');
  await untilShown("Couldn't read ticket — enter manually");
  await press('Read again');
  await untilShown('Check the buyer');
  expect(await ticketsOf(app)).toMatchObject([{ status: 'draft', ticketNo: '4471' }]);
  // Events of one millisecond are sent in no set order.
  expect([...app.events].sort()).toEqual(['extraction_failed', 'ticket_scanned']);
});

test('a refused camera leads to settings or the library, and with reading off the photo is only kept', async () => {
  permission.status = 'denied';
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [TICKET] });
  const app = await renderApp({ url: '/scan', flags: { ai_extraction_enabled: false } });
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Pick from library');
  await untilShown('Review ticket');
  expect(reader.warmUp).not.toHaveBeenCalled();
  expect(reader.read).not.toHaveBeenCalled();
  expect(screen.getByText(/Reading is turned off/)).toBeVisible();
  expect(screen.queryAllByText(/Couldn't read|Not read/)).toEqual([]);
  expect(await ticketsOf(app)).toMatchObject([{ status: 'draft', photoKey: expect.any(String), date: null }]);
});
