import { getDocumentAsync } from 'expo-document-picker';

import { documents } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function mockPickedFile(fields) {
  const asset = { uri: 'file:///cache/1.csv', name: 'items.csv', ...fields };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test('a picked file has its name, size and multipart part', async () => {
  mockPickedFile({ size: 120, mimeType: 'text/csv' });

  expect(await documents.pickSpreadsheet()).toEqual({
    name: 'items.csv',
    sizeInBytes: 120,
    part: { uri: 'file:///cache/1.csv', name: 'items.csv', type: 'text/csv' },
  });
});

test('a file without a MIME type gets the binary type', async () => {
  mockPickedFile({ mimeType: undefined });

  const document = await documents.pickSpreadsheet();

  expect(document.part.type).toBe('application/octet-stream');
});

test('a cancelled pick returns null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickSpreadsheet()).toBeNull();
});
