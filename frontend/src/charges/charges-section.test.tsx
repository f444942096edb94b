import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advance, newPhone, renderApp, setOnline } from '@/testing/render-app';

const type = (testID: string, text: string) => fireEvent.changeText(screen.getByTestId(testID), text);
const tap = (testID: string) => fireEvent.press(screen.getByTestId(testID));
const textOf = (testID: string) => expect(screen.getByTestId(testID));

async function openDraft(changes = {}, user = 'clerk') {
  const server = await newPhone();
  const { id } = server.addWaybill({ status: 'draft', freightCents: 0, ...changes });
  await renderApp({ user, url: `/waybill/${id}` });
  await screen.findByTestId('charges-section');
  return { server, stored: () => server.records.waybills.get(id) };
}

async function submit() {
  tap('editor-submit');
  await advance(1_000);
}

test('the total follows freight and ledger lines, each typed on the decimal keypad', async () => {
  const { stored } = await openDraft();
  type('charges-freight', '200,00');
  tap('ledger-add-receivable');
  type('ledger-amount-0', '20');
  tap('ledger-add-payable');
  type('ledger-amount-1', '50');

  await waitFor(() => textOf('charges-total').toHaveTextContent('170.00'));
  await waitFor(() => textOf('charges-take-now').toHaveTextContent('Take 170.00 now'));
  for (const field of ['charges-freight', 'charges-other-fees', 'charges-cod', 'ledger-amount-1']) {
    textOf(field).toHaveProp('inputMode', 'decimal');
  }
  await submit();
  expect(stored()).toMatchObject({ status: 'submitted', totalCents: 17_000 });
});

test('a split fills the remainder, and blocks Submit once it no longer adds up', async () => {
  const { stored } = await openDraft({ freightCents: 10_000 });
  tap('charges-method-split');
  type('charges-split-prepaid', '60');
  textOf('charges-split-collect').toHaveDisplayValue('40.00');
  type('charges-split-collect', '30');
  textOf('charges-split-prepaid').toHaveDisplayValue('60');

  await submit();
  textOf('charges-split-collect-error').toHaveTextContent('The split is 10.00 short of the total of 100.00');
  expect(stored().status).toBe('draft');
});

test('a filled remainder is taken back when the other side is cleared or too large', async () => {
  await openDraft({ freightCents: 10_000, settlementMethod: 'split' });
  for (const [typed, remainder] of [
    ['25', '75.00'],
    ['250', ''],
    ['100', '0.00'],
    ['', ''],
  ] as const) {
    type('charges-split-collect', typed);
    textOf('charges-split-prepaid').toHaveDisplayValue(remainder);
  }
});

test('removed ledger lines come back in their places', async () => {
  const ledgerLines = [100, 200, 400].map((amountCents) => ({
    id: `line-${amountCents}`,
    direction: 'receivable',
    amountCents,
  }));
  await openDraft({ ledgerLines });
  tap('ledger-remove-1');
  tap('ledger-remove-0');
  await waitFor(() => textOf('charges-total').toHaveTextContent('4.00'));
  tap('ledger-undo');
  tap('ledger-undo');
  expect([0, 1, 2].map((at) => screen.getByTestId(`ledger-amount-${at}`).props.value)).toEqual([
    '1.00',
    '2.00',
    '4.00',
  ]);
  expect(screen.queryByTestId('ledger-undo')).toBeNull();
});

test('offline, the last freight comes from the waybills on the phone', async () => {
  const server = await newPhone();
  server.addWaybill({ number: 'EARLIER', freightCents: 32_050 });
  const { id } = server.addWaybill({ status: 'draft', freightCents: 0, consignorName: 'Somebody else' });
  await renderApp({ user: 'clerk', url: `/waybill/${id}` });
  await screen.findByTestId('charges-section');
  await setOnline(server, false);

  type('editor-consignor-name', 'Sample Tools Ltd');
  textOf('charges-freight').toHaveDisplayValue('');
  tap('charges-last-freight');
  textOf('charges-freight').toHaveDisplayValue('320.50');
  await waitFor(() => textOf('charges-unit-prices').toHaveTextContent(/25\.64\sper\skg/));
});

test.each([
  ['clerk', true],
  ['supervisor', false],
])('for a %s, the charges of a submitted waybill are closed: %s', async (user, closed) => {
  await openDraft({ status: 'submitted', freightCents: 10_000 }, user);
  textOf('charges-freight').toHaveProp('readOnly', closed);
  expect(screen.queryByTestId('charges-closed') !== null).toBe(closed);
  expect(screen.queryByTestId('ledger-add-payable') === null).toBe(closed);
});
