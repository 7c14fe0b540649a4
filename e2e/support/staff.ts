import logins from '../../dev/demo_data/logins.json';

export interface Credentials {
  email: string;
  password: string;
}

export const PASSWORD = logins.password;

/** Mei Ling, the admin in both the empty database and the demo data. */
export const ADMIN = { email: 'admin@example.test', displayName: 'Mei Ling', password: PASSWORD };

export const DEMO_WORKERS = {
  bangsar: { email: 'bangsar@example.test', password: PASSWORD },
  cheras: { email: 'cheras@example.test', password: PASSWORD },
  puchong: { email: 'puchong@example.test', password: PASSWORD },
} satisfies Record<string, Credentials>;
