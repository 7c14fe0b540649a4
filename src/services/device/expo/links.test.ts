import { openURL } from 'expo-linking';

import { links } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

test('openUrl returns true when an app opens the URL', async () => {
  jest.mocked(openURL).mockResolvedValue(true);

  const isOpened = await links.openUrl('tel:+60123456789');

  expect(isOpened).toBe(true);
  expect(openURL).toHaveBeenCalledWith('tel:+60123456789');
});

test('openUrl returns false when no app handles the URL', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found'));

  expect(await links.openUrl('tel:+60123456789')).toBe(false);
});
