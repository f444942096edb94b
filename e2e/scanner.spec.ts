import { test } from './support/camera';
import { expect, expectAccessible, signIn, waitForOfflineCopy } from './support/test';

test.beforeEach(({ page }) => signIn(page, 'clerk', 'SH01'));

async function scan(page, button = 'editor-number-scan') {
  await page.getByTestId(button).click();
}

async function expectScanned(page, text, field = 'editor-number') {
  await expect(page.getByTestId(field)).toHaveValue(text);
  await expect(page.getByTestId('scanner')).toHaveCount(0);
}

test('acceptance 4: Scan fill', async ({ page, holdUp }) => {
  await holdUp('Sh01250314-0007', { format: 'Code128' });
  await page.getByTestId('waybill-add').click();
  await scan(page);
  await expectScanned(page, 'Sh01250314-0007');
  await expect(page.getByTestId('editor-number-error')).toHaveCount(0);
});

test('each format fills the calling field with its exact text, and the camera is then let go', async ({
  page,
  holdUp,
}) => {
  await page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  await page.getByTestId('waybill-add').click();
  for (const [format, text] of [
    ['EAN13', '6901234567892'],
    ['EAN13', '0012345678905'],
    ['Code39', '00PO-7731'],
    ['QRCode', '订单 PO/2025/0314'],
    ['Code128', 'po-0042'],
  ]) {
    await holdUp(text, { format });
    await scan(page, 'editor-customer-ref-scan');
    await expectScanned(page, text, 'editor-customer-ref');
  }
  await expect(page.getByTestId('editor-number')).toHaveValue('');
  await expect
    .poll(() => page.evaluate(() => [...new Set(tracks.map((track) => track.readyState))]))
    .toEqual(['ended']);
});

test('what a scanner adds is dropped, and a code that is no number stays whole with an error', async ({
  page,
  holdUp,
}) => {
  await page.getByTestId('waybill-add').click();
  const gs1 = { format: 'Code128', options: 'gs1' };
  for (const [label, options, text, error] of [
    ['(00)123456789012345675', gs1, '00123456789012345675'],
    ['(91)AB12(92)CD34', gs1, '91AB12\x1d92CD34', /./],
    ['SH01250314-0007\r\n', { format: 'QRCode' }, 'SH01250314-0007'],
    ['A'.repeat(32), { format: 'Code128' }, 'A'.repeat(32), /this has 32/],
    ['https://example.test/pay', { format: 'QRCode' }, 'https://example.test/pay', /letters, digits/],
  ]) {
    await holdUp(label, options);
    await scan(page);
    await expectScanned(page, text);
    const shown = page.getByTestId('editor-number-error');
    await (error ? expect(shown).toHaveText(error) : expect(shown).toHaveCount(0));
  }
  expect(page.context().pages()).toHaveLength(1);
});

test('scan-to-find opens the one match, also without an EAN-13’s padding, and says when there is none', async ({
  page,
  holdUp,
  apiAs,
}) => {
  await (await apiAs('clerk')).save('SH01', { number: '012345678905' });
  await holdUp('NO-SUCH-NUMBER', { format: 'Code128' });
  await scan(page, 'waybill-scan');
  await expect(page.getByText(/No waybill/).first()).toBeVisible();

  await holdUp('0012345678905', { format: 'EAN13' });
  await scan(page, 'waybill-scan');
  await expectScanned(page, '012345678905');
});

test('the first scan works with the server out of reach', async ({ page, holdUp, server }) => {
  await waitForOfflineCopy(page);
  await server.stop();
  await holdUp('OFFLINE-0001', { format: 'Code128' });
  await page.getByTestId('waybill-add').click();
  await scan(page);
  await expectScanned(page, 'OFFLINE-0001');
});

test('after 20 seconds without a read the clerk can try again or type', async ({ page, holdUp }) => {
  await page.getByTestId('waybill-add').click();
  await page.clock.install();
  await scan(page);
  await page.locator('video').waitFor();
  await page.getByTestId('scanner-torch').click();
  await expect(page.getByTestId('scanner-torch')).toBeChecked();
  await page.clock.fastForward(20_000);
  await expect(page.getByText('Try again or type it')).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('scanner-type').click();
  await expect(page.getByTestId('scanner-manual')).toBeFocused();
  await holdUp('SECOND-TRY', { format: 'Code39' });
  await page.getByTestId('scanner-retry').click();
  await expectScanned(page, 'SECOND-TRY');
});
