import type { IconName } from '../../../components/shared';
import { i18n } from '../../../i18n';
import type { PointsEntry, Visit } from '../../../services/api';
import type { Tone } from '../../../theme';
import { formatMoney } from '../../../utils/money';

interface EntryDescription {
  title: string;
  note: string | null;
  icon: IconName;
  tone: Tone;
}

export function describeEntry(entry: PointsEntry): EntryDescription {
  const amount = formatMoney(entry.spendSen ?? 0);
  const note = entry.reason;
  if (entry.reversalOfId !== null) {
    const title = i18n.t(`customers.history.${entry.type}Reversal`, { amount });
    return { title, note, icon: 'undo-variant', tone: 'neutral' };
  }
  switch (entry.type) {
    case 'earn':
      return {
        title: i18n.t('customers.history.earned', { amount }),
        note,
        icon: 'plus',
        tone: 'success',
      };
    case 'redeem':
      return { title: i18n.t('customers.history.redeemed'), note, icon: 'gift', tone: 'primary' };
    case 'adjust':
      return {
        title: i18n.t('customers.history.adjusted'),
        // The server words the reason for a void's top-up in English.
        note: entry.visitId === null ? note : i18n.t('customers.history.voidTopUp'),
        icon: 'tune-variant',
        tone: 'warning',
      };
  }
}

/** Keeps the days in their order, and puts each day's visits to one outlet together. */
export function groupVisits(visits: Visit[]): Visit[] {
  const groups = new Map<string, Visit[]>();
  for (const visit of visits) {
    const key = `${visit.localDate}/${visit.outletId}`;
    groups.set(key, [...(groups.get(key) ?? []), visit]);
  }
  return [...groups.values()].flat();
}

/** An adjustment is an admin's to reverse, and a reversal or a reversed entry is nobody's. */
export function isEntryReversible(entry: PointsEntry, isAdmin: boolean): boolean {
  const isOriginal = entry.reversalOfId === null && entry.reversedById === null;
  return isOriginal && (isAdmin || entry.type !== 'adjust');
}

/** The balance after a visit's points are replaced, and the points that the balance cannot cover. */
export function previewVoid(
  balance: number,
  { voidedPoints, correctedPoints }: { voidedPoints: number; correctedPoints: number },
): { balanceAfter: number; shortfall: number } {
  const netBalance = balance - voidedPoints + correctedPoints;
  return { balanceAfter: Math.max(0, netBalance), shortfall: Math.max(0, -netBalance) };
}
