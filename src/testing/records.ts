import type { Outlet, Settings, StaffProfile } from '../services/api';

export const BANGSAR: Outlet = {
  id: 'outlet-bangsar',
  name: 'Bangsar',
  active: true,
  createdAt: '2026-01-01T00:00:00Z',
};
export const CHERAS: Outlet = { ...BANGSAR, id: 'outlet-cheras', name: 'Cheras' };

export const WORKER: StaffProfile = {
  id: 'staff-worker',
  email: 'worker@example.test',
  displayName: 'Farid',
  role: 'worker',
  outletId: BANGSAR.id,
  active: true,
};
export const ADMIN: StaffProfile = {
  id: 'staff-admin',
  email: 'admin@example.test',
  displayName: 'Mei Ling',
  role: 'admin',
  outletId: null,
  active: true,
};

export const SETTINGS: Settings = {
  pointsPerRinggit: 1,
  defaultLowThreshold: 5,
  timezone: 'Asia/Kuala_Lumpur',
};
