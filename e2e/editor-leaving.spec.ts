import { expectFields, expectListed, fillFields, startWaybill, waitUntilKept } from './support/editor';
import { expect, signIn, TABLET, test } from './support/test';

const TYPED = { 'editor-consignee-name': 'Li Wei Made-up' };

for (const way of ['the back button', 'the browser’s back']) {
  test(`${way} asks before unsaved edits are left`, async ({ page }) => {
    const leave = () =>
      way === 'the back button' ? page.getByTestId('editor-back').click() : page.evaluate(() => history.back());
    await signIn(page, 'clerk', 'SH01');
    await page.getByTestId('waybill-add').click();
    await fillFields(page, TYPED);
    await waitUntilKept(page, 'Li Wei Made-up');

    await leave();
    await page.getByTestId('confirm-no').click();
    await expectFields(page, TYPED);
    await expect(page).toHaveURL('/waybill/new');

    await leave();
    await page.getByTestId('confirm-yes').click();
    await expect(page.getByTestId('editor')).toHaveCount(0);
    await expect(page).toHaveURL('/');
    await expect(page.getByTestId('waybill-unsaved')).toHaveCount(0);

    await page.getByTestId('waybill-add').click();
    await fillFields(page, TYPED);
    await fillFields(page, { 'editor-consignee-name': '' });
    await leave();
    await expect(page.getByTestId('editor')).toHaveCount(0);
  });
}

test('closing the tab asks first, and what was typed is offered on the next launch', async ({
  page,
  context,
  apiAs,
}) => {
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId('waybill-add').click();
  await fillFields(page, { 'cargo-weight-0': '1,234', ...TYPED });
  await waitUntilKept(page, 'Li Wei Made-up');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).accept();

  const relaunched = await context.newPage();
  await relaunched.goto('/waybill/new');
  await expect(relaunched.getByTestId('editor-kept')).toContainText('Li Wei Made-up');
  await relaunched.getByTestId('editor-kept-resume').click();
  await expectFields(relaunched, { 'cargo-weight-0': '1,234', ...TYPED });
  await fillFields(relaunched, { 'cargo-weight-0': '1234' });
  await relaunched.getByTestId('editor-save-draft').click();
  await expect(relaunched.getByTestId('waybill-list')).toContainText('Li Wei Made-up');
  await expect(relaunched.getByTestId('waybill-unsaved')).toHaveCount(0);
  expect(await (await apiAs('clerk')).find('SH01', 'Li Wei Made-up')).toHaveLength(1);
});

test('edits to a saved waybill come back after a reload', async ({ page, apiAs }) => {
  const { number } = await (await apiAs('clerk')).save('SH01');
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId(`waybill-row-${number}`).click();
  await fillFields(page, TYPED);
  await waitUntilKept(page, 'Li Wei Made-up');
  await page.reload();

  await expect(page.getByTestId('editor-resumed')).toBeVisible();
  await expectFields(page, TYPED);
  await page.getByTestId('editor-discard').click();
  await page.getByTestId('confirm-yes').click();
  await expectFields(page, { 'editor-consignee-name': 'Sample Hardware' });
  await expect(page.getByTestId('editor-resumed')).toHaveCount(0);
});

test('on a tablet another row or branch asks first, and a save keeps the pane open', async ({ page, apiAs }) => {
  const api = await apiAs('clerk');
  const [first, second] = [await api.save('SH01'), await api.save('SH01')];
  await page.setViewportSize(TABLET);
  await signIn(page, 'clerk', 'SH01');
  await page.getByTestId(`waybill-row-${first.number}`).click();
  await fillFields(page, TYPED);

  await page.getByTestId(`waybill-row-${second.number}`).click();
  await page.getByTestId('confirm-no').click();
  await page.getByTestId('branch-switch').click();
  await page.getByTestId('branch-option-HZ01').click();
  await page.getByTestId('confirm-no').click();
  await page.keyboard.press('Escape');
  await expectFields(page, { 'editor-number': first.number!, ...TYPED });

  await page.getByTestId('editor-submit').click();
  await expect(page.getByTestId(`waybill-row-${first.number}`)).toContainText('Li Wei Made-up');
  await expect(page.getByTestId('editor-history')).toContainText('Consignee: Sample Hardware → Li Wei Made-up');
  await page.getByTestId(`waybill-row-${second.number}`).click();
  await expectFields(page, { 'editor-number': second.number! });

  await startWaybill(page);
  await page.getByTestId('editor-submit').click();
  await expectListed(page, 'TEST-0001', /submitted/i);
});

test('a link to another branch’s waybill offers to switch, and one that may not be seen reveals nothing', async ({
  page,
  apiAs,
}) => {
  const api = await apiAs('supervisor');
  const [mine, foreign] = [await api.save('HZ01'), await api.save('NB01')];
  await signIn(page, 'clerk', 'SH01');

  await page.goto(`/waybill/${foreign.id}`);
  await expect(page.getByTestId('editor-missing')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/NB01|Ningbo Port|Sample Hardware/);

  await page.goto(`/waybill/${mine.id}`);
  await page.getByTestId('editor-switch-branch').click();
  await expectFields(page, { 'editor-number': mine.number! });
  await expect(page.getByTestId('editor')).toContainText('Hangzhou Xiaoshan · HZ01');
  await page.getByTestId('editor-back').click();
  await expectListed(page, mine.number!, /submitted/i);
});

test('choosing another row while a save waits for the server asks nothing', async ({ page, context, apiAs }) => {
  const api = await apiAs('solo');
  for (const number of ['PANE-01', 'PANE-02']) await api.save('NB01', { number });
  await page.setViewportSize(TABLET);
  await signIn(page, 'solo');
  await page.getByTestId('waybill-row-PANE-01').click();
  await page.getByTestId('editor-remarks').fill('Fragile');
  await context.route('**/api/waybills/*', (route) =>
    route.request().method() === 'PUT' ? undefined : route.continue(),
  );

  await page.getByTestId('editor-submit').click();
  await page.getByTestId('waybill-row-PANE-02').click();
  await expect(page.getByTestId('editor-number')).toHaveValue('PANE-02');
  await expect(page.getByTestId('waybill-row-PANE-01')).toContainText('Unsynced');
});
