import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, type StaffMember } from '../../../services/api';
import { updateCachedQueries } from '../../../services/offline';

export const STAFF_QUERY_KEY = ['staff'];

export async function fetchStaff(): Promise<StaffMember[]> {
  return (await api.listStaff()).data.results;
}

export function useStaff(): UseQueryResult<StaffMember[]> {
  return useQuery({ queryKey: STAFF_QUERY_KEY, queryFn: fetchStaff });
}

export function cacheStaffMember(member: StaffMember): void {
  updateCachedQueries<StaffMember[]>(STAFF_QUERY_KEY, (staff) => [
    ...staff.filter(({ id }) => id !== member.id),
    member,
  ]);
}
