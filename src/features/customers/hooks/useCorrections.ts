import { useNavigation } from '@react-navigation/native';

import type { PointsEntry, Visit } from '../../../services/api';
import { useProfile } from '../../../stores/session';
import { canReverseRecord } from '../../../utils/reversal';
import { isEntryReversible } from '../utils/history';

type Opener = (() => void) | undefined;

/** Returns the handlers that open a history row's correction, or undefined where none is allowed. */
export function useCorrections(today: string): {
  getVisitOpener: (visit: Visit) => Opener;
  getEntryOpener: (entry: PointsEntry) => Opener;
} {
  const navigation = useNavigation();
  const profile = useProfile();

  return {
    getVisitOpener(visit) {
      if (visit.voidedAt !== null || !canReverseRecord(profile, visit, today)) return undefined;
      const { id: visitId, customerId, spendSen, pointsEarned } = visit;
      return () =>
        navigation.navigate('VoidVisit', { customerId, visitId, spendSen, pointsEarned });
    },
    getEntryOpener(entry) {
      const isAllowed =
        canReverseRecord(profile, entry, today) &&
        isEntryReversible(entry, profile?.role === 'admin');
      if (!isAllowed) return undefined;
      const { type, customerId, visitId, spendSen, points: pointsEarned } = entry;
      if (type !== 'earn') return () => navigation.navigate('ReverseEntry', { entry });
      if (visitId === null || spendSen === null) return undefined;
      return () =>
        navigation.navigate('VoidVisit', { customerId, visitId, spendSen, pointsEarned });
    },
  };
}
