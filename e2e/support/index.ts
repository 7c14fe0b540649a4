export { expect } from '@playwright/test';

export { test } from './fixtures';
export { signIn, submitSignIn } from './signIn';
export { ADMIN, DEMO_WORKERS } from './staff';
