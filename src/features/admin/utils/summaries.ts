/** The line under each card of the Admin tab. Until its data loads, it says what the card is for. */
import { i18n } from '../../../i18n';
import type { Outlet, Settings, StaffMember } from '../../../services/api';
import { joinDetails } from '../../../utils/text';
import { countByStatus } from './staff';

export function summarizeOutlets(outlets: Outlet[] | undefined): string {
  if (!outlets) return i18n.t('admin.outlets.purpose');
  if (outlets.length === 0) return i18n.t('outlets.first.title');
  const activeCount = outlets.filter(({ active }) => active).length;
  const deactivatedCount = outlets.length - activeCount;
  return joinDetails(
    i18n.t('admin.activeCount', { count: activeCount }),
    deactivatedCount > 0 && i18n.t('admin.deactivatedCount', { count: deactivatedCount }),
  );
}

export function summarizeStaff(staff: StaffMember[] | undefined): string {
  if (!staff) return i18n.t('admin.staff.purpose');
  const invitedCount = countByStatus(staff, 'invited');
  return joinDetails(
    i18n.t('admin.activeCount', { count: countByStatus(staff, 'active') }),
    invitedCount > 0 && i18n.t('admin.invitedCount', { count: invitedCount }),
  );
}

export function summarizeSettings(settings: Settings | undefined): string {
  if (!settings) return i18n.t('admin.settings.purpose');
  return i18n.t('admin.settings.summary', {
    count: settings.pointsPerRinggit,
    threshold: settings.defaultLowThreshold,
  });
}
