import { seasonCommands } from '@grain/ledger/testing';
import { printAsync, printToFileAsync } from 'expo-print';

import { saveFile } from '@/platform/save-file';
import { fill, press, renderApp, screen } from '@/testing/render-app';

const mockPdf = new Uint8Array([37, 80, 68, 70]);

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('@/platform/save-file', () => ({ saveFile: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn(() => ({ bytes: async () => mockPdf, delete() {} })),
}));

test("on a phone the banker's page goes to the share sheet as a PDF, or to the printer", async () => {
  await renderApp({ url: '/reports/position', seed: seasonCommands(22) });
  await fill({ 'As of': '12/31/2025' });
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/page.pdf', numberOfPages: 1 });
  await press('Share PDF');
  const html = jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html;
  expect(html).toMatch(/As of Dec 31, 2025.*Owed to the farm<\/dt><dd>\$18,582\.83/s);
  expect(saveFile).toHaveBeenCalledWith(
    expect.stringMatching(/^north-field-grain-position-.*\.pdf$/),
    'application/pdf',
    [mockPdf],
  );

  jest
    .mocked(printAsync)
    .mockRejectedValue(
      Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
    );
  await press('Print');
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html }));
  expect(screen.queryByText('That did not work')).toBeNull();

  jest.mocked(printAsync).mockRejectedValue(new Error('No printer'));
  await press('Print');
  expect(screen.getByText('No printer')).toBeVisible();
});
