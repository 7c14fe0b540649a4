import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const ALL_OUTLETS = 'all';

interface SelectedOutletState {
  /** An admin's choice in the switcher: an outlet id, `ALL_OUTLETS`, or null before any choice. */
  selectedOutletId: string | null;
}

export const useSelectedOutletStore = create<SelectedOutletState>()(
  persist((): SelectedOutletState => ({ selectedOutletId: null }), {
    name: 'selectedOutlet',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectOutlet(selectedOutletId: string | null): void {
  useSelectedOutletStore.setState({ selectedOutletId });
}

/** Rejects when the change could not be stored. */
export async function clearSelectedOutlet(): Promise<void> {
  await useSelectedOutletStore.setState({ selectedOutletId: null });
}
