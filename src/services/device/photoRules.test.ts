import { buildServerPhotoSource, getStoredPhotoSize } from './photoRules';

test.each([
  [4032, 3024, 1280, 960],
  [3024, 4032, 960, 1280],
  [800, 600, 800, 600],
  [9000, 2, 1280, 1],
])('a %i x %i photo is stored as %i x %i', (width, height, expectedWidth, expectedHeight) => {
  const size = getStoredPhotoSize({ width, height });

  expect(size).toEqual({ width: expectedWidth, height: expectedHeight });
});

test.each(['/photos/1', 'https://api.example.com/photos/1'])(
  'the source of %s is an absolute URL with the token',
  (url) => {
    const source = buildServerPhotoSource('https://api.example.com', url, 'abc');

    expect(source).toEqual({
      uri: 'https://api.example.com/photos/1',
      headers: { Authorization: 'Bearer abc' },
    });
  },
);
