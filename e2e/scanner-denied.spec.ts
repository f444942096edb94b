import { expect, expectAccessible, signIn, test } from './support/test';

test.use({
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'] }),
});

test('acceptance 5: Camera denied', async ({ page }) => {
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId('waybill-add').click();
  await page.getByTestId('editor-number-scan').click();
  await expect(page.getByTestId('scanner-denied')).toContainText('Scanning needs the camera’s permission');
  await expectAccessible(page);

  await page.getByTestId('scanner-manual').fill('SH01250314-0007');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('scanner')).toHaveCount(0);
  await expect(page.getByTestId('editor-number')).toHaveValue('SH01250314-0007');
});
