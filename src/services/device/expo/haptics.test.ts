import { notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

test('notifySuccess plays the success pattern', () => {
  haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('notifyError plays the error pattern', () => {
  haptics.notifyError();

  expect(notificationAsync).toHaveBeenCalledWith('error');
});
