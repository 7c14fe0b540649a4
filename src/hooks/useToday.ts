import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getCurrentTime } from '../services/offline';
import { toLocalDate } from '../utils/calendar';

const CHECK_INTERVAL_MS = 10_000;

export function getToday(): string {
  return toLocalDate(getCurrentTime());
}

/** Today's date in Kuala Lumpur. It rolls over at midnight. Call it once per screen, not per row. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}

function subscribeToClock(checkDate: () => void): () => void {
  const timer = setInterval(checkDate, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
