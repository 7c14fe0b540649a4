import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types';

const TOKEN_KEY = 'authToken';
// The iOS keychain survives a reinstall and AsyncStorage does not, so a token without this
// marker belongs to a previous installation.
const INSTALL_MARKER_KEY = 'installMarker';

export const tokenStorage: TokenStorage = {
  async read() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(TOKEN_KEY);
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY);
  },

  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
