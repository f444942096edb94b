import { randomUUID } from 'node:crypto';

import { expect, expectAccessible, signIn, test, waitForOfflineCopy } from './support/test';

const NAME = 'Made-up Ropeworks';

async function scene(apiAs) {
  const api = await apiAs('supervisor');
  const party = await api.send('POST', '/parties', {
    id: randomUUID(),
    type: 'consignee',
    name: NAME,
    phone: '(021) 5555-0177',
  });
  const stored = async () =>
    (await api.send('GET', `/parties?updatedSince=${party.updatedAt}`)).items.find(({ id }) => id === party.id);
  const changeElsewhere = (changes) => api.send('PUT', `/parties/${party.id}`, { ...party, ...changes });
  return { api, party, stored, changeElsewhere };
}

async function search(page, q) {
  await page.getByTestId('tab-parties').click();
  await page.getByTestId('party-search').fill(q);
  return page.getByTestId(`party-row-${NAME}`);
}

test('a clerk searches and filters the parties, and can change none', async ({ page, apiAs }) => {
  await scene(apiAs);
  await signIn(page, 'clerk', 'SH01');
  const row = await search(page, '55550177');
  await expect(row).toBeVisible();
  await expect(page.getByText(/saved · Updated/)).toBeVisible();
  await expect(page.getByTestId('party-add')).toHaveCount(0);
  await expectAccessible(page);

  await page.getByTestId('party-filter-consignor').click();
  await expect(page.getByTestId('party-empty')).toBeVisible();
  await page.getByTestId('party-filter-consignee').click();
  await row.click();
  await expect(page.getByTestId('party-name')).not.toBeEditable();
  await expect(page.getByTestId('party-save')).toHaveCount(0);
});

test('a supervisor creates a party, and is asked before typing is lost', async ({ page, apiAs }) => {
  await signIn(page, 'supervisor', 'SH01');
  const row = await search(page, 'ropeworks');
  await page.getByTestId('party-add').click();
  await page.getByTestId('party-phone').fill('12-34');
  await page.getByTestId('party-save').click();
  await expect(page.getByTestId('party-name-error')).toHaveText('Enter a name');
  await expect(page.getByTestId('party-phone-error')).toContainText('7 to 20 digits');
  await expectAccessible(page);

  await page.goBack();
  await page.getByTestId('confirm-no').click();
  await page.getByTestId('party-type-consignee').click();
  await page.getByTestId('party-name').fill(NAME);
  await page.getByTestId('party-contact').fill('李伟');
  await page.getByTestId('party-phone').fill('021 5555 0100');
  await page.getByTestId('party-address').fill('1 Sample Road');
  await page.getByTestId('party-city').click();
  await page.getByTestId('picker-search').fill('HZ');
  await page.getByTestId('picker-option-0').click();
  const since = new Date().toISOString();
  await page.getByTestId('party-save').click();

  await expect(row).toContainText(/021 5555 0100 · .+ · 李伟/);
  await expect(row).toBeVisible();
  const api = await apiAs('supervisor');
  const created = async () =>
    (await api.send('GET', `/parties?updatedSince=${since}`)).items.filter(({ name }) => name === NAME);
  await expect.poll(created).toMatchObject([{ type: 'consignee', address: '1 Sample Road', version: 1 }]);
});

test('a deleted party leaves the list, and its waybills keep their text', async ({ page, apiAs }) => {
  const { api, party, stored } = await scene(apiAs);
  const waybill = await api.save('SH01', { consigneeId: party.id, consigneeName: NAME });
  await signIn(page, 'supervisor', 'SH01');
  await (await search(page, NAME)).click();
  await page.getByTestId('party-delete').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('party-empty')).toBeVisible();
  await expect.poll(stored).toMatchObject({ deleted: true });
  expect(await api.send('GET', `/waybills/${waybill.id}`)).toEqual(waybill);
});

test('a conflict shows both copies, and keeps both people’s changes', async ({ page, apiAs }) => {
  const { stored, changeElsewhere } = await scene(apiAs);
  await signIn(page, 'supervisor', 'SH01');
  await (await search(page, NAME)).click();
  await page.getByTestId('party-contact').fill('Mine');
  await page.getByTestId('party-address').fill('My road');
  await changeElsewhere({ contact: 'Theirs', phone: '021 5555 0188' });
  await page.getByTestId('party-save').click();

  await expect(page.getByTestId('party-conflict-phone-theirs')).toBeChecked();
  await expect(page.getByTestId('party-conflict-contact-mine')).toBeChecked();
  await expectAccessible(page);
  await page.getByTestId('party-conflict-contact-theirs').click();
  await page.getByTestId('party-conflict-save').click();
  await expect(page.getByTestId('party-editor')).toHaveCount(0);
  await expect
    .poll(stored)
    .toMatchObject({ contact: 'Theirs', phone: '021 5555 0188', address: 'My road', version: 3 });
});

test('a party edit made offline syncs once', async ({ page, apiAs, server }) => {
  const { stored } = await scene(apiAs);
  await signIn(page, 'supervisor', 'SH01');
  const row = await search(page, NAME);
  await row.click();
  await waitForOfflineCopy(page);
  await server.stop();
  await page.getByTestId('party-contact').fill('Offline');
  await page.getByTestId('party-save').click();
  await expect(row).toContainText('Unsynced');
  await expect(row).toBeVisible();

  await server.start();
  await page.reload();
  await page.getByTestId('party-search').fill(NAME);
  await expect(row).toContainText('Offline');
  await expect(row).not.toContainText('Unsynced');
  expect(await stored()).toMatchObject({ contact: 'Offline', version: 2 });
});
