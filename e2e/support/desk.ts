import { expect, type Locator, type Page } from '@playwright/test';

export const rows = (page: Page): Locator => page.getByTestId(/^waybill-row-/);

/** The two taps of a switch. It does not wait for the outcome, since a question may come first. */
export async function tapBranch(page: Page, code: string): Promise<void> {
  await page.getByTestId('branch-switch').click();
  await page.getByTestId(`branch-option-${code}`).click();
}

export async function switchBranch(page: Page, code: string): Promise<void> {
  await tapBranch(page, code);
  await expect(page.getByTestId('branch-switch')).toContainText(code);
  await expect(page.getByTestId('branch-picker')).toHaveCount(0);
}

/** From the list and back to it. */
export async function saveDraft(page: Page, number: string): Promise<void> {
  await page.getByTestId('waybill-add').click();
  await page.getByTestId('editor-number').fill(number);
  await page.getByTestId('editor-consignee-name').fill('Made-up Tailors');
  await page.getByTestId('editor-save-draft').click();
  await expect(page.getByTestId('editor')).toHaveCount(0);
}

export async function signOut(page: Page): Promise<void> {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('sign-out').click();
}

/** All that the browser has stored, as text. */
export async function storedText(page: Page): Promise<string> {
  return JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
}

/** Reads still reach the server, but no save of a waybill does, until the context's routes are removed. */
export async function loseSaves(page: Page): Promise<void> {
  await page
    .context()
    .route('**/api/waybills/*', (route) => (route.request().method() === 'PUT' ? route.abort() : route.continue()));
}
