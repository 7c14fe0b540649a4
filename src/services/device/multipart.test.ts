import { serializeMultipartBody } from './multipart';

afterEach(() => jest.restoreAllMocks());

function spyOnAppend() {
  return jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
}

test('a file descriptor is appended as an object', () => {
  const append = spyOnAppend();
  const photo = { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' };

  serializeMultipartBody({ photo });

  expect(append.mock.calls).toEqual([['photo', photo]]);
});

test('scalar fields become text and absent fields are omitted', () => {
  const append = spyOnAppend();

  serializeMultipartBody({ dryRun: false, outletId: undefined, column: null });

  expect(append.mock.calls).toEqual([['dryRun', 'false']]);
});
