import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { Client } from '../../apps/server/src/testing/client';
import { button, title } from './actions';

const FIXTURES = path.join(import.meta.dirname, '../../packages/reader/fixtures');

/** Ticket 9428688 of 2025-12-21: 43,180 less 10,620 lbs of corn, 530.50 bu after shrink, on contract 651219. */
export const CLEAR_CORN = path.join(FIXTURES, 'clear-corn.jpg');
export const BUYER = 'Cedar Bluff Grain Terminal';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function photoFile(name: string, buffer: Buffer): PhotoFile {
  return { name, mimeType: `image/${path.extname(name).slice(1).replace('jpg', 'jpeg')}`, buffer };
}

/** A PNG of plain print on a transparent ground. */
export async function printed(lines: string[]): Promise<PhotoFile> {
  const texts = lines.map((line, at) => `<text x="70" y="${110 + 70 * at}">${line}</text>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1000" font-family="sans-serif" font-size="38">${texts}</svg>`;
  return photoFile('ticket.png', await sharp(Buffer.from(svg)).png().toBuffer());
}

/** From the camera screen, whether or not the camera started. */
export async function pickFromLibrary(page: Page, files: string[] | PhotoFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Pick from library' }).click();
  await (await chooser).setFiles(files);
}

export async function scanFromLibrary(page: Page, file: string | PhotoFile): Promise<void> {
  await page.goto('/scan');
  await pickFromLibrary(page, [file] as string[] | PhotoFile[]);
  await expectReview(page);
}

export async function expectReview(page: Page): Promise<void> {
  await expect(title(page, 'Review ticket')).toBeVisible({ timeout: 40_000 });
}

/** The main Save, whose name goes on to say what it will do. */
export function saveButton(page: Page): Locator {
  return button(page, /^Save(?! and| anyway)/);
}

/** A field with its label, marker, strip and message. */
export function frameOf(page: Page, label: string): Locator {
  return page.getByTestId(`field-${label}`).filter({ visible: true });
}

export function ticketRows(page: Page): Locator {
  return page.getByTestId('ticket-row').filter({ visible: true });
}

export async function addContract(owner: Client, buyerId: string, terms: object = {}): Promise<string> {
  const { id } = await owner.post('/contracts', {
    contractNo: 'F-101',
    buyerId,
    crop: 'corn',
    type: 'forward',
    bushels: 5000,
    pricePerBu: 4.68,
    startDate: '2020-01-01',
    endDate: '2040-12-31',
    ...terms,
  });
  return id;
}

/** A buyer, an open 5,000 bu corn contract with it, and Bin 1 holding 8,000 bu. */
export async function stockFarm(owner: Client): Promise<Record<'buyerId' | 'contractId' | 'binId', string>> {
  const { id: buyerId } = await owner.post('/buyers', { name: BUYER });
  const { id: binId } = await owner.post('/bins', { name: 'Bin 1', capacityBu: 10_000 });
  await owner.post('/movements', { binId, type: 'in', crop: 'corn', bushels: 8000, date: '2025-10-01' });
  return { buyerId, binId, contractId: await addContract(owner, buyerId) };
}

/** A reviewed load of 500 bu of corn. */
export async function addTicket(owner: Client, fields: object): Promise<string> {
  const load = { ticketNo: '1001', date: '2026-10-12', crop: 'corn', grossLbs: 60_000, tareLbs: 32_000 };
  return (await owner.post('/tickets', { status: 'reviewed', ...load, ...fields })).id;
}

/** The server's one ticket, once it is as described. */
export async function expectOnlyTicket(owner: Client, fields: Record<string, unknown>): Promise<string> {
  await expect.poll(() => owner.list('/tickets')).toMatchObject([fields]);
  return (await owner.list('/tickets'))[0].id;
}

export async function storedPhoto(owner: Client, ticketId: string): Promise<Buffer | undefined> {
  const { status, bytes } = await owner.send('GET', `/tickets/${ticketId}/photo`);
  return status === 200 ? bytes : undefined;
}
