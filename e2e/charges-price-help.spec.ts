import { test } from './support/counter';
import { expect } from './support/test';

test('the price per kg, m³ and package follows the freight and the cargo', async ({ counter, id }) => {
  await counter.open();
  await id('charges-freight').fill('200');
  await expect(id('charges-unit-prices')).toHaveText('16.00 per kg · 66.67 per package');
  await id('cargo-volume-0').fill('0,4');
  await id('charges-freight').fill('2000');
  await expect(id('charges-unit-prices')).toHaveText('160.00 per kg · 5,000.00 per m³ · 666.67 per package');
});

test('the last freight on this route is offered offline, and filled only by a tap', async ({
  context,
  counter,
  id,
}) => {
  const { api } = counter;
  const last = await api.save('NB01', { freightCents: 32_050, date: '2025-03-14' });
  const elsewhere = api.cities.find((city) => ![last.originCityId, last.destCityId].includes(city.id))!;
  await api.save('NB01', { freightCents: 100, destCityId: elsewhere.id });
  await api.save('NB01', { freightCents: 200, status: 'draft' });
  await counter.open({ consignorName: 'Somebody else' });
  await context.setOffline(true);
  await expect(id('charges-last-freight')).toBeHidden();

  await id('editor-consignor-name').fill('sample tools ltd');
  await expect(id('charges-last-freight')).toContainText(/320\.50.*14 Mar 2025 · 12\.5 kg/);
  await expect(id('charges-freight')).toHaveValue('');
  await id('charges-last-freight').click();
  await expect(id('charges-freight')).toHaveValue('320.50');
  await expect(id('charges-total')).toHaveText('320.50');
});

test('online, the last freight is also one that this device has never seen', async ({ counter, id }) => {
  await counter.open({ consignorName: 'Somebody else' });
  await counter.api.save('NB01', { freightCents: 47_500 });
  await id('editor-consignor-name').fill('Sample Tools Ltd');
  await expect(id('charges-last-freight')).toContainText('475.00');
});
