import { File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createExports } from './exports';

jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { uri: 'file:///stock.pdf', name: 'stock.pdf', mimeType: 'application/pdf' };
const fileExports = createExports({ reportError: jest.fn(), reportFailedSync: jest.fn() });

beforeEach(() => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(true);
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('a PDF is printed on A4', async () => {
  await fileExports.createPdf('<p>Stock</p>', 'stock.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('a PDF gets the requested name', async () => {
  const file = await fileExports.createPdf('<p>Stock</p>', 'stock-bangsar-2027-01.pdf');

  expect(file.uri).toBe('file:///mock/cache/exports/stock-bangsar-2027-01.pdf');
});

test.each(['createPdf', 'createCsv'])(
  '%s replaces an earlier file of the same name',
  async (method) => {
    await fileExports[method]('first export', 'report');

    const file = await fileExports[method]('啤酒', 'report');

    expect(await new File(file.uri).text()).toBe('啤酒');
  },
);

test('a slash in a file name creates no directory', async () => {
  const file = await fileExports.createCsv('Name', 'stock-ss2/24.csv');

  expect(file.uri).toBe('file:///mock/cache/exports/stock-ss2-24.csv');
});

test('a shared file has the type identifiers of both platforms', async () => {
  await fileExports.shareFile(PDF);

  expect(shareAsync).toHaveBeenCalledWith('file:///stock.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'stock.pdf',
  });
});

test('an e-mail attaches the file', async () => {
  await fileExports.emailFile(PDF, { subject: 'Stock' });

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    subject: 'Stock',
    attachments: ['file:///stock.pdf'],
  });
  expect(shareAsync).not.toHaveBeenCalled();
});

test('an e-mail falls back to the share sheet without a mail composer', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValue(false);

  await fileExports.emailFile(PDF, { subject: 'Stock' });

  expect(shareAsync).toHaveBeenCalledWith('file:///stock.pdf', expect.anything());
});

test('an e-mail falls back to the share sheet when the mail composer rejects', async () => {
  jest.mocked(MailComposer.composeAsync).mockRejectedValueOnce(new Error('No mail account'));

  await fileExports.emailFile(PDF, { subject: 'Stock' });

  expect(shareAsync).toHaveBeenCalledWith('file:///stock.pdf', expect.anything());
});

test('text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await fileExports.shareText('Lager 320 ml: 48 cans');

  expect(share).toHaveBeenCalledWith({ message: 'Lager 320 ml: 48 cans' });
});
