import { formatNumber } from '@grain/ledger';
import type { TicketFields } from '@grain/reader';
import sampleTicket from '@grain/reader/fixtures/clear-corn.jpg';
import { Asset } from 'expo-asset';

import { openPhoto } from '@/platform/photos';
import { reader } from '@/platform/reader';

/** What the bundled ticket prints. */
const PRINTED: [label: string, field: keyof TicketFields, value: string | number][] = [
  ['Ticket number', 'ticketNo', '9428688'],
  ['Date', 'date', '2025-12-21'],
  ['Crop', 'crop', 'corn'],
  ['Gross', 'grossLbs', 43_180],
  ['Tare', 'tareLbs', 10_620],
  ['Moisture', 'moisturePct', 20.9],
  ['Test weight', 'testWeight', 58.1],
  ['Net bushels', 'netBushels', 530.5],
];

export interface ReaderTest {
  startMs: number;
  readMs: number;
  fields: { label: string; read: string; isRight: boolean }[];
  /** The cropped photo, as it would be stored: wrong colours or a wrong turn show here. */
  jpeg: Uint8Array;
}

/** Takes the bundled ticket through every step that a real photo takes. It stores nothing. */
export async function testReader(): Promise<ReaderTest> {
  // On Android a bundled image counts as downloaded while it is only a resource's name. By address, it becomes a file.
  const { localUri, uri } = await Asset.fromURI(Asset.fromModule(sampleTicket).uri).downloadAsync();
  const began = performance.now();
  await reader.warmUp();
  const warm = performance.now();
  const photo = await openPhoto({ uri: localUri ?? uri });
  const reading = await reader.read(photo, { crop: 'find' });
  const jpeg = await reader.crop(photo, reading.corners, reading.quarterTurns);
  const fields = PRINTED.map(([label, field, printed]) => {
    const value = reading[field];
    return {
      label,
      read: typeof value === 'number' ? formatNumber(value) : (value ?? 'Not read'),
      isRight: value === printed,
    };
  });
  return { startMs: warm - began, readMs: performance.now() - warm, fields, jpeg };
}
