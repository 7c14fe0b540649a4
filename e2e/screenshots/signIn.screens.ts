import { DEMO_WORKERS, expect, submitSignIn } from '../support';
import { test } from '../support/screenshotFixtures';

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await capture('sign-in');

  await submitSignIn(page, { ...DEMO_WORKERS.bangsar, password: 'not-the-password' });
  await expect(page.getByText('The e-mail or password is not right')).toBeVisible();
  await capture('sign-in-refused');
});
