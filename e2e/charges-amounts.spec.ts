import { test } from './support/counter';
import { expect } from './support/test';

test('a comma is a decimal mark in every money field', async ({ counter, id }) => {
  const { number } = await counter.open();
  await id('charges-freight').fill('100,50');
  await id('ledger-add-receivable').click();
  await id('ledger-amount-0').fill('7,05');
  await id('ledger-add-payable').click();
  await id('ledger-amount-1').fill('７．０５');
  await id('charges-method-split').click();
  await id('charges-split-prepaid').fill('60,25');
  await id('charges-split-collect').fill('40,25');

  const { sent, stored } = await counter.save('editor-submit');
  const ledgerLines = [{ amountCents: 705 }, { amountCents: 705 }];
  expect(sent).toMatchObject({ freightCents: 10_050, splitPrepaidCents: 6_025, splitCollectCents: 4_025, ledgerLines });
  expect(stored).toMatchObject({ status: 'submitted', totalCents: 10_050 });
  await expect(id(`waybill-row-${number}`)).toContainText('100.50');
});

test('thousands with two readings are refused, and those with one are read', async ({ counter, id }) => {
  const { number } = await counter.open();
  for (const doubtful of ['100.000', '1,234']) {
    await id('charges-freight').fill(doubtful);
    await expect(id('charges-total')).toHaveText('—');
    await id('editor-submit').click();
    await expect(id('charges-freight-error')).toContainText(`Is “${doubtful}” thousands or decimals?`);
  }
  for (const clear of ["1'234.56", '1.234,56']) {
    await id('charges-freight').fill('');
    await id('charges-freight').fill(clear);
    await expect(id('charges-total')).toHaveText('1,234.56');
    await expect(id('charges-freight-error')).toBeHidden();
  }

  const { sent } = await counter.save('editor-submit');
  expect(sent).toMatchObject({ freightCents: 123_456, version: 1 });
  await expect(id(`waybill-row-${number}`)).toContainText('1,234.56');
});

test('cents that a float would lose add up exactly in editor, request and list', async ({ counter, id }) => {
  const { number } = await counter.open();
  await id('charges-freight').fill('19.99');
  await id('charges-other-fees').fill('1.15');
  await id('ledger-add-receivable').click();
  await id('ledger-amount-0').fill('0.10');
  await id('ledger-add-payable').click();
  await id('ledger-amount-1').fill('0.29');
  await expect(id('charges-total')).toHaveText('20.95');

  const { sent, stored } = await counter.save('editor-submit');
  const ledgerLines = [{ amountCents: 10 }, { amountCents: 29 }];
  expect(sent).toMatchObject({ freightCents: 1_999, otherFeesCents: 115, ledgerLines });
  expect(stored.totalCents).toBe(2_095);
  await expect(id(`waybill-row-${number}`)).toContainText('20.95');
});

test('a bad amount stays as typed, with its reason at its field', async ({ counter, id }) => {
  const { number } = await counter.open({ settlementMethod: 'split' });
  await id('ledger-add-payable').click();
  const cases = [
    ['charges-freight', '-5', 'Cannot be negative'],
    ['charges-other-fees', '100000000', 'Too large: the limit is 99,999,999.99'],
    ['charges-split-prepaid', '1.2345', 'Use at most 2 decimals'],
    ['ledger-amount-0', '2,500', 'thousands or decimals?'],
    ['charges-cod', 'ten', 'Use digits'],
  ] as const;
  for (const [field, typed] of cases) await id(field).fill(typed);
  await id('editor-save-draft').click();

  for (const [field, typed, reason] of cases) {
    await expect(id(`${field}-error`)).toContainText(reason);
    await expect(id(field)).toHaveValue(typed);
  }
  expect(await counter.api.find('NB01', number!)).toMatchObject([{ version: 1 }]);
});
