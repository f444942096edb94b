import { rows, saveDraft, storedText } from './support/desk';
import { PASSWORD } from './support/demo-server';
import { expect, expectAccessible, signIn, test, waitForOfflineCopy } from './support/test';

async function goOffline(page) {
  await signIn(page, 'clerk', 'SH01');
  await rows(page).first().waitFor();
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
}

/** Replaces a stored value, and gives what was there. */
function replaceStored(page, key, text) {
  return page.evaluate(
    async ([key, text]) => {
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const values = (await done(indexedDB.open('waybills'))).transaction('values', 'readwrite').objectStore('values');
      const before = await done(values.get(key));
      await done(values.put(text, key));
      return before;
    },
    [key, text],
  );
}

test('acceptance 9: Offline draft', async ({ page, context, server, apiAs }) => {
  await goOffline(page);
  await saveDraft(page, 'OFFLINE-1');
  await expect(page.getByTestId('sync-banner')).toHaveText('Offline – 1 changes pending');

  await server.stop();
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByTestId('sync-banner')).toHaveText('Offline – 1 changes pending');
  await expect(page.getByTestId('waybill-row-OFFLINE-1')).toContainText('Unsynced');

  await server.start();
  await expect(page.getByTestId('sync-banner')).toHaveCount(0);
  expect(await (await apiAs('clerk')).find('SH01', 'OFFLINE-1')).toMatchObject([{ status: 'draft', version: 1 }]);
});

test('offline the app starts, lists, searches and says how old its records are', async ({ page, apiAs }) => {
  await (await apiAs('clerk')).save('SH01', { number: 'CACHED-1', consigneeName: 'Made-up Kettles' });
  await signIn(page, 'clerk', 'SH01');
  await expect.poll(() => storedText(page)).toContain('Made-up Kettles');
  await expect.poll(() => storedText(page)).toMatch(/"cache\|[^"]*parties/);
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 2.5 * 3_600_000);
  await page.reload();

  await expect(rows(page).nth(2)).toBeVisible();
  await page.getByTestId('waybill-search').fill('kettle');
  await expect(rows(page)).toHaveText([/CACHED-1/]);
  await expect(page.getByText('Searching this device only')).toBeVisible();
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('settings-ages')).toContainText(/Waybills2 h.*Parties2 h.*Cities2 h.*Branches2 h/);
});

test('the queue tells each change’s story, and retries, opens and discards', async ({ page, context, apiAs }) => {
  const api = await apiAs('clerk');
  const item = (number) => page.getByRole('group', { name: number });
  await goOffline(page);
  await saveDraft(page, 'CLASH-01');
  await saveDraft(page, 'LATER-01');
  await api.save('HZ01', { number: 'CLASH-01' });
  await page.getByTestId('sync-banner').click();
  await expect(item('LATER-01')).toContainText(/SH01 · Shanghai Hongqiao.*Waiting.*Save draft · Not tried yet/);

  const isLater = (route) => route.request().postData()?.includes('LATER-01');
  await context.route('**/api/waybills/*', (route) =>
    isLater(route) ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await context.setOffline(false);
  await expect(item('CLASH-01')).toContainText(/Refused.*Number already used/);
  await expect(item('LATER-01')).toContainText(/\d attempt.*The server is busy/);
  await expectAccessible(page);
  await context.unrouteAll();
  await item('LATER-01').getByTestId('queue-retry').click();
  await expect(item('LATER-01')).toHaveCount(0);

  await page.getByTestId('queue-open').click();
  await expect(page.getByTestId('editor-number')).toHaveValue('CLASH-01');
  await page.getByTestId('editor-back').click();
  await page.getByTestId('queue-discard').click();
  await page.getByTestId('confirm-no').click();
  await page.getByTestId('queue-discard').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('queue-empty')).toBeVisible();
  expect(await api.find('SH01', 'CLASH-01')).toEqual([]);
  expect(await api.find('SH01', 'LATER-01')).toHaveLength(1);
});

test('unreadable work leads to the recovery screen, and is never overwritten', async ({ page }) => {
  await goOffline(page);
  await saveDraft(page, 'RESCUE-1');
  const [key] = /work\|[^"]*\|queue\|[^"]+/.exec(await storedText(page));
  const intact = await replaceStored(page, key, 'half a val');
  await page.reload();
  await expect(page.getByTestId('recovery-screen')).toContainText('half a val');
  await expectAccessible(page);

  expect(await replaceStored(page, key, intact)).toBe('half a val');
  await page.getByTestId('recovery-retry').click();
  await expect(page.getByTestId('waybill-row-RESCUE-1')).toBeVisible();

  await saveDraft(page, 'RESCUE-2');
  await replaceStored(page, key, 'half a val');
  await page.reload();
  await page.getByTestId('recovery-set-aside').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('waybill-row-RESCUE-2')).toBeVisible();
  await expect(page.getByTestId('sync-banner')).toContainText('1 changes pending');
  expect(await storedText(page)).toContain('half a val');
});

test('an expired session keeps the queue for its user', async ({ page, context, integration, apiAs }) => {
  await goOffline(page);
  await saveDraft(page, 'EXPIRED-1');
  // Setting a password ends the user's sessions.
  await integration('PUT', '/integration/users/clerk@demo.test', {
    name: 'Lin Yue',
    role: 'clerk',
    password: PASSWORD,
  });
  await context.setOffline(false);
  await expect(page.getByTestId('sign-in-expired')).toBeVisible();
  await expect(page.getByTestId('sign-in-email')).toHaveValue('clerk@demo.test');

  await signIn(page, 'clerk');
  await expect(page.getByTestId('waybill-row-EXPIRED-1')).toBeVisible();
  await expect(page.getByTestId('sync-banner')).toHaveCount(0);
  expect(await (await apiAs('clerk')).find('SH01', 'EXPIRED-1')).toHaveLength(1);
});
