import type { Outlet } from '../../../services/api';
import { useActiveOutlets } from '../../outlets';

/** The outlets that `outletId` can send stock to. */
export function useDestinations(outletId: string): Outlet[] {
  return useActiveOutlets().filter(({ id }) => id !== outletId);
}
