import { loseSaves, rows, switchBranch } from './support/desk';
import { expect, signIn, TABLET, test } from './support/test';

const scroller = (page) => page.getByTestId('waybill-list');

async function scrollTo(page, testId) {
  await scroller(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByTestId(testId)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
}

test.describe('with more waybills than a device keeps', () => {
  test.use({ demoCount: 900 });

  async function oldestFirst(api) {
    const all = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await api.send(
        'GET',
        `/waybills?branchId=${api.branch('SH01').id}&limit=200${cursor && `&cursor=${cursor}`}`,
      );
      all.unshift(...page.items.reverse());
      cursor = page.nextCursor;
    }
    return all;
  }

  test('search finds part of a number, consignee or phone in the whole branch', async ({ page, apiAs }) => {
    const api = await apiAs('supervisor');
    const old = (await oldestFirst(api)).filter(({ status }) => status === 'submitted' || status === 'draft');
    const edit = (at, changes) => api.send('PUT', `/waybills/${old[at].id}`, { ...old[at], ...changes });
    await edit(0, { number: 'ANCIENT-77' });
    await edit(1, { number: 'BY-NAME', consigneeName: '示例 Zebra Works' });
    await edit(2, { number: 'BY-PHONE', consigneePhone: '+86 (21) 9876-5432' });
    await signIn(page, 'clerk', 'SH01');

    for (const [typed, found] of [
      ['cient-7', /ANCIENT-77/],
      ['ZEBRA', /BY-NAME/],
      ['21.98 765', /BY-PHONE/],
    ]) {
      await page.getByTestId('waybill-search').fill(typed);
      await expect(rows(page)).toHaveText([found]);
    }
    await page.getByTestId('waybill-filter-voided').click();
    await expect(page.getByTestId('waybill-empty')).toContainText('No waybills match');
    await page.getByRole('button', { name: 'Clear search' }).click();
    await expect(rows(page).first()).toContainText(/voided/i);
    await expect(rows(page).filter({ hasNotText: /voided/i })).toHaveCount(0);
  });

  test('a filter pages on to its oldest match', async ({ page, apiAs }) => {
    const oldest = (await oldestFirst(await apiAs('clerk'))).find(({ status }) => status === 'locked');
    await signIn(page, 'clerk', 'SH01');
    await page.getByTestId('waybill-filter-locked').click();
    await scrollTo(page, `waybill-row-${oldest.number}`);
    await expect(rows(page).filter({ hasNotText: /locked/i })).toHaveCount(0);
  });

  test('a text search pages on to its oldest match', async ({ page, apiAs }) => {
    const matches = (await oldestFirst(await apiAs('clerk'))).filter(({ number }) => number?.includes('-000'));
    expect(matches.length).toBeGreaterThan(100);
    await signIn(page, 'clerk', 'SH01');
    await page.getByTestId('waybill-search').fill('-000');
    await scrollTo(page, `waybill-row-${matches[0].number}`);
    await expect(rows(page).filter({ hasNotText: '-000' })).toHaveCount(0);
  });

  test('typing in a scrolled list keeps the focus, and shows the matches from their top', async ({ page, apiAs }) => {
    const newest = (await oldestFirst(await apiAs('clerk'))).findLast(({ number }) => number?.startsWith('SH01'));
    await signIn(page, 'clerk', 'SH01');
    await expect(rows(page).nth(8)).toBeAttached();
    await scroller(page).hover();
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByTestId(`waybill-row-${newest.number}`)).not.toBeInViewport();

    await page.getByTestId('waybill-search').click();
    await page.keyboard.type('SH01', { delay: 150 });
    await expect(page.getByTestId('waybill-search')).toHaveValue('SH01');
    await expect(page.getByTestId(`waybill-row-${newest.number}`)).toBeInViewport();
  });

  test('a switch from deep in one branch shows the other from its top, and it scrolls on', async ({ page, apiAs }) => {
    const { number } = await (await apiAs('clerk')).save('HZ01');
    await signIn(page, 'clerk', 'HZ01');
    await expect(page.getByTestId(`waybill-row-${number}`)).toBeVisible();
    await switchBranch(page, 'SH01');
    await expect(rows(page).nth(8)).toBeAttached();
    await scroller(page).hover();
    await page.mouse.wheel(0, 3_000);
    await expect.poll(() => scroller(page).evaluate((list) => list.scrollTop)).toBeGreaterThan(2_000);

    await switchBranch(page, 'HZ01');
    await expect(page.getByTestId(`waybill-row-${number}`)).toBeInViewport();
    await expect(rows(page).nth(8)).toBeAttached();
  });

  test('rows keep coming while the list moves, and the branch picker leaves the reader’s place', async ({ page }) => {
    await signIn(page, 'clerk', 'SH01');
    await expect(rows(page).nth(8)).toBeAttached();
    const reading = await scroller(page).evaluate(async (list) => {
      for (let frame = 0; frame < 120; frame++) {
        list.scrollTop += 20;
        await new Promise(requestAnimationFrame);
      }
      const inView = (row) => Math.abs(row.getBoundingClientRect().top - 400) < 80;
      return [...list.querySelectorAll('[data-testid^="waybill-row-"]')].find(inView)?.dataset.testid;
    });
    expect(reading).toBeDefined();

    await page.getByTestId('branch-switch').click();
    await page.getByTestId('branch-option-SH01').click();
    await expect(page.getByTestId('branch-picker')).toBeHidden();
    await expect(page.getByTestId(reading)).toBeInViewport();
  });

  test('paging reaches the oldest waybill, and a refresh keeps the reader’s place', async ({ page, apiAs }) => {
    const api = await apiAs('clerk');
    const [oldest] = await oldestFirst(api);
    const last = `waybill-row-${oldest.number ?? oldest.id}`;
    await signIn(page, 'clerk', 'SH01');
    await scrollTo(page, last);

    await page.mouse.wheel(0, -600);
    await expect(page.getByTestId(last)).not.toBeInViewport();
    const reading = await rows(page).evaluateAll(
      (all) => all.find((row) => Math.abs(row.getBoundingClientRect().top - 400) < 80).dataset.testid,
    );
    for (let added = 0; added < 8; added++) await api.save('SH01');
    await Promise.all([page.waitForResponse(/waybills\?.*updatedSince/), page.getByTestId('waybill-refresh').click()]);
    await expect(page.getByTestId('waybill-age')).toContainText('Updated');
    await expect(page.getByTestId(reading)).toBeInViewport();
  });
});

test('a refresh never drops a pending edit', async ({ page, apiAs }) => {
  const api = await apiAs('solo');
  await api.save('NB01', { number: 'EDITED-1', status: 'draft' });
  await signIn(page, 'solo');
  await loseSaves(page);
  await page.getByTestId('waybill-row-EDITED-1').click();
  await page.getByTestId('editor-consignee-name').fill('Made-up Pending');
  await page.getByTestId('editor-save-draft').click();

  await api.save('NB01', { number: 'NEWER-01' });
  await page.getByTestId('waybill-refresh').click();
  await expect(page.getByTestId('waybill-row-NEWER-01')).toBeVisible();
  await expect(page.getByTestId('waybill-row-EDITED-1')).toContainText(/Made-up Pending.*Unsynced/);
});

test('a list that fails to load says so, and can be tried again', async ({ page, context }) => {
  await context.route('**/api/waybills?*', (route) => route.fulfill({ status: 500 }));
  await signIn(page, 'clerk', 'SH01');
  await expect(page.getByText('The waybills could not be loaded')).toBeVisible();
  await context.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(rows(page).first()).toBeVisible();
});

test('a wide screen edits a waybill beside the list', async ({ page, apiAs }) => {
  const api = await apiAs('solo');
  for (const number of ['LEFT-001', 'LEFT-002']) await api.save('NB01', { number, status: 'draft' });
  await page.setViewportSize(TABLET);
  await signIn(page, 'solo');
  await page.getByTestId('waybill-row-LEFT-001').click();
  await page.getByTestId('editor-consignee-name').fill('Made-up Beside');
  await page.getByTestId('waybill-row-LEFT-002').click();
  await page.getByTestId('confirm-no').click();
  await page.getByTestId('editor-save-draft').click();
  await expect(page.getByTestId('toast')).toContainText('Draft saved');
  await expect(page.getByTestId('waybill-row-LEFT-001')).toContainText('Made-up Beside');

  await page.getByTestId('waybill-row-LEFT-002').click();
  await expect(page.getByTestId('waybill-pane').getByTestId('editor-number')).toHaveValue('LEFT-002');
});
