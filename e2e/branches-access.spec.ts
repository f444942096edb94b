import { rows, saveDraft, signOut, storedText, switchBranch } from './support/desk';
import { fillFields } from './support/editor';
import { expect, expectAccessible, signIn, SMALL_PHONE, test, waitForOfflineCopy } from './support/test';

const CLERK = '/integration/memberships/clerk@demo.test';

test('a number of another branch offers a switch, by search and by link', async ({ page, apiAs }) => {
  const { id } = await (await apiAs('clerk')).save('HZ01', { number: 'THERE-1' });
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId('waybill-search').fill('there-1');
  await expect(page.getByTestId('waybill-elsewhere')).toContainText('THERE-1 belongs to Hangzhou Xiaoshan (HZ01)');
  await expect(rows(page)).toHaveCount(0);

  await page.goto(`/waybill/${id}`);
  await expect(page.getByTestId('editor-switch-branch')).toContainText('Switch to HZ01');
  await page.goto('/find/THERE-1');
  await page.getByTestId('waybill-elsewhere-switch').click();
  await expect(page.getByTestId('editor-number')).toHaveValue('THERE-1');
  await page.getByTestId('editor-back').click();
  await expect(page.getByTestId('branch-switch')).toContainText('HZ01');
});

test('a forbidden branch reveals nothing, even on a device that has shown it to another user', async ({
  page,
  context,
  apiAs,
}) => {
  const { id } = await (await apiAs('solo')).save('NB01', { number: 'HIDDEN-1', consigneeName: 'Made-up Secret' });
  await signIn(page, 'supervisor', 'NB01');
  await expect.poll(() => storedText(page)).toContain('Made-up Secret');
  await signOut(page);
  await signIn(page, 'clerk', 'SH01');
  expect(await storedText(page)).not.toContain('Made-up Secret');

  await page.goto(`/waybill/${id}`);
  await expect(page.getByTestId('editor-missing')).toBeVisible();
  await page.goto('/find/HIDDEN-1');
  await expect(page.getByTestId('toast')).toContainText('No waybill has this number');
  await waitForOfflineCopy(page);
  await context.setOffline(true);
  await page.goto('/find/HIDDEN-1');
  await expect(page.getByTestId('toast')).toContainText('No waybill on this device has this number');
  await expect(page.getByText(/NB01|Made-up Secret/)).toHaveCount(0);
});

test('a branch taken away is explained and dropped, and its unsent changes stay readable', async ({
  page,
  context,
  integration,
  apiAs,
}) => {
  await (await apiAs('clerk')).save('SH01', { consigneeName: 'Made-up Cached' });
  await signIn(page, 'clerk', 'SH01');
  await expect.poll(() => storedText(page)).toContain('Made-up Cached');
  await waitForOfflineCopy(page);
  await context.setOffline(true);
  await saveDraft(page, 'UNSENT-1');
  await integration('PUT', CLERK, { role: 'clerk', branches: ['HZ01'] });
  await context.setOffline(false);

  await expect(page.getByTestId('branch-lost')).toContainText('Shanghai Hongqiao (SH01)');
  await expect(page.getByTestId('branch-switch')).toContainText('HZ01');
  await expect.poll(() => storedText(page)).not.toContain('Made-up Cached');
  await page.getByTestId('sync-banner').click();
  await expect(page.getByTestId('queue-item')).toContainText(/SH01 · Shanghai Hongqiao · no access.*Refused/);
  await page.getByTestId('queue-open').click();
  await expect(page.getByRole('dialog')).toContainText('Made-up Tailors');
  await page.setViewportSize(SMALL_PHONE);
  await expectAccessible(page);
  await page.getByTestId('sheet-close').click();

  await integration('PUT', CLERK, { role: 'clerk', branches: ['SH01', 'HZ01', 'NB01'] });
  await page.getByTestId('queue-retry').click();
  await expect(page.getByTestId('queue-empty')).toBeVisible();
  await page.getByTestId('tab-waybills').click();
  await switchBranch(page, 'NB01');
  await expect(page.getByTestId('branch-lost')).toHaveCount(0);
});

test('a role is taken away on return to the foreground, and the last branch at the next refusal', async ({
  page,
  integration,
}) => {
  const membership = '/integration/memberships/supervisor@demo.test';
  await signIn(page, 'supervisor', 'SH01');
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('settings-user')).toContainText('Supervisor');
  await integration('PUT', membership, { role: 'clerk' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByTestId('settings-user')).toContainText('Clerk');

  await page.getByTestId('tab-waybills').click();
  await integration('PUT', membership, { role: 'clerk', branches: [] });
  await page.getByTestId('waybill-search').fill('any');
  await expect(page.getByTestId('branch-none')).toContainText('Ask your organisation’s admin');

  await integration('PUT', membership, { role: 'clerk', branches: ['NB01'] });
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByTestId('branch-switch')).toContainText('NB01');
});

test('a form whose branch is taken away while it is typed stays readable, and cannot be saved elsewhere', async ({
  page,
  integration,
}) => {
  await signIn(page, 'supervisor', 'SH01');
  await page.getByTestId('waybill-add').click();
  await page.getByTestId('editor-consignee-name').fill('Made-up Midway');
  await integration('PUT', '/integration/memberships/supervisor@demo.test', {
    role: 'clerk',
    branches: ['HZ01', 'NB01'],
  });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByTestId('branch-option-HZ01').click();

  await expect(page.getByTestId('waybill-unsaved')).toContainText('SH01, no access');
  await page.getByTestId('waybill-unsaved-resume').click();
  await expect(page.getByTestId('editor-consignee-name')).toHaveValue('Made-up Midway');
  await expect(page.getByTestId('editor')).toContainText('SH01');
  await expect(page.getByTestId('editor-save-draft')).toHaveCount(0);
});

test('a form stays readable, as it was typed, when the last branch is taken away', async ({ page, integration }) => {
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId('waybill-add').click();
  await fillFields(page, {
    'editor-consignee-name': 'Made-up Midway',
    'cargo-name-0': 'Cloth',
    'cargo-weight-0': '12.5',
    'charges-freight': '1,234',
  });
  await integration('PUT', CLERK, { role: 'clerk', branches: [] });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByTestId('branch-stranded-form')).toContainText(/Made-up Midway.*1,234.*Cloth · 12\.5 kg/);
  await expectAccessible(page);
});
