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
  language: {
    title: 'Language',
    change: 'Change language, now {{name}}',
    followPhone: 'Same as the phone',
  },
  forgotPassword: {
    link: 'Forgot password?',
    title: 'Reset your password',
    intro:
      'Enter the e-mail address that you sign in with. You get a link to choose a new password.',
    submit: 'Send link',
    sentTitle: 'Check your e-mail',
    sentHint:
      'If {{email}} has an account, a link is on its way. It works for one hour. If nothing arrives, ask an admin for a link.',
    back: 'Back to sign-in',
  },
  changePassword: {
    title: 'Change password',
    subtitle: 'This signs you out on other phones',
    current: 'Current password',
    new: 'New password',
    hint: 'At least 8 characters, and not only digits',
    submit: 'Save password',
    done: 'Password changed',
  },
  passwordErrors: {
    password_incorrect: 'This is not your current password',
    password_too_short: 'Use at least 8 characters',
    password_too_similar: 'This is too close to your name or e-mail address',
    password_too_common: 'This password is too easy to guess',
    password_entirely_numeric: 'Add some letters. Digits alone are easy to guess.',
  },
  signOutWarning: {
    title_one: '{{count, number}} change has not been sent',
    title_other: '{{count, number}} changes have not been sent',
    message: 'Unsent changes stay on this phone, and are sent when you sign in here again.',
  },
} as const;
