import { expect, signIn, test } from './support/test';

test('Tab goes through recycled rows in the order that they are seen', async ({ page, apiAs }) => {
  const api = await apiAs('solo');
  await api.save('NB01', { number: 'FIRST-1', status: 'draft' });
  await signIn(page, 'solo');
  await expect(page.getByTestId('waybill-row-FIRST-1')).toBeVisible();
  for (const number of ['SECOND-2', 'THIRD-3']) {
    await api.save('NB01', { number, status: 'draft' });
    await page.getByTestId('waybill-refresh').click();
    await expect(page.getByTestId(`waybill-row-${number}`)).toBeVisible();
  }

  await page.getByTestId('waybill-row-THIRD-3').focus();
  for (const number of ['SECOND-2', 'FIRST-1']) {
    await page.keyboard.press('Tab');
    await expect(page.getByTestId(`waybill-row-${number}`)).toBeFocused();
  }
});
