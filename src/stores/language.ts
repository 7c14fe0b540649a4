import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../i18n/languages';

export const FOLLOW_PHONE = 'phone';

export type LanguageChoice = Language | typeof FOLLOW_PHONE;

interface LanguageState {
  choice: LanguageChoice;
}

/** The choice belongs to the phone, not to an account, so sign-out keeps it. */
export const useLanguageStore = create<LanguageState>()(
  persist((): LanguageState => ({ choice: FOLLOW_PHONE }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function chooseLanguage(choice: LanguageChoice): void {
  useLanguageStore.setState({ choice });
}
