import type { Page } from '@playwright/test';
import type { Party } from '@waybills/domain';

import type { Api } from './support/api';
import { chooseDestination, expectFields, expectListed, fillFields, startWaybill } from './support/editor';
import { expect, signIn, test } from './support/test';

const REGULAR = {
  number: 'OLD-0001',
  consignorName: 'Quillon Looms',
  consignorPhone: '021 5555 0171',
  consigneeName: 'Zephyr Tailors',
  consigneePhone: '+86 (571) 5555-0188',
  consigneeAddress: '8 Made-up Lane',
  settlementMethod: 'collect',
} as const;

/** A regular customer whose last shipment is too old to be among the first suggestions. */
async function addRegular(api: Api) {
  const destCityId = api.cities.find(({ code }) => code === 'WH')!.id;
  const old = await api.save('SH01', { ...REGULAR, destCityId });
  for (const name of ['A', 'B', 'C', 'D'])
    await api.save('SH01', { consignorName: `Made-up ${name}`, consigneeName: `Made-up ${name}` });
  return old;
}

async function turnOnNumbering(page: Page) {
  await page.getByTestId('waybill-add').click();
  await page.getByTestId('editor-number-on-submit').click();
  await page.getByTestId('editor-back').click();
  await expect(page.getByTestId('editor')).toHaveCount(0);
}

/** Counts in the page itself, so that no tap or key can go uncounted. */
async function countInput(page: Page) {
  const counts = await page.evaluateHandle(() => {
    const seen = { taps: 0, keys: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    addEventListener('keydown', () => seen.keys++, true);
    return seen;
  });
  return () => counts.jsonValue();
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a repeat customer takes 5 taps and 13 keys', async ({ page, apiAs }) => {
    const api = await apiAs('clerk');
    const old = await addRegular(api);
    await signIn(page, 'clerk', 'SH01');
    await turnOnNumbering(page);
    const counted = await countInput(page);

    await page.getByTestId('waybill-add').tap();
    await page.getByTestId('editor-consignor-name').tap();
    await page.keyboard.type('qui');
    await page.getByRole('button', { name: 'Use Quillon Looms' }).tap();
    await page.getByTestId('editor-last-shipment').tap();
    await expect(page.getByTestId('cargo-packages-0')).toBeFocused();
    await page.keyboard.type('12\n85\n\n240');
    await page.getByTestId('editor-submit').tap();

    await expect(page.getByTestId('toast')).toContainText(/Submitted SH01\d{6}-\d{4}/);
    expect(await counted()).toEqual({ taps: 5, keys: 13 });
    expect((await api.find('SH01', 'Zephyr'))[0]).toMatchObject({
      ...REGULAR,
      number: expect.stringMatching(/^SH01/),
      status: 'submitted',
      destCityId: old.destCityId,
      cargoLines: [{ name: 'Spanners', packages: 12, weightKg: 85, volumeM3: null }],
      freightCents: 24_000,
    });
  });

  test('an identical repeat takes 2 taps', async ({ page, apiAs }) => {
    const api = await apiAs('clerk');
    await api.save('SH01', { ...REGULAR, customerRef: 'PO-1', date: '2025-03-14' });
    await signIn(page, 'clerk', 'SH01');
    await turnOnNumbering(page);
    const counted = await countInput(page);

    await page.getByTestId('waybill-repeat-OLD-0001').tap();
    await page.getByTestId('editor-submit').tap();

    await expect(page.getByTestId('toast')).toContainText('Submitted SH01');
    expect(await counted()).toEqual({ taps: 2, keys: 0 });
    const [repeat, old] = await api.find('SH01', 'Zephyr');
    expect(repeat).toMatchObject({ customerRef: null, status: 'submitted', totalCents: old!.totalCents });
    expect(repeat).toMatchObject({ date: repeat!.submittedOn, cargoLines: [{ name: 'Spanners', packages: 3 }] });
    expect(old).toMatchObject({ number: 'OLD-0001', version: 1 });
  });
});

test('part of a phone suggests a consignee offline, and picking one fills the destination', async ({
  page,
  apiAs,
  context,
}) => {
  await addRegular(await apiAs('clerk'));
  await signIn(page, 'clerk', 'SH01');
  await expectListed(page, 'OLD-0001', 'Zephyr');
  await page.getByTestId('waybill-add').click();
  await page.getByTestId('cargo-name-0').waitFor();
  await context.setOffline(true);

  await page.getByTestId('editor-consignee-phone').fill('57155550188');
  await page.getByRole('button', { name: 'Use Zephyr Tailors' }).click();
  await expectFields(page, {
    'editor-consignee-name': 'Zephyr Tailors',
    'editor-consignee-phone': REGULAR.consigneePhone,
    'editor-consignee-address': '8 Made-up Lane',
  });
  await expect(page.getByTestId('editor-dest-city')).toContainText('Wuhan');

  await page.keyboard.type('spa');
  await page.getByTestId('cargo-name-0-suggestion-0').filter({ hasText: 'Spanners' }).click();
  await expectFields(page, { 'cargo-name-0': 'Spanners' });
  await expect(page.getByTestId('cargo-packages-0')).toBeFocused();
});

test('a pick replaces what an earlier pick filled, and nothing that the clerk typed or chose', async ({
  page,
  apiAs,
}) => {
  await addRegular(await apiAs('clerk'));
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId('waybill-add').click();
  await chooseDestination(page, 'bei');
  await fillFields(page, {
    'editor-consignee-address': 'Back gate',
    'cargo-name-0': 'Silk',
    'editor-consignor-name': 'quillon',
  });
  await page.getByTestId('charges-method-monthly').click();
  await page.getByRole('button', { name: 'Use Quillon Looms' }).click();
  await page.getByTestId('editor-last-shipment').click();

  await expectFields(page, {
    'editor-consignee-name': 'Zephyr Tailors',
    'editor-consignee-address': 'Back gate',
    'cargo-name-0': 'Silk',
  });
  await expect(page.getByTestId('editor-dest-city')).toContainText('Beijing');
  await expect(page.getByTestId('charges-method-monthly')).toBeChecked();

  await fillFields(page, { 'editor-consignee-name': 'made-up d' });
  await page.getByTestId('editor-consignee-name-suggestion-0').click();
  await expectFields(page, { 'editor-consignee-phone': '021 5555 0100', 'editor-consignee-address': 'Back gate' });
});

test('suggestions move no field as they come and go', async ({ page }) => {
  await signIn(page, 'supervisor', 'SH01');
  await page.getByTestId('waybill-add').click();
  const distance = async () =>
    (await page.getByTestId('cargo-packages-0').boundingBox())!.y -
    (await page.getByTestId('editor-number').boundingBox())!.y;
  await expect(page.getByTestId('editor-consignor-name-suggestion-0')).toBeVisible();
  const before = await distance();

  for (const id of ['editor-consignor-name', 'editor-consignee-name', 'cargo-name-0']) {
    for (const text of ['a', 'nothing like it']) {
      await page.getByTestId(id).fill(text);
      expect(await distance()).toBe(before);
    }
  }
});

test('a picker that finds nothing creates the party, which only a supervisor can add to the address book', async ({
  page,
  newDevice,
  apiAs,
}) => {
  const supervisor = await newDevice();
  for (const [device, user] of [
    [page, 'clerk'],
    [supervisor, 'supervisor'],
  ] as const) {
    await signIn(device, user, 'SH01');
    await device.getByTestId('waybill-add').click();
    await device.getByTestId('editor-consignee-pick').click();
    await expect(device.getByTestId('picker-search')).toBeFocused();
    await device.getByTestId('picker-search').fill('Xanadu Kites');
    await expect(device.getByTestId('picker-option-0')).toHaveCount(0);
    await device.getByTestId('picker-create').click();
    await expectFields(device, { 'editor-consignee-name': 'Xanadu Kites' });
    await expect(device.getByTestId('editor-consignee-phone')).toBeFocused();
    await device.keyboard.type('021 5555 0142');
  }
  await expect(page.getByTestId('editor-consignee-save')).toHaveCount(0);
  await supervisor.getByTestId('editor-consignee-save').click();
  await expect(supervisor.getByTestId('editor-consignee-save')).toHaveCount(0);
  await supervisor.getByTestId('editor-save-draft').click();

  const api = await apiAs('supervisor');
  await expect.poll(() => api.find('SH01', 'Xanadu')).toHaveLength(1);
  const [draft] = await api.find('SH01', 'Xanadu');
  const since = new Date(Date.parse(draft!.createdAt) - 60_000).toISOString();
  const { items } = await api.send<{ items: Party[] }>('GET', `/parties?limit=200&updatedSince=${since}`);
  expect(items.find(({ id }) => id === draft!.consigneeId)).toMatchObject({
    name: 'Xanadu Kites',
    phone: '021 5555 0142',
  });
});

test('a waybill is entered by keyboard alone', async ({ page, apiAs }) => {
  const api = await apiAs('clerk');
  await addRegular(api);
  await signIn(page, 'clerk', 'SH01');
  await expectListed(page, 'OLD-0001', 'Zephyr');
  const tabTo = async (id: string) => {
    await page.getByTestId(id).waitFor();
    const isThere = () => page.evaluate((wanted) => document.activeElement?.getAttribute('data-testid') === wanted, id);
    for (let presses = 0; presses < 200 && !(await isThere()); presses++) await page.keyboard.press('Tab');
    await expect(page.getByTestId(id)).toBeFocused();
  };

  await tabTo('waybill-add');
  await page.keyboard.press('Enter');
  await tabTo('editor-number');
  await page.keyboard.type('KEYS-0001\nPO-77');
  await tabTo('editor-dest-city');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('picker-search')).toBeFocused();
  await page.keyboard.type('urum\n');
  await expect(page.getByTestId('editor-dest-city')).toBeFocused();
  await tabTo('editor-consignor-name');
  await page.keyboard.type('Walk-in\n\n\nzeph');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.type('\nHats\n4\n7,5\n0.25\n90');
  await tabTo('editor-submit');
  await page.keyboard.press('Enter');

  await expectListed(page, 'KEYS-0001', 'Ürümqi');
  expect(await api.find('SH01', 'KEYS-0001')).toMatchObject([
    {
      customerRef: 'PO-77',
      consignorName: 'Walk-in',
      consigneePhone: REGULAR.consigneePhone,
      cargoLines: [{ name: 'Hats', packages: 4, weightKg: 7.5, volumeM3: 0.25 }],
      freightCents: 9_000,
    },
  ]);
});

test('cargo lines are added, removed and restored, with live sums', async ({ page }) => {
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page, { 'cargo-weight-0': '0.1', 'cargo-volume-0': '1,005' });
  await page.getByTestId('cargo-add').click();
  await expect(page.getByTestId('cargo-name-1')).toBeFocused();
  await page.keyboard.type('Thread\n4\n0.2\n2');
  const sums = page.getByTestId(/^cargo-sum-/);
  await expect(sums).toHaveText(['7', '0.3 kg', '3.005 m³']);

  await page.getByTestId('cargo-remove-0').click();
  await expectFields(page, { 'cargo-name-0': 'Thread', 'cargo-packages-0': '4' });
  await expect(sums).toHaveText(['4', '0.2 kg', '2 m³']);
  await page.getByTestId('cargo-restore').click();
  await expectFields(page, { 'cargo-name-0': 'Cloth', 'cargo-volume-0': '1,005', 'cargo-name-1': 'Thread' });
  await expect(sums).toHaveText(['7', '0.3 kg', '3.005 m³']);
});

test('a double tap on "Submit and next" makes one waybill and opens one fresh form', async ({ page, apiAs }) => {
  await signIn(page, 'clerk', 'SH01');
  await turnOnNumbering(page);
  await startWaybill(page, { 'editor-number': '' });
  await page.getByTestId('editor-submit-next').dblclick();

  await expect(page.getByTestId('editor-previous')).toContainText('Submitted SH01');
  await expectFields(page, { 'editor-number': '', 'editor-consignee-name': '', 'charges-freight': '' });
  await expect(page.getByTestId(/-error$/)).toHaveCount(0);
  expect(await (await apiAs('clerk')).find('SH01', 'Made-up Tailors')).toHaveLength(1);
  await page.getByTestId('editor-back').click();
  await expect(page.getByTestId('editor')).toHaveCount(0);
});
