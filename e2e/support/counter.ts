import type { Locator, Page } from '@playwright/test';
import type { Waybill } from '@waybills/domain';

import type { Api } from './api';
import type { DemoUser } from './demo-server';
import { signIn } from './sign-in';
import { expect, test as base } from './test';

/** A clerk at the NB01 counter, which starts with no waybills. */
type Counter = {
  api: Api;
  /** Stores a draft that lacks only its charges, signs in and opens it. */
  open(changes?: Partial<Waybill>, user?: DemoUser): Promise<Waybill>;
  /** Presses a save button, and gives the request's body and what the server then holds. */
  save(button: 'editor-submit' | 'editor-save-draft'): Promise<{ sent: Waybill; stored: Waybill }>;
};

export const test = base.extend<{ counter: Counter; id: (testId: string) => Locator }>({
  demoCount: 0,
  id: ({ page }, provide) => provide((testId) => page.getByTestId(testId)),
  counter: async ({ page, apiAs }, provide) => {
    const api = await apiAs('solo');
    await provide({
      api,
      async open(changes, user = 'solo') {
        const waybill = await api.save('NB01', { status: 'draft', freightCents: 0, ...changes });
        await signIn(page, user, user === 'solo' ? undefined : 'NB01');
        await page.getByTestId(`waybill-row-${waybill.number}`).click();
        await page.getByTestId('charges-section').waitFor();
        return waybill;
      },
      save: (button) => save(page, button),
    });
  },
});

async function save(page: Page, button: string): ReturnType<Counter['save']> {
  const answered = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByTestId(button).click();
  const response = await answered;
  expect(response.status()).toBe(200);
  return { sent: response.request().postDataJSON(), stored: await response.json() };
}

export function ledger(
  ...lines: [direction: 'receivable' | 'payable', cents: number, counterparty?: string, label?: string][]
) {
  return lines.map(([direction, amountCents, counterparty = null, label = null], at) => ({
    id: `line-${at + 1}`,
    waybillId: '',
    direction,
    amountCents,
    counterparty,
    label,
  }));
}
