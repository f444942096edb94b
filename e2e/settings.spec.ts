import { PASSWORD, USERS } from './support/demo-server';
import { loseSaves, saveDraft, signOut } from './support/desk';
import { fillFields } from './support/editor';
import { expect, expectAccessible, PHONE, signIn, SMALL_PHONE, TABLET, test } from './support/test';

test('Settings names the user, branch and print header, and its default method starts new waybills', async ({
  page,
}) => {
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('settings-user')).toContainText('Lin YueClerk · clerk@demo.test');
  await expect(page.getByTestId('settings-branch')).toContainText('SH01 · Shanghai Hongqiao');
  await expect(page.getByTestId('settings-print-header')).toContainText('Eastbank Freight 东岸货运');
  await page.getByTestId('settings-method-monthly').click();

  await page.getByTestId('tab-waybills').click();
  await page.getByTestId('waybill-add').click();
  await expect(page.getByTestId('charges-method-monthly')).toBeChecked();
});

test('signing out warns of waiting changes, which nobody else sees or sends', async ({ page, context, apiAs }) => {
  const api = await apiAs('clerk');
  await signIn(page, 'clerk', 'SH01');
  await loseSaves(page);
  await saveDraft(page, 'MINE-001');
  await signOut(page);
  await expect(page.getByTestId('confirm-dialog')).toContainText('1 change has not been sent');
  await page.getByTestId('confirm-yes').click();
  await page.getByTestId('sign-in-email').waitFor();
  await context.unrouteAll();

  await signIn(page, 'supervisor', 'SH01');
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('queue-empty')).toBeVisible();
  await page.getByTestId('sign-out').click();
  expect(await api.find('SH01', 'MINE-001')).toEqual([]);

  await signIn(page, 'clerk');
  await expect.poll(() => api.find('SH01', 'MINE-001')).toHaveLength(1);
});

test('sign-in, the picker, the list and Settings are accessible at every width', async ({ page }) => {
  async function check(testId) {
    for (const size of [TABLET, SMALL_PHONE, PHONE]) {
      await page.setViewportSize(size);
      await page.getByTestId(testId).first().waitFor();
      await expect(() => expectAccessible(page)).toPass({ timeout: 20_000 });
    }
  }
  await page.goto('/');
  await check('sign-in-email');
  await fillFields(page, { 'sign-in-email': USERS.clerk, 'sign-in-password': PASSWORD });
  await page.getByTestId('sign-in-submit').click();
  await check('branch-option-SH01');
  await page.getByTestId('branch-option-SH01').click();
  await check(/^waybill-row-/);
  await page.getByTestId('branch-switch').click();
  await check('branch-option-HZ01');
  await page.getByTestId('sheet-close').click();
  await page.getByTestId('tab-settings').click();
  await check('settings-user');
});
