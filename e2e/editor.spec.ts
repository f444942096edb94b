import { formatDate, localDate } from '@waybills/domain';

import { expectFields, expectListed, fillFields, fillWaybill, startWaybill } from './support/editor';
import { expect, expectAccessible, PHONE, signIn, SMALL_PHONE, TABLET, test } from './support/test';

test('acceptance 1: Empty start', async ({ page }) => {
  await signIn(page, 'solo');
  await expect(page.getByText('No waybills yet – tap + to create one')).toBeVisible();
  await page.getByTestId('waybill-add').click();

  await expectFields(page, {
    'editor-number': '',
    'editor-date': localDate(Date.now()),
    'editor-consignor-name': '',
    'editor-consignee-name': '',
    'cargo-name-0': '',
    'charges-freight': '',
  });
  await expect(page.getByTestId('editor-origin-city')).toContainText('Ningbo');
  await expect(page.getByTestId('editor')).toContainText('Ningbo Port · NB01');
  await expect(page.getByTestId('charges-method-prepaid')).toBeChecked();
  await expect(page.getByTestId('cargo-name-1')).toHaveCount(0);
  await expect(page.getByTestId('editor-number-on-submit')).not.toBeChecked();
});

test('acceptance 2: Create and submit', async ({ page, newDevice, server }) => {
  const second = await newDevice();
  await signIn(second, 'supervisor', 'SH01');
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page);
  await page.getByTestId('editor-submit').click();
  await expectListed(page, 'TEST-0001', /submitted/i);

  await server.stop();
  await server.start();
  await second.getByTestId('waybill-refresh').click();
  await expectListed(second, 'TEST-0001', /submitted/i);
  await second.getByTestId('waybill-row-TEST-0001').click();
  await expect(second.getByTestId('editor-summary')).toContainText('Shanghai → Hangzhou');
  await expect(second.getByTestId('editor-summary')).toContainText(formatDate(localDate(Date.now())));
});

test('acceptance 3: Duplicate number', async ({ page, apiAs }) => {
  const api = await apiAs('supervisor');
  await api.save('HZ01', { number: 'test-0001' });
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page);
  await page.getByTestId('editor-submit').click();

  await expect(page.getByTestId('editor-number-error')).toHaveText('Number already used');
  await expect(page.getByTestId('editor-number-error')).toBeInViewport();
  await expect(page.getByTestId('editor-status')).toHaveText(/draft/i);
  await page.getByTestId('editor-back').click();
  await expectListed(page, 'TEST-0001', /draft/i);

  await page.getByTestId('waybill-row-TEST-0001').click();
  await expect(page.getByTestId('editor-number-error')).toHaveText('Number already used');
  await fillFields(page, { 'editor-number': 'TEST-0002' });
  await expect(page.getByTestId('editor-number-error')).toHaveCount(0);
  await page.getByTestId('editor-submit').click();
  await expectListed(page, 'TEST-0002', /submitted/i);
  expect(await api.find('SH01', 'TEST-000')).toMatchObject([{ number: 'TEST-0002', consigneeName: 'Made-up Tailors' }]);
});

test('acceptance 10: Locked record', async ({ page, apiAs, integration }) => {
  const { id, number } = await (await apiAs('clerk')).save('SH01');
  await signIn(page, 'supervisor', 'SH01');
  await expectListed(page, number!, /submitted/i);
  await integration('POST', `/integration/waybills/${id}/lock`);
  await page.getByTestId(`waybill-row-${number}`).click();

  await expect(page.getByTestId('editor-read-only')).toContainText('locked and read-only');
  await expect(page.getByTestId('charges-freight')).toHaveValue('200.00');
  await expect(page.getByTestId('editor').locator('input:not([readonly]), textarea:not([readonly])')).toHaveCount(0);
  await expect(page.getByTestId('editor-dest-city')).toBeDisabled();
  await expect(page.getByTestId('charges-method-collect')).toBeDisabled();
  await expect(page.getByTestId(/^editor-(submit|save-draft|void|number-auto|number-scan)$/)).toHaveCount(0);
  await expectAccessible(page);
});

test('acceptance 11: Clerk void', async ({ page, newDevice, apiAs }) => {
  const api = await apiAs('clerk');
  const { number } = await api.save('SH01');
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId(`waybill-row-${number}`).click();
  await expect(page.getByTestId('editor-repeat')).toBeVisible();
  await expect(page.getByTestId('editor-void')).toHaveCount(0);

  const supervisor = await newDevice();
  await signIn(supervisor, 'supervisor', 'SH01');
  await supervisor.getByTestId(`waybill-row-${number}`).click();
  await supervisor.getByTestId('editor-void').click();
  await supervisor.getByTestId('void-reason').fill('  ');
  await supervisor.getByTestId('void-confirm').click();
  await expect(supervisor.getByTestId('void-reason-error')).toHaveText('Give a reason for voiding');
  await expectAccessible(supervisor);
  await supervisor.getByTestId('void-reason').fill('Customer cancelled');
  await supervisor.getByTestId('void-confirm').click();

  await expect(supervisor.getByTestId('editor-read-only')).toContainText('Reason: Customer cancelled');
  await expect
    .poll(() => api.find('SH01', number!))
    .toMatchObject([{ status: 'voided', voidReason: 'Customer cancelled' }]);
});

for (const viewport of [SMALL_PHONE, PHONE, TABLET]) {
  test(`the editor and its pickers are accessible, with the total and actions in view, ${viewport.width} wide`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await signIn(page, 'supervisor', 'SH01');
    await page.getByTestId('waybill-add').click();
    await page.getByTestId('editor-submit').click();
    await expect(page.getByTestId('editor-number-error')).toBeVisible();
    await expectAccessible(page);

    await page.getByTestId('editor-consignee-pick').click();
    await expect(page.getByTestId('picker-option-0')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');

    await fillWaybill(page, { 'editor-consignee-name': '很长的收货人名称'.repeat(12) });
    for (const id of ['charges-total', 'editor-save-draft', 'editor-submit-next', 'editor-submit']) {
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
    }
    await page.getByTestId('editor-submit').click();
    await expectListed(page, 'TEST-0001', /submitted/i);
  });
}
