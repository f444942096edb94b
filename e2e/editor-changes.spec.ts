import type { Page } from '@playwright/test';
import type { HistoryEntry, Waybill } from '@waybills/domain';

import type { DemoUser } from './support/demo-server';
import { expectFields, expectListed, fillFields, startWaybill } from './support/editor';
import { expect, expectAccessible, signIn, test } from './support/test';

/** Opens a waybill and waits for its history, after which the editor asks the server nothing more. */
async function open(page: Page, user: DemoUser, { number }: Waybill) {
  await signIn(page, user, 'SH01');
  const fresh = page.waitForResponse(/\/api\/waybills\/[\da-f-]{36}$/);
  await page.getByTestId(`waybill-row-${number}`).click();
  await fresh;
  await expect(page.getByTestId('editor-history')).toContainText('Created');
}

async function saveOffline(page: Page, texts: Record<string, string>) {
  await page.context().setOffline(true);
  await fillFields(page, texts);
  await page.getByTestId('editor-submit').click();
  await expect(page.getByTestId('toast')).toContainText('waiting to sync');
}

test('changes to different fields are kept together after one confirmation', async ({ page, apiAs }) => {
  const api = await apiAs('supervisor');
  const waybill = await api.save('SH01');
  await open(page, 'clerk', waybill);
  await fillFields(page, { 'editor-remarks': 'Fragile' });
  await api.save('SH01', { ...waybill, freightCents: 25_000 });
  await page.getByTestId('editor-submit').click();

  await expect(page.getByTestId('conflict-charges-theirs')).toContainText('Freight 250.00');
  await expect(page.getByTestId('conflict-charges-theirs')).toBeChecked();
  await expect(page.getByTestId('conflict-remarks-mine')).toBeChecked();
  await expectAccessible(page);
  expect(await api.find('SH01', waybill.number!)).toMatchObject([{ remarks: null, version: 2 }]);

  await page.getByTestId('conflict-confirm').click();
  await expectListed(page, waybill.number!, '250.00');
  await expect
    .poll(() => api.find('SH01', waybill.number!))
    .toMatchObject([{ remarks: 'Fragile', freightCents: 25_000, version: 3 }]);
});

test('an offline edit that clashes waits for the user, who chooses field by field', async ({
  page,
  apiAs,
  context,
}) => {
  const api = await apiAs('supervisor');
  const waybill = await api.save('SH01');
  await open(page, 'supervisor', waybill);
  await saveOffline(page, { 'editor-consignee-name': 'Mine Made-up', 'charges-freight': '210' });
  await api.save('SH01', { ...waybill, consigneeName: 'Theirs Made-up', otherFeesCents: 500 });
  await context.setOffline(false);

  await page.getByTestId(`waybill-row-${waybill.number}`).click();
  await page.getByTestId('editor-review').click();
  await expect(page.getByTestId('conflict-charges-mine')).toContainText('Total 210.00');
  await page.getByTestId('conflict-charges-theirs').click();
  await page.getByTestId('conflict-confirm').click();
  await expectListed(page, waybill.number!, '205.00');
  await expect
    .poll(() => api.find('SH01', waybill.number!))
    .toMatchObject([{ consigneeName: 'Mine Made-up', freightCents: 20_000, otherFeesCents: 500 }]);
});

test('discarding one’s side of a conflict shows the server’s copy', async ({ page, apiAs }) => {
  const api = await apiAs('supervisor');
  const waybill = await api.save('SH01');
  await open(page, 'clerk', waybill);
  await fillFields(page, { 'editor-remarks': 'Mine' });
  await api.save('SH01', { ...waybill, remarks: 'Theirs' });
  await page.getByTestId('editor-submit').click();
  await page.getByTestId('conflict-take-theirs').click();
  await page.getByTestId('confirm-yes').click();

  await expectFields(page, { 'editor-remarks': 'Theirs' });
  await expect(page.getByTestId('editor-attention')).toHaveCount(0);
  expect(await api.find('SH01', waybill.number!)).toMatchObject([{ remarks: 'Theirs', version: 2 }]);
});

test('an edit that meets a lock stays readable until it is discarded', async ({ page, apiAs, integration }) => {
  const waybill = await (await apiAs('clerk')).save('SH01');
  await open(page, 'clerk', waybill);
  await fillFields(page, { 'editor-remarks': 'Ring first' });
  await integration('POST', `/integration/waybills/${waybill.id}/lock`);
  await page.getByTestId('editor-submit').click();

  await expect(page.getByTestId('editor-read-only')).toContainText('locked');
  await expect(page.getByTestId('editor-attention')).toContainText('Remarks: Ring first');
  await expectFields(page, { 'editor-remarks': '' });
  await page.getByTestId('editor-discard').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('editor-attention')).toHaveCount(0);
});

test('an edit in a branch that was taken away stays readable', async ({ page, apiAs, integration }) => {
  const waybill = await (await apiAs('supervisor')).save('SH01');
  await open(page, 'clerk', waybill);
  await fillFields(page, { 'editor-remarks': 'Ring first' });
  await integration('PUT', '/integration/memberships/clerk@demo.test', { role: 'clerk', branches: ['HZ01'] });
  await page.getByTestId('editor-submit').click();

  await expect(page.getByTestId('editor-read-only')).toContainText('You no longer work in Shanghai Hongqiao');
  await expectFields(page, { 'editor-remarks': 'Ring first' });
  await expect(page.getByTestId('editor-remarks')).not.toBeEditable();
});

test('the history shows who changed what, with old and new amounts', async ({ page, apiAs }) => {
  const waybill = await (await apiAs('clerk')).save('SH01');
  await open(page, 'supervisor', waybill);
  await page.getByTestId('ledger-add-payable').click();
  await fillFields(page, { 'ledger-amount-0': '30', 'ledger-label-0': 'Rebate', 'charges-freight': '250' });
  await page.getByTestId('editor-submit').click();
  await expectListed(page, waybill.number!, '220.00');

  await page.getByTestId(`waybill-row-${waybill.number}`).click();
  await expect(page.getByTestId('editor-history').getByRole('listitem')).toHaveText([
    /Edited by Marta Okafor.*Freight: 200\.00 → 250\.00.*− 30\.00 · Rebate.*Total: 200\.00 → 220\.00/s,
    /Created and submitted by Lin Yue/,
  ]);
  await expectAccessible(page);
});

test('a draft can be deleted only until the server has it', async ({ page, context, apiAs }) => {
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page, { 'editor-number': 'SYNCED-1' });
  await page.getByTestId('editor-save-draft').click();
  await page.getByTestId('waybill-row-SYNCED-1').click();
  await expect(page.getByTestId('editor-history')).toContainText('Created');
  await expect(page.getByTestId('editor-delete')).toHaveCount(0);
  await page.getByTestId('editor-back').click();

  await context.setOffline(true);
  await startWaybill(page);
  await page.getByTestId('editor-save-draft').click();
  await page.getByTestId('waybill-row-TEST-0001').click();
  await page.getByTestId('editor-delete').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('editor')).toHaveCount(0);
  await expect(page.getByTestId('waybill-row-TEST-0001')).toHaveCount(0);
  await context.setOffline(false);
  await expect(page.getByTestId('sync-banner')).toHaveCount(0);
  expect(await (await apiAs('clerk')).find('SH01', 'TEST-0001')).toEqual([]);
});

test('a void made offline syncs once', async ({ page, apiAs, context }) => {
  const api = await apiAs('supervisor');
  const waybill = await api.save('SH01');
  await open(page, 'supervisor', waybill);
  await context.setOffline(true);
  await page.getByTestId('editor-void').click();
  await page.getByTestId('void-reason').fill('Entered twice');
  await page.getByTestId('void-confirm').dblclick();
  await expect(page.getByTestId('editor-read-only')).toContainText('Entered twice');
  await expect(page.getByTestId('editor-summary')).toContainText(/unsynced/i);

  await context.setOffline(false);
  await expect(page.getByTestId('editor-history')).toContainText('Voided by Marta Okafor');
  const { items } = await api.send<{ items: HistoryEntry[] }>('GET', `/waybills/${waybill.id}/history`);
  expect(items.map(({ action }) => action)).toEqual(['created', 'voided']);
});

test('Print saves unsaved edits first, and is offered again after Submit', async ({ page, apiAs }) => {
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page);
  await page.getByTestId('editor-print').click();
  await expect(page.getByTestId('print-start')).toBeVisible();
  await expect.poll(async () => (await apiAs('clerk')).find('SH01', 'TEST-0001')).toMatchObject([{ status: 'draft' }]);
  await page.getByTestId('sheet-close').click();

  await page.getByTestId('editor-submit').click();
  await expectListed(page, 'TEST-0001', /submitted/i);
  await page.getByTestId('toast-action').click();
  await expect(page.getByTestId('print-start')).toBeVisible();
});
