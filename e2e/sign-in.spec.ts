import { PASSWORD, USERS } from './support/demo-server';
import { saveDraft } from './support/desk';
import { fillFields } from './support/editor';
import { expect, signIn, test } from './support/test';

test('empty fields, a wrong password and an unreachable server each have their own words', async ({ page, server }) => {
  await page.goto('/');
  await page.getByTestId('sign-in-submit').click();
  await expect(page.getByTestId('sign-in-email-error')).toContainText(/e-mail/i);
  await expect(page.getByTestId('sign-in-password-error')).toContainText(/password/i);

  await fillFields(page, { 'sign-in-email': USERS.solo, 'sign-in-password': 'not-the-password' });
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('sign-in-error')).toContainText('Wrong e-mail or password');

  await server.stop();
  await page.getByTestId('sign-in-password').fill(PASSWORD);
  await page.getByTestId('sign-in-submit').click();
  await expect(page.getByTestId('sign-in-error')).toContainText('The server could not be reached');

  await server.start();
  await page.getByTestId('sign-in-submit').click();
  await expect(page.getByTestId('branch-switch')).toContainText('NB01');
});

test('the session outlives a reload, and a waybill outlives the server', async ({ page, server, newDevice }) => {
  await signIn(page, 'solo');
  await saveDraft(page, 'DURABLE-1');
  await expect(page.getByTestId('sync-banner')).toHaveCount(0);
  await server.stop();
  await server.start();

  await page.reload();
  await expect(page.getByTestId('waybill-row-DURABLE-1')).toBeVisible();
  const second = await newDevice();
  await signIn(second, 'solo');
  await expect(second.getByTestId('waybill-row-DURABLE-1')).toBeVisible();
});

test('a link outlives signing in and choosing a branch', async ({ page, apiAs }) => {
  const { id } = await (await apiAs('clerk')).save('SH01', { number: 'LINKED-1' });
  await page.goto(`/waybill/${id}`);
  await fillFields(page, { 'sign-in-email': USERS.clerk, 'sign-in-password': PASSWORD });
  await page.getByTestId('sign-in-submit').click();
  await page.getByTestId('branch-option-SH01').click();
  await expect(page.getByTestId('editor-number')).toHaveValue('LINKED-1');
});
