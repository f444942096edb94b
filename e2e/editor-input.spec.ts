import { expectFields, expectListed, fillFields, fillWaybill, startWaybill, waitUntilKept } from './support/editor';
import { expect, signIn, test } from './support/test';

test('Submit goes to the first error, and each clears as it is mended', async ({ page }) => {
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId('waybill-add').click();
  await page.getByTestId('charges-freight').fill('200');
  await page.getByTestId('editor-submit').click();
  await expect(page.getByTestId(/-error$/)).toHaveText([
    'Enter a number, scan one or tap Auto',
    'Choose the destination city',
    'Enter the consignor’s name',
    'Enter the consignee’s name',
    'Enter the consignee’s phone',
    'Enter at least 1 package',
  ]);
  await expect(page.getByTestId('editor-number')).toBeFocused();
  await expect(page.getByTestId('editor-number')).toBeInViewport();

  await page.keyboard.type('AB1');
  await expect(page.getByTestId('editor-number-error')).toHaveText('A number has 6 to 30 characters; this has 3');
  await fillWaybill(page, { 'cargo-packages-0': '0' });
  await expect(page.getByTestId(/-error$/)).toHaveText(['Enter at least 1 package']);
  await page.getByTestId('editor-number').focus();
  await page.getByTestId('editor-submit').click();
  await expect(page.getByTestId('cargo-packages-0-error')).toBeInViewport();
  await page.keyboard.type('2');
  await expect(page.getByTestId(/-error$/)).toHaveCount(0);
});

test('a phone needs 7 digits, and keeps its leading zero', async ({ page, apiAs }) => {
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page);
  for (const [phone, digits] of [
    ['call office', 0],
    ['12-34-56', 6],
  ] as const) {
    await fillFields(page, { 'editor-consignee-phone': phone });
    await page.getByTestId('editor-submit').click();
    await expect(page.getByTestId('editor-consignee-phone-error')).toHaveText(
      `A phone needs 7 to 20 digits; this has ${digits}`,
    );
  }
  await fillFields(page, { 'editor-consignee-phone': '021 5555 0100' });
  await page.getByTestId('editor-submit').click();
  await expectListed(page, 'TEST-0001', /submitted/i);
  expect(await (await apiAs('clerk')).find('SH01', 'TEST-0001')).toMatchObject([{ consigneePhone: '021 5555 0100' }]);
});

test('a doubtful amount or weight is flagged on leaving its field, and blocks a draft too', async ({ page }) => {
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page, { 'cargo-weight-0': '1,234' });
  await fillFields(page, { 'charges-freight': '100.000' });
  await expect(page.getByTestId('cargo-weight-0-error')).toContainText('thousands or decimals?');
  await page.getByTestId('editor-save-draft').click();
  await expect(page.getByTestId('charges-freight-error')).toContainText('thousands or decimals?');
  await fillFields(page, { 'cargo-weight-0': '1234', 'charges-freight': '1.234,56' });
  await page.getByTestId('editor-save-draft').click();
  await expectListed(page, 'TEST-0001', '1,234.56');
});

test('a keyboard-style scanner fills the number, and its Enter does not submit', async ({ page, apiAs }) => {
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page, { 'editor-number': '' });
  const number = page.getByTestId('editor-number');
  await number.pressSequentially('SH01250314-0007\r\n');
  await expectFields(page, { 'editor-number': 'SH01250314-0007' });

  await number.fill(']C100123456789012345675');
  await number.press('Enter');
  await expectFields(page, { 'editor-number': '00123456789012345675' });
  await expect(page.getByTestId('editor-customer-ref')).toBeFocused();

  await number.fill('91AB12\x1d92CD34');
  await number.press('Enter');
  await expect(page.getByTestId('editor-number-error')).toBeVisible();
  await expectFields(page, { 'editor-number': '91AB12\x1d92CD34' });
  expect(await (await apiAs('clerk')).find('SH01', 'Made-up Tailors')).toEqual([]);
});

test('two drafts with no number both save', async ({ page, apiAs }) => {
  await signIn(page, 'clerk', 'SH01');
  for (const name of ['Numberless One', 'Numberless Two']) {
    await page.getByTestId('waybill-add').click();
    await fillFields(page, { 'editor-consignee-name': name });
    await page.getByTestId('editor-save-draft').click();
    await expect(page.getByTestId('editor')).toHaveCount(0);
  }
  const api = await apiAs('clerk');
  await expect
    .poll(() => api.find('SH01', 'Numberless'))
    .toMatchObject(Array(2).fill({ number: null, status: 'draft' }));
});

for (const [timezoneId, now] of [
  ['America/Los_Angeles', '2025-03-14T23:30-07:00'],
  ['Asia/Shanghai', '2025-03-14T00:30+08:00'],
] as const) {
  test(`a date is the same day when stored and reopened in ${timezoneId}`, async ({ newDevice, apiAs }) => {
    const page = await newDevice({ timezoneId });
    await page.clock.setSystemTime(new Date(now));
    await signIn(page, 'clerk', 'SH01');
    await page.getByTestId('waybill-add').click();
    await expectFields(page, { 'editor-date': '2025-03-14' });
    await fillFields(page, { 'editor-date': '2025-03-01' });
    await fillWaybill(page, { 'editor-date': '2025-03-14' });
    await page.getByTestId('editor-submit').click();
    await expectListed(page, 'TEST-0001', '14 Mar');

    await page.getByTestId('waybill-row-TEST-0001').click();
    await expectFields(page, { 'editor-date': '2025-03-14' });
    expect(await (await apiAs('clerk')).find('SH01', 'TEST-0001')).toMatchObject([{ date: '2025-03-14' }]);
  });
}

test('Auto counts on, and a Submit that fails for another reason uses up no number', async ({ page }) => {
  await signIn(page, 'solo');
  await page.getByTestId('waybill-add').click();
  await page.getByTestId('editor-number-on-submit').click();
  await page.getByTestId('editor-submit').click();
  await expect(page.getByTestId('editor-dest-city-error')).toBeVisible();
  await expect(page.getByTestId('editor-number-error')).toHaveCount(0);

  await page.getByTestId('editor-number-auto').click();
  await expect(page.getByTestId('editor-number')).toHaveValue(/^NB01\d{6}-0001$/);
  await fillWaybill(page, { 'editor-number': '' });
  await page.getByTestId('editor-submit').click();
  await expect(page.getByTestId('toast')).toContainText(/Submitted NB01\d{6}-0002/);
  await expect(page).toHaveURL('/');

  await page.reload();
  await page.getByTestId('waybill-add').click();
  await expect(page.getByTestId('editor-number-on-submit')).toBeChecked();
});

test('two offline devices make different numbers, and of two that type the same one, one keeps a draft', async ({
  newDevice,
  apiAs,
}) => {
  const devices = [await newDevice(), await newDevice()];
  const made = [];
  for (const page of devices) {
    await signIn(page, 'clerk', 'SH01');
    const leased = page.waitForResponse(/lease/);
    await startWaybill(page);
    await leased;
    await page.context().setOffline(true);
    await page.getByTestId('editor-number-auto').click();
    await expect(page.getByTestId('editor-number')).toHaveValue(/^SH01\d{6}-[5-9]\d{3}$/);
    made.push(await page.getByTestId('editor-number').inputValue());
    await fillFields(page, { 'editor-number': 'SH01250314-0007' });
    await page.getByTestId('editor-submit').click();
    await expect(page.getByTestId('toast')).toContainText('waiting to sync');
  }
  expect(made[0]).not.toBe(made[1]);

  await Promise.all(devices.map((page) => page.context().setOffline(false)));
  const drafts = devices.map((page) => page.getByTestId('waybill-row-SH01250314-0007').filter({ hasText: /draft/i }));
  const counts = () => Promise.all(drafts.map((draft) => draft.count()));
  await expect.poll(async () => (await counts()).sort()).toEqual([0, 1]);
  const draft = drafts[(await counts()).indexOf(1)]!;
  const loser = draft.page();
  await draft.click();
  await expect(loser.getByTestId('editor-number-error')).toHaveText('Number already used');
  await expectFields(loser, { 'editor-consignee-name': 'Made-up Tailors', 'charges-freight': '200.00' });
  expect(await (await apiAs('clerk')).find('SH01', 'SH01250314-0007')).toMatchObject([{ status: 'submitted' }]);
});

test('a long form keeps its length as it scrolls, and Submit shows an error far down it', async ({ page, apiAs }) => {
  const cargoLines = Array.from({ length: 40 }, (_, at) => ({ name: `Goods ${at}`, packages: 1 }));
  const { number } = await (await apiAs('clerk')).save('SH01', { status: 'draft', cargoLines } as never);
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId(`waybill-row-${number}`).click();
  const gap = () =>
    page.evaluate(() => {
      const topOf = (id: string) => document.querySelector(`[data-testid="${id}"]`)!.getBoundingClientRect().top;
      return topOf('charges-freight') - topOf('editor-number');
    });
  await page.getByTestId('cargo-name-39').waitFor();
  const atFirst = await gap();
  for (const at of [10, 20, 39]) await page.getByTestId(`cargo-name-${at}`).click();
  expect(await gap()).toBe(atFirst);

  await fillFields(page, { 'cargo-weight-30': '1.2.3', 'editor-consignor-address': '1 Made-up Lane' });
  await page.getByTestId('editor-submit').click();
  await expect(page.getByTestId('cargo-weight-30')).toBeFocused();
  await expect(page.getByTestId('cargo-weight-30-error')).toBeInViewport({ ratio: 1 });
});

test('a letter is saved although no frame came between it and the tap', async ({ page, apiAs }) => {
  await signIn(page, 'clerk', 'SH01');
  await startWaybill(page);
  await page.getByTestId('editor-consignee-address').focus();
  await page.getByTestId('editor-submit').evaluate((submit: HTMLElement) => {
    document.execCommand('insertText', false, 'Gate 9');
    submit.click();
  });
  await expectListed(page, 'TEST-0001', /submitted/i);
  expect(await (await apiAs('clerk')).find('SH01', 'TEST-0001')).toMatchObject([{ consigneeAddress: 'Gate 9' }]);
});

test('pinyin composition, and a correction in mid-text, keep their cursor', async ({ page, context }) => {
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId('waybill-add').click();
  const devTools = await context.newCDPSession(page);
  await page.getByTestId('editor-consignee-name').click();
  for (const text of ['h', 'hua', 'huadong']) {
    await devTools.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  }
  await page.keyboard.insertText('华东');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('ab', { delay: 60 });
  await expectFields(page, { 'editor-consignee-name': '华ab东' });
  await waitUntilKept(page, '华ab东');
});
