import { create } from 'zustand';

import type { StaffProfile } from '../services/api/generated';

export interface Session {
  token: string;
  profile: StaffProfile;
}

interface SessionState {
  session: Session | null;
  /** Whether the server ended the last session, as opposed to the user signing out. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function useProfile(): StaffProfile | undefined {
  return useSessionStore((state) => state.session?.profile);
}

export function useIsAdmin(): boolean {
  return useProfile()?.role === 'admin';
}
