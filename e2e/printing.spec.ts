import { readPdf } from './support/codes';
import { expect, expectAccessible, signIn, test, waitForOfflineCopy } from './support/test';

const NAMES = ['Consignee sign-off copy', 'Internal operations copy', 'Customer copy', 'Company copy'];
const partOf = ({ text }) => NAMES.filter((name) => text.includes(name)).join();
const codesOf = (number) => [`Code128:${number}`, `QRCode:${number}`];

async function openSheet(page, number, untick = []) {
  await page.getByTestId(`waybill-row-${number}`).click();
  await page.getByTestId('editor-print').click();
  for (const part of untick) await page.getByTestId(`print-part-${part}`).click();
}

/** Presses Print, and gives a way to put what went to the dialog on paper. */
async function print(page) {
  await page.getByTestId('print-start').click();
  await page.getByTestId('print-printed').waitFor();
  const html = await page.getByTestId('print-frame').getAttribute('srcdoc');
  return async (format = 'A4') => {
    const printer = await page.context().newPage();
    await printer.setContent(html);
    const pdf = await printer.pdf({ format });
    await printer.close();
    return readPdf(pdf);
  };
}

test('acceptance 12: Print set', async ({ page, apiAs }) => {
  const api = await apiAs('clerk');
  const { id, number } = await api.save('SH01', { consigneeName: '示例五金店' });
  await signIn(page, 'clerk', 'SH01');
  await openSheet(page, number, ['operations', 'customer']);
  await expectAccessible(page);
  const onPaper = await print(page);

  for (const format of ['A4', 'Letter']) {
    const pages = await onPaper(format);
    expect(pages.map(partOf)).toEqual(['Consignee sign-off copy', 'Company copy']);
    expect(pages.map(({ codes }) => codes)).toEqual([codesOf(number), codesOf(number)]);
    expect(pages.map(({ text }) => text.includes('signature'))).toEqual([true, false]);
  }
  await expect(page.getByTestId('print-frame').contentFrame().getByText('示例五金店')).toHaveCount(2);
  expect((await api.send('GET', `/waybills/${id}`)).printCount).toBe(0);
  await page.getByTestId('print-printed').click();
  await expect(page.getByTestId('print-frame')).toHaveCount(0);
  await expect.poll(() => api.send('GET', `/waybills/${id}`)).toMatchObject({ printCount: 1, version: 1 });
});

test('Print is offered after Submit, repeats each part, and counts nothing when it did not print', async ({
  page,
  apiAs,
}) => {
  const api = await apiAs('clerk');
  const { id, number } = await api.save('SH01', { status: 'draft' });
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId(`waybill-row-${number}`).click();
  await page.getByTestId('editor-submit').click();
  await page.getByTestId('toast-action').click();
  await page.getByTestId('print-copies-2').click();
  const pages = await (await print(page))();
  expect(pages.map(partOf)).toEqual(NAMES.flatMap((name) => [name, name]));

  await page.getByTestId('print-not-printed').click();
  await expect(page.getByTestId('print-help')).toContainText('same Wi-Fi network');
  await expectAccessible(page);
  expect(await api.send('GET', `/waybills/${id}`)).toMatchObject({ status: 'submitted', printCount: 0 });
});

const lines = (count, line) => Array.from({ length: count }, (_, at) => line(at));

for (const [name, changes, wholeText] of [
  [
    'a 30-character number, 40 cargo lines and an address without spaces',
    {
      number: 'aB-cD-eF-gH-iJ-kL-mN-oP-qR-sTu',
      consigneeAddress: 'Road'.repeat(50),
      cargoLines: lines(40, (at) => ({ name: `Crate<${at}>`, packages: 1 })),
    },
    ['Road'.repeat(50), ...lines(40, (at) => `Crate<${at}>`)],
  ],
  [
    'the longest text that every field allows',
    {
      customerRef: 'W'.repeat(200),
      consignorName: 'W'.repeat(200),
      consignorAddress: 'WWWWWWWWWWWWWW '.repeat(33),
      consigneeName: '货'.repeat(200),
      consigneeAddress: '路'.repeat(500),
      remarks: `${'注'.repeat(1900)}\n${'x\n'.repeat(40)}`,
      cargoLines: lines(8, (at) => ({ name: 'M货m8'[at % 4].repeat(200), packages: 999_999, weightKg: 99_999_999.99 })),
      ledgerLines: lines(6, () => ({
        direction: 'receivable',
        counterparty: 'O'.repeat(200),
        label: '费'.repeat(200),
        amountCents: 1,
      })),
    },
    ['W'.repeat(14 * 33), 'M'.repeat(200), 'm'.repeat(200)],
  ],
]) {
  test(`nothing is clipped and every page is labelled with ${name}`, async ({ page, apiAs }) => {
    const { number } = await (await apiAs('clerk')).save('SH01', changes);
    await signIn(page, 'clerk', 'SH01');
    await openSheet(page, number, ['operations', 'customer']);
    const onPaper = await print(page);

    for (const format of ['A4', 'Letter']) {
      const pages = await onPaper(format);
      for (const part of [NAMES[0], NAMES[3]]) {
        const own = pages.filter((sheet) => partOf(sheet) === part);
        expect(own.length).toBeGreaterThan(1);
        own.forEach(({ text }, at) => expect(text).toContain(`Page ${at + 1} of ${own.length}`));
        const whole = own.map(({ text }) => text.replaceAll(' ', '')).join();
        for (const text of wholeText) expect(whole).toContain(text);
      }
      for (const { codes } of pages) expect(codes).toEqual(codesOf(number));
      expect(pages.filter(({ text }) => /Received in good order.*signature/i.test(text))).toHaveLength(1);
    }
  });
}

test('a print made offline is marked UNSYNCED and is counted once', async ({ page, apiAs }) => {
  const api = await apiAs('clerk');
  const { id, number } = await api.save('SH01');
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId(`waybill-row-${number}`).waitFor();
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
  await openSheet(page, number);
  await expect(page.getByTestId('print-marks')).toContainText('UNSYNCED');
  for (const { text, codes } of await (
    await print(page)
  )()) {
    expect(text).toContain('UNSYNCED');
    expect(codes).toEqual(codesOf(number));
  }
  await page.getByTestId('print-printed').click();
  await page.getByTestId('editor-back').click();
  await expect(page.getByTestId('sync-banner')).toContainText('1 changes pending');

  await page.context().setOffline(false);
  await expect.poll(async () => (await api.send('GET', `/waybills/${id}`)).printCount).toBeGreaterThan(0);
  await expect(page.getByTestId('sync-banner')).toHaveCount(0);
  expect(await api.send('GET', `/waybills/${id}`)).toMatchObject({ printCount: 1, version: 1 });
});
