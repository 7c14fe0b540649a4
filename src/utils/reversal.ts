import type { StaffProfile } from '../services/api';

/** A worker reverses only their own outlet's records from today; an admin reverses any. */
export function canReverseRecord(
  profile: StaffProfile | undefined,
  record: { outletId: string; localDate: string },
  today: string,
): boolean {
  if (profile?.role === 'admin') return true;
  return record.outletId === profile?.outletId && record.localDate === today;
}
