import { expect, type Page } from '@playwright/test';

import { storedText } from './desk';

const REQUIRED = {
  'editor-number': 'TEST-0001',
  'editor-consignor-name': 'Made-up Looms',
  'editor-consignee-name': 'Made-up Tailors',
  'editor-consignee-phone': '021 5555 0100',
  'cargo-name-0': 'Cloth',
  'cargo-packages-0': '3',
  'charges-freight': '200',
};

/** Types into fields by their test ids. */
export async function fillFields(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [id, text] of Object.entries(texts)) await page.getByTestId(id).fill(text);
}

export async function chooseDestination(page: Page, search = 'HZ'): Promise<void> {
  await page.getByTestId('editor-dest-city').click();
  await page.getByTestId('picker-search').fill(search);
  await page.getByTestId('picker-option-0').click();
}

/** Fills a blank editor with all that Submit needs. `changes` are by test id. */
export async function fillWaybill(page: Page, changes: Record<string, string> = {}): Promise<void> {
  await chooseDestination(page);
  await fillFields(page, { ...REQUIRED, ...changes });
}

/** From the list to a new waybill that is ready to submit. */
export async function startWaybill(page: Page, changes: Record<string, string> = {}): Promise<void> {
  await page.getByTestId('waybill-add').click();
  await fillWaybill(page, changes);
}

/** Waits until the editor has given way to the list, where that waybill's row then holds the text. */
export async function expectListed(page: Page, number: string, text: RegExp | string): Promise<void> {
  await expect(page.getByTestId('editor')).toHaveCount(0);
  await expect(page.getByTestId(`waybill-row-${number}`)).toContainText(text);
}

export async function expectFields(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [id, text] of Object.entries(texts)) await expect(page.getByTestId(id)).toHaveValue(text);
}

/** Waits until the device holds an unsaved form with this text in it. */
export async function waitUntilKept(page: Page, text: string): Promise<void> {
  await expect.poll(() => storedText(page)).toContain(text);
}
