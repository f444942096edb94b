import { partyContentSchema } from '@waybills/domain';
import { randomUUID } from 'node:crypto';

import { selectParties } from '@/src/store/select-parties';
import { failCalls, newServer, pass, signedInPhone } from '@/testing/phone';

let server, phone, app;

beforeEach(async () => {
  server = newServer();
  ({ phone, app } = await signedInPhone(server, 'supervisor'));
});

function saveParty(base, { merged, deleted, ...changes } = {}) {
  const content = partyContentSchema.parse({ type: 'consignee', name: 'Li Wei', ...base, ...changes });
  return app.workspace.parties.save({ id: base?.id ?? randomUUID(), orgId: 'org', base, content, merged, deleted });
}

test('a party made, changed and deleted offline syncs each step once', async () => {
  await phone.setOnline(false);
  const { party } = await saveParty(null);
  const { party: changed } = await saveParty(party, { contact: 'Front desk' });
  expect(selectParties(app.state(), 'org')).toMatchObject([{ party: { contact: 'Front desk' }, unsynced: true }]);
  await saveParty(changed, { deleted: true });
  await phone.setOnline(true);
  expect(server.records.parties.get(party.id)).toMatchObject({ version: 3, deleted: true, contact: 'Front desk' });
  expect(selectParties(app.state(), 'org')).toEqual([]);
});

test('a party conflicts like a waybill', async () => {
  const { party } = await saveParty(null);
  const current = server.putParty({ id: party.id, contact: 'Theirs' });
  expect(await saveParty(party, { address: 'Mine' })).toMatchObject({ kind: 'conflict', current });
  await saveParty(current, { address: 'Mine', merged: true });
  expect(server.records.parties.get(party.id)).toMatchObject({ contact: 'Theirs', address: 'Mine' });
});

test('a waybill waits for the new party that it names', async () => {
  await phone.setOnline(false);
  const { party } = await saveParty(null);
  const { waybill } = await app.enter({ consigneeId: party.id });
  failCalls(server, 'saveParty');
  await phone.setOnline(true);
  server.switches.before = null;
  await pass(5_000);
  expect([server.records.waybills.get(waybill.id).consigneeId, app.ops()]).toEqual([party.id, []]);
});

test('when that party is refused, saving the waybill again keeps the party’s text on it alone', async () => {
  await phone.setOnline(false);
  const { party } = await saveParty(null);
  const { waybill } = await app.enter({ consigneeId: party.id, consigneeName: 'Li Wei' });
  server.setMembership('user-supervisor', { role: 'clerk' });
  await phone.setOnline(true);

  const outcome = await app.edit(app.view(waybill.id).waybill, { status: 'submitted' });
  expect(outcome.kind).toBe('saved');
  expect(server.records.waybills.get(waybill.id)).toMatchObject({ consigneeId: null, consigneeName: 'Li Wei' });
  expect((await app.edit(outcome.waybill, { remarks: 'And on' })).kind).toBe('saved');
});
