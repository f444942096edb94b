import { createPhone, newServer, pass } from '@/testing/phone';

import formatOne from './fixtures/format-1.json';
import { selectOpenForms } from './select-waybills';

test('what the first release stored opens offline, and then syncs', async () => {
  const server = newServer();
  const held = server.addWaybill();
  const phone = createPhone(server);
  for (const [key, text] of Object.entries(formatOne.values)) phone.disk.values.set(key, text);
  phone.disk.tokens = formatOne.tokens;
  phone.isOnline = false;

  const app = await phone.launch();
  expect(
    app
      .ops()
      .map(({ entity, op }) => `${op} ${entity}`)
      .sort(),
  ).toEqual(['print waybill', 'upsert party', 'upsert waybill', 'upsert waybill', 'upsert waybill', 'void waybill']);
  expect(selectOpenForms(app.state(), 'branch-sh')).toMatchObject([{ form: { consigneeName: 'Li Wei' } }]);
  expect([app.branch().code, app.state().preferences.defaultMethod]).toEqual(['SH01', 'collect']);
  expect((await app.workspace.numbers.next(app.branch())).number).toBe('SH01250314-5001');

  await phone.setOnline(true);
  await app.signIn('supervisor');
  await pass(5_000);
  expect([...server.records.waybills.values()]).toMatchObject([
    { id: held.id, status: 'voided', voidReason: 'Cancelled' },
    { number: 'FROZEN-0001', status: 'submitted', consigneeName: '李伟', version: 2, printCount: 1 },
  ]);
  expect([...server.records.parties.values()]).toMatchObject([{ name: 'Made offline' }]);
  expect(app.ops()).toMatchObject([{ payload: { consigneeName: 'Refused' }, refusal: { code: 'number_used' } }]);
});
