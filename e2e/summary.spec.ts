import { addDays, formatMoney, localDate, type Waybill } from '@waybills/domain';
import { soundCharges } from '@waybills/domain/testing';
import fc from 'fast-check';
import { readFile } from 'node:fs/promises';

import type { Api } from './support/api';
import { ledger, test } from './support/counter';
import { expect, expectAccessible, signIn, SMALL_PHONE, waitForOfflineCopy } from './support/test';

const ROWS = /^waybill-row-/;

/** A day of two people's work, with one of everything. */
async function workADay(clerk: Api, supervisor: Api): Promise<void> {
  const save = (api: Api, number: string, changes: Partial<Waybill>) => api.save('NB01', { number, ...changes });
  await save(clerk, 'PREPAID', {
    ledgerLines: ledger(['receivable', 2_000, '样例车队'], ['payable', 5_000, '=SUM(A1)']),
  });
  await save(clerk, 'COLLECT', { settlementMethod: 'collect', freightCents: 8_000, codCents: 90_000 });
  await save(supervisor, 'SPLIT-1', {
    settlementMethod: 'split',
    freightCents: 10_000,
    splitPrepaidCents: 6_000,
    splitCollectCents: 4_000,
  });
  await save(supervisor, 'MONTHLY', {
    settlementMethod: 'monthly',
    freightCents: 16_000,
    ledgerLines: ledger(['payable', 1_000]),
  });
  await save(clerk, 'DRAFT-1', { status: 'draft', freightCents: 700 });
  await save(clerk, 'EARLIER', { freightCents: 4_200, submittedOn: addDays(localDate(Date.now()), -1) });
  const { id } = await save(clerk, 'VOIDED', { freightCents: 900 });
  await supervisor.send('POST', `/waybills/${id}/void`, { reason: 'Entered twice' });
}

test.describe('a day of mixed work', () => {
  test.beforeEach(async ({ page, apiAs, counter, id }) => {
    await workADay(counter.api, await apiAs('supervisor'));
    await signIn(page, 'supervisor', 'NB01');
    await id('waybill-summary').click();
    await expect(id('summary-all')).toHaveText('500.00');
  });

  test('is summed by method, clerk and counterparty, with drafts and voids apart', async ({ page, id }) => {
    for (const [figure, words] of Object.entries({
      dueNow: '230.00',
      dueOnDelivery: '120.00',
      cod: '900.00',
      'method-prepaid': '1 waybill · 34%170.00',
      'method-onReceipt': '0 waybills—',
      'clerk-user-solo': 'Chen Hao2 waybills · due now 170.00250.00',
      'receivable-样例车队': '+ 20.00',
      'payable-=SUM(A1)': '− 50.00',
      payable: 'No counterparty1 waybill− 10.00',
      drafts: '1 waybill7.00',
      voids: '1 waybill9.00',
    })) {
      await expect(id(`summary-${figure}`)).toContainText(words);
    }
    await expect(id('summary-shares')).toHaveAccessibleName('Prepaid 34%, Collect 16%, Monthly 30%, Split 20%');
    await page.setViewportSize(SMALL_PHONE);
    await expectAccessible(page);
  });

  test('opens the waybills behind each figure', async ({ page, id }) => {
    for (const [figure, numbers] of Object.entries({
      dueNow: [/SPLIT-1/, /PREPAID/],
      cod: [/COLLECT/],
      'method-monthly': [/MONTHLY/],
      'clerk-user-solo': [/COLLECT/, /PREPAID/],
      'receivable-样例车队': [/PREPAID/],
      'payable-=SUM(A1)': [/PREPAID/],
      payable: [/MONTHLY/],
      voids: [/VOIDED/],
    })) {
      await id(`summary-${figure}`).click();
      await expect(id('summary-waybills').getByTestId(ROWS)).toHaveText(numbers);
      if (figure === 'dueNow') await expectAccessible(page);
      await id('summary-waybills-back').click();
    }
  });

  test('is up to date on coming back from correcting one of its waybills', async ({ counter, id }) => {
    await id('summary-method-collect').click();
    await id('summary-waybills').getByTestId('waybill-row-COLLECT').click();
    await id('charges-freight').fill('95');
    await counter.save('editor-submit');
    await expect(id('summary-waybills').getByTestId('waybill-row-COLLECT')).toContainText('95.00');
    await id('summary-waybills-back').click();
    await expect(id('summary-all')).toHaveText('515.00');
  });

  test('gives way to another day, which survives a reload', async ({ page, id }) => {
    await id('summary-previous-day').click();
    await expect(id('summary-all')).toHaveText('42.00');
    await page.reload();
    await expect(id('summary-all')).toHaveText('42.00');
    await id('summary-date').fill('2025-03-14');
    await expect(id('summary-empty')).toContainText('Nothing submitted on this day');
  });

  test('downloads as a CSV in which names stay text', async ({ page, id }) => {
    const [download] = await Promise.all([page.waitForEvent('download'), id('summary-share').click()]);
    const today = localDate(Date.now());
    expect(download.suggestedFilename()).toBe(`day-summary-NB01-${today}.csv`);
    const csv = await readFile(await download.path(), 'utf8');
    expect(csv).toMatch(/^\ufeffBranch,Date/);
    expect(csv).toContain(`NB01,${today},Day,Total,4,500.00,230.00,120.00,150.00,0.00`);
    expect(csv).toContain('Receivable,样例车队,1,20.00');
    expect(csv).toContain(`Payable,'=SUM(A1),1,50.00`);
  });

  test('is not shown for another branch', async ({ id }) => {
    await id('summary-back').click();
    await id('branch-switch').click();
    await id('branch-option-SH01').click();
    await id('waybill-summary').click();
    await expect(id('summary-screen')).toContainText('SH01');
    await expect(id('summary-empty')).toBeVisible();
  });
});

test('the summary says what still waits on this device, and takes it in after reconnecting', async ({
  page,
  context,
  counter,
  id,
}) => {
  await counter.open({ freightCents: 5_000 });
  await waitForOfflineCopy(page);
  await context.setOffline(true);
  await id('editor-submit').click();
  await id('waybill-summary').click();
  await expect(id('summary-waiting')).toContainText('1 change waiting on this device');
  await expect(id('summary-error')).toContainText('The summary needs the server');

  await context.setOffline(false);
  await expect(id('summary-dueNow')).toHaveText('+ 50.00');
  await expect(id('summary-waiting')).toBeHidden();
});

test('1,000 random waybills are summed to the cent, and all can be scrolled to', async ({ page, counter, id }) => {
  const day = fc.sample(soundCharges, { seed: 2025, numRuns: 1_000 });
  await counter.api.save('NB01', { ...day[0], number: 'OLDEST' } as Waybill);
  for (let from = 1; from < day.length; from += 50) {
    await Promise.all(day.slice(from, from + 50).map((charges) => counter.api.save('NB01', charges as Waybill)));
  }
  const sums = { all: 0, dueNow: 0, dueOnDelivery: 0, cod: 0 };
  for (const { settlementMethod: method, ...charges } of day) {
    let total = charges.freightCents + charges.otherFeesCents;
    for (const line of charges.ledgerLines)
      total += line.direction === 'payable' ? -line.amountCents : line.amountCents;
    sums.all += total;
    sums.dueNow += method === 'prepaid' ? total : charges.splitPrepaidCents;
    sums.dueOnDelivery += method === 'collect' ? total : charges.splitCollectCents;
    sums.cod += charges.codCents;
  }

  await signIn(page, 'solo');
  await id('waybill-summary').click();
  for (const [figure, cents] of Object.entries(sums))
    await expect(id(`summary-${figure}`)).toHaveText(`${figure === 'dueNow' ? '+ ' : ''}${formatMoney(cents)}`);

  await id('summary-all').click();
  await id('summary-waybills').getByTestId(ROWS).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(id('summary-waybills').getByTestId('waybill-row-OLDEST')).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [50] });
});
