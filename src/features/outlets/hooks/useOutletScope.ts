import { useTranslation } from 'react-i18next';

import type { Outlet } from '../../../services/api';
import { ALL_OUTLETS, useSelectedOutletStore } from '../../../stores/selectedOutlet';
import { useProfile } from '../../../stores/session';
import { useActiveOutlets } from './useOutlets';

export interface OutletScope {
  /** Null under "All outlets". */
  outlet: Outlet | null;
  /** The `outletId` of an API query: an id, or `all`. */
  queryValue: string;
  name: string;
}

/** The outlet that the tabs show: a worker's own, or an admin's choice in the switcher. */
export function useOutletScope(): OutletScope {
  const { t } = useTranslation();
  const profile = useProfile();
  const outlets = useActiveOutlets();
  const selectedOutletId = useSelectedOutletStore((state) => state.selectedOutletId);
  const findOutlet = (outletId?: string | null) => outlets.find(({ id }) => id === outletId);

  function chooseOutlet(): Outlet | undefined {
    if (profile?.role !== 'admin') return findOutlet(profile?.outletId);
    if (selectedOutletId === ALL_OUTLETS) return undefined;
    return findOutlet(selectedOutletId) ?? findOutlet(profile.outletId) ?? outlets[0];
  }

  const outlet = chooseOutlet() ?? null;
  return { outlet, queryValue: outlet?.id ?? ALL_OUTLETS, name: outlet?.name ?? t('outlets.all') };
}
