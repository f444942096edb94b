import type { Page } from '@playwright/test';

import { PASSWORD, USERS, type DemoUser } from './demo-server';

/** Signs in through the screen and ends on the waybill list. A user of one branch needs no `branchCode`. */
export async function signIn(page: Page, user: DemoUser, branchCode?: string): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByTestId('sign-in-email').fill(USERS[user]);
  await page.getByTestId('sign-in-password').fill(PASSWORD);
  await page.getByTestId('sign-in-submit').click();
  if (branchCode) await page.getByTestId(`branch-option-${branchCode}`).click();
  await page.getByTestId('waybill-add').waitFor();
}

/** Waits until the browser holds the app's files, so that a reload works without the server. */
export async function waitForOfflineCopy(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
