import type { StaffMember, StaffStatus } from '../../../services/api';

const STATUS_ORDER: StaffStatus[] = ['invited', 'active', 'disabled'];

/** The members whose name or e-mail address contains `searchText`, by status and then by name. */
export function filterStaff(staff: StaffMember[], searchText: string): StaffMember[] {
  const term = searchText.trim().toLowerCase();
  return staff
    .filter(
      ({ displayName, email }) => displayName.toLowerCase().includes(term) || email.includes(term),
    )
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        first.displayName.localeCompare(second.displayName),
    );
}

export function countByStatus(staff: StaffMember[], status: StaffStatus): number {
  return staff.filter((member) => member.status === status).length;
}

/** Counts invited workers too, but not disabled ones. */
export function countWorkers(staff: StaffMember[], outletId: string): number {
  return staff.filter(
    (member) => member.role === 'worker' && member.active && member.outletId === outletId,
  ).length;
}
