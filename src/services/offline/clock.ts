import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'clockOffsetMs';
// The Date header has a resolution of one second and is delayed by the network.
const TOLERANCE_MS = 5000;

let offsetMs = 0;
let lastStampMs = 0;

/** `waitingStamps` are those of the writes that an earlier run left in the queue. */
export async function loadClock(waitingStamps: string[] = []): Promise<void> {
  offsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
  lastStampMs = waitingStamps.reduce((latest, stamp) => Math.max(latest, Date.parse(stamp)), 0);
}

/** The phone's time in epoch milliseconds, corrected by its last known offset from the server. */
export function getCurrentTime(): number {
  return Date.now() + offsetMs;
}

/** Returns the `occurredAt` of a write: now, and at least 1 ms after the previous one. */
export function stampOccurrence(): string {
  lastStampMs = Math.max(getCurrentTime(), lastStampMs + 1);
  return new Date(lastStampMs).toISOString();
}

export async function recordServerTime(dateHeader: string): Promise<void> {
  const measuredMs = Date.parse(dateHeader) - Date.now();
  if (Number.isNaN(measuredMs)) return;
  // Stamps from a clock that ran fast would otherwise hold later ones in the future.
  if (lastStampMs > Date.parse(dateHeader) + TOLERANCE_MS) lastStampMs = 0;
  if (Math.abs(measuredMs - offsetMs) <= TOLERANCE_MS) return;
  offsetMs = Math.abs(measuredMs) > TOLERANCE_MS ? measuredMs : 0;
  await AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
}
