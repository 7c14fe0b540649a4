export const auth = {
  tagline: 'Stock and points for every outlet',
  signIn: 'Sign in',
  email: 'E-mail',
  password: 'Password',
  account: 'Account',
  signOut: 'Sign out',
  sync: 'Sync',
  everythingSent: 'Everything is sent',
  version: 'Version {{version}}',
  roles: { admin: 'Admin', worker: 'Worker' },
  signOutWarning: {
    title_one: '{{count, number}} change has not been sent',
    title_other: '{{count, number}} changes have not been sent',
    message: 'Unsent changes stay on this phone, and are sent when you sign in here again.',
  },
} as const;
