import type { Page } from '@playwright/test';

import { expectListed, fillFields, startWaybill } from './support/editor';
import { expect, signIn, test, waitForOfflineCopy } from './support/test';

async function openSecondTab(first: Page): Promise<Page> {
  await signIn(first, 'clerk', 'SH01');
  await waitForOfflineCopy(first);
  const second = await first.context().newPage();
  await second.goto('/');
  await second.getByTestId('waybill-add').waitFor();
  return second;
}

test('two tabs queue side by side, and each change reaches the server once', async ({ page, context, apiAs }) => {
  const tabs = [page, await openSecondTab(page)];
  await context.setOffline(true);
  for (const round of ['A', 'B']) {
    for (const [at, tab] of tabs.entries()) await startWaybill(tab, { 'editor-number': `TABS-${round}${at}` });
    await Promise.all(tabs.map((tab) => tab.getByTestId('editor-submit').click()));
    for (const [at, tab] of tabs.entries()) await expectListed(tab, `TABS-${round}${at}`, /submitted/i);
  }
  await page.reload();
  for (const tab of tabs) await expect(tab.getByTestId('sync-banner')).toContainText('4 changes pending');

  await context.setOffline(false);
  for (const tab of tabs) await expect(tab.getByTestId('sync-banner')).toBeHidden();
  const stored = await (await apiAs('clerk')).find('SH01', 'TABS-');
  expect(stored.map(({ number, version }) => `${number} v${version}`).sort()).toEqual([
    'TABS-A0 v1',
    'TABS-A1 v1',
    'TABS-B0 v1',
    'TABS-B1 v1',
  ]);
});

test('a tab cannot replace a draft that another tab has saved since', async ({ page, context, apiAs }) => {
  const other = await openSecondTab(page);
  await context.setOffline(true);
  await startWaybill(page, { 'editor-number': 'TABS-DRAFT' });
  await page.getByTestId('editor-save-draft').click();

  for (const tab of [page, other]) await tab.getByTestId('waybill-row-TABS-DRAFT').click();
  await fillFields(page, { 'editor-consignee-name': 'First tab' });
  await fillFields(other, { 'editor-consignee-name': 'Second tab' });
  await page.getByTestId('editor-save-draft').click();
  await expectListed(page, 'TABS-DRAFT', 'First tab');
  await other.getByTestId('editor-save-draft').click();
  await expect(other.getByRole('dialog')).toContainText('First tab');

  await context.setOffline(false);
  await expect(page.getByTestId('sync-banner')).toBeHidden();
  expect(await (await apiAs('clerk')).find('SH01', 'TABS-')).toMatchObject([
    { consigneeName: 'First tab', version: 1 },
  ]);
});

test('a list at its top stays there when a notice and then a new waybill arrive', async ({ page, apiAs }) => {
  const other = await openSecondTab(page);
  await startWaybill(other);
  await expect(page.getByTestId('waybill-unsaved')).toBeVisible();

  await (await apiAs('clerk')).save('SH01', { number: 'TABS-NEWEST' });
  await page.getByTestId('waybill-refresh').click();
  await expect(page.getByTestId('waybill-row-TABS-NEWEST')).toBeAttached();
  expect(await page.getByTestId('waybill-list').evaluate((list) => list.scrollTop)).toBe(0);
});
