import { addDays, partyInputSchema, type Page, type Waybill } from '@waybills/domain';
import { randomUUID as newId } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { SERVER_URL } from '../in-process';
import { BACKENDS, createKeeper, refusalOf, signIn, TODAY, type Backend, type SignedIn } from './backends';

const idsOf = ({ items }: Page<{ id: string }>) => items.map(({ id }) => id);
const codeOf = async (call: Promise<unknown>) => (await refusalOf(call)).code;

describe.each(BACKENDS)('$name', ({ start }) => {
  let backend: Backend;
  let clerk: SignedIn;
  let supervisor: SignedIn;
  let branchId: string;

  const edit = ({ client }: SignedIn, waybill: Waybill, changes: object, key: string = newId()) =>
    client.saveWaybill(waybill.id, { ...waybill, ...changes } as never, key);

  beforeEach(async () => {
    backend = await start();
    [clerk, supervisor] = [await signIn(backend, 'clerk'), await signIn(backend, 'supervisor')];
    branchId = clerk.branch('SH01').id;
  });
  afterEach(() => backend.close());

  describe('signing in', () => {
    test('gives the user their own memberships, branches and cities', async () => {
      const { user, memberships, organizations } = await clerk.client.profile();
      expect(user).toMatchObject({ id: 'user-clerk', email: 'clerk@demo.test' });
      expect(memberships).toMatchObject([{ role: 'clerk', orgId: organizations[0]!.id }]);
      expect((await clerk.client.branches()).map(({ code }) => code).sort()).toEqual(['HZ01', 'SH01']);
      expect([...new Set(clerk.cities.map(({ orgId }) => orgId))]).toEqual([organizations[0]!.id]);
    });

    test('refuses a wrong password without calling it an expired session', async () => {
      const keeper = createKeeper();
      const attempt = backend.connect(SERVER_URL, keeper).signIn({ email: 'clerk@demo.test', password: 'wrong' });
      expect(await refusalOf(attempt)).toEqual({ code: 'unauthenticated', message: 'Wrong e-mail or password.' });
      expect(keeper.isExpired).toBe(false);
    });

    test('renews an expired token unnoticed, and reports a session that has ended', async () => {
      const { client, keeper } = clerk;
      const before = keeper.tokens!.accessToken;
      backend.expireTokens();
      await client.profile();
      expect([keeper.tokens!.accessToken === before, keeper.isExpired]).toEqual([false, false]);

      await client.signOut(keeper.tokens!.refreshToken);
      expect([await codeOf(client.profile()), keeper.isExpired]).toEqual(['unauthenticated', true]);
    });
  });

  describe('saving', () => {
    test('counts versions, recomputes the total and records the history', async () => {
      const draft = await clerk.create({ status: 'draft' });
      const submitted = await edit(clerk, draft, { status: 'submitted', otherFeesCents: 150, totalCents: 1 });
      expect(draft).toMatchObject({ version: 1, submittedOn: null, createdBy: 'user-clerk' });
      expect(submitted).toMatchObject({
        version: 2,
        totalCents: 20_150,
        submittedOn: TODAY,
        submittedBy: 'user-clerk',
      });
      expect(await supervisor.client.waybill(draft.id)).toEqual(submitted);
      expect((await clerk.client.history(draft.id)).map(({ action }) => action)).toEqual(['created', 'submitted']);
    });

    test('answers a stale version with the server copy', async () => {
      const first = await clerk.create();
      const current = await edit(supervisor, first, { remarks: 'Theirs' });
      expect(await refusalOf(edit(clerk, first, { remarks: 'Mine' }))).toMatchObject({
        code: 'version_conflict',
        current,
      });
    });

    test('replays a key however late, even after a lock, and for the same request only', async () => {
      const first = await clerk.create();
      const saved = await edit(clerk, first, { remarks: 'Once' }, 'key');
      await backend.lock(first.id);
      expect(await edit(clerk, first, { remarks: 'Once' }, 'key')).toEqual(saved);
      expect(await codeOf(edit(clerk, first, { remarks: 'Other' }, 'key'))).toBe('invalid');
      expect((await clerk.client.waybill(first.id)).version).toBe(3);
    });

    test('does not hold a refusal against a key', async () => {
      const holder = await clerk.create({ number: 'PAPER-0001', status: 'draft' });
      const [id, input] = [newId(), clerk.input({ number: 'PAPER-0001' })];
      expect(await codeOf(clerk.client.saveWaybill(id, input, 'key'))).toBe('number_used');
      await edit(clerk, holder, { number: null });
      expect((await clerk.client.saveWaybill(id, input, 'key')).version).toBe(1);
    });

    test('keeps numbers unique in an organisation, whatever the case, branch or status', async () => {
      const { id } = await supervisor.create({ number: 'PAPER-0001', branchId: supervisor.branch('NB01').id });
      await supervisor.client.voidWaybill(id, { reason: 'Cancelled', version: 1 }, newId());
      expect(await refusalOf(clerk.create({ number: 'paper-0001' }))).toMatchObject({
        code: 'number_used',
        message: 'Number already used',
      });
      expect((await (await signIn(backend, 'other')).create({ number: 'PAPER-0001' })).version).toBe(1);
    });

    test('takes any number of drafts without a number', async () => {
      const blank = () => clerk.create({ number: null, status: 'draft' });
      expect([await blank(), await blank()]).toMatchObject([{ number: null }, { number: null }]);
    });

    test('names the field of a bad value, an unknown party or another organisation’s city', async () => {
      const [foreignCity] = (await signIn(backend, 'other')).cities;
      for (const changes of [
        { consigneePhone: '12-34-56' },
        { consigneeId: newId() },
        { destCityId: foreignCity!.id },
      ]) {
        const { code, fields } = await refusalOf(clerk.create(changes));
        expect([code, Object.keys(fields!)]).toEqual(['invalid', Object.keys(changes)]);
      }
    });

    test('leaves submitted charges and voiding to a supervisor', async () => {
      const first = await clerk.create();
      const voiding = { reason: 'Cancelled', version: 2 };
      expect(await codeOf(edit(clerk, first, { freightCents: 1 }))).toBe('forbidden');
      await edit(supervisor, first, { freightCents: 1 });
      expect(await codeOf(clerk.client.voidWaybill(first.id, voiding, newId()))).toBe('forbidden');
      expect(await supervisor.client.voidWaybill(first.id, voiding, newId())).toMatchObject({
        status: 'voided',
        voidReason: 'Cancelled',
      });
    });

    test('calls a locked waybill read-only before it looks at the version, and still counts its prints', async () => {
      const first = await clerk.create();
      await backend.lock(first.id);
      expect(await refusalOf(edit(supervisor, first, {}))).toMatchObject({
        code: 'read_only',
        current: { status: 'locked' },
      });
      await clerk.client.countPrint(first.id, 'print');
      expect(await clerk.client.countPrint(first.id, 'print')).toMatchObject({ printCount: 1, version: 2 });
    });
  });

  describe('access', () => {
    test('hides another organisation’s records, and forbids another branch’s', async () => {
      const { id, number } = await clerk.create();
      for (const [login, code] of [
        ['solo', 'forbidden'],
        ['other', 'not_found'],
      ] as const) {
        const { client } = await signIn(backend, login);
        const calls = [
          client.waybill(id),
          client.history(id),
          client.waybills({ branchId }),
          client.countPrint(id, newId()),
        ];
        expect(await Promise.all(calls.map(codeOf))).toEqual([code, code, code, code]);
        expect(await client.lookUp(number!)).toEqual([]);
      }
    });

    test('is checked before a replay, from the first request after a branch is taken away', async () => {
      const [id, input] = [newId(), clerk.input()];
      await clerk.client.saveWaybill(id, input, 'key');
      await backend.leaveOnly('user-clerk', clerk.branch('HZ01').id);
      expect(await codeOf(clerk.client.saveWaybill(id, input, 'key'))).toBe('forbidden');
      expect(await clerk.client.branches()).toMatchObject([{ code: 'HZ01' }]);
    });
  });

  describe('reading', () => {
    test('pages newest first, undisturbed by a waybill entered meanwhile', async () => {
      const [a, b, c] = [await clerk.create(), await clerk.create(), await clerk.create()];
      const first = await clerk.client.waybills({ branchId, limit: 2 });
      await clerk.create();
      const rest = await clerk.client.waybills({ branchId, limit: 2, cursor: first.nextCursor! });
      expect([idsOf(first), idsOf(rest), rest.nextCursor]).toEqual([[c.id, b.id], [a.id], null]);
    });

    test('lists what changed after an instant, oldest change first, prints included', async () => {
      const [a, b, c] = [await clerk.create(), await clerk.create(), await clerk.create()];
      await clerk.client.countPrint(a.id, newId());
      expect(idsOf(await clerk.client.waybills({ branchId, updatedSince: b.updatedAt }))).toEqual([c.id, a.id]);
    });

    test('searches by part of a number, consignee or phone, and by status', async () => {
      const { id } = await clerk.create({
        number: 'PAPER-7781',
        consigneeName: '李伟 Tools',
        consigneePhone: '138-0013-8000',
        status: 'draft',
      });
      await clerk.create({ number: 'PAPER-1000' });
      for (const query of [{ q: 'er-778' }, { q: '李伟' }, { q: '0013 80' }, { status: 'draft' as const }]) {
        expect(idsOf(await clerk.client.waybills({ branchId, ...query }))).toEqual([id]);
      }
      expect(await clerk.client.lookUp('paper-7781')).toMatchObject([{ id }]);
    });

    test('finds a consignor’s last shipment, which is never a draft', async () => {
      const query = { branchId, consignorName: 'Sample Tools Ltd' };
      expect(await clerk.client.lastShipment(query)).toBeNull();
      await clerk.create();
      const last = await clerk.create();
      await clerk.create({ status: 'draft' });
      expect(await clerk.client.lastShipment(query)).toEqual(last);
    });

    test('sums a day, with drafts apart, and lists the waybills of a figure', async () => {
      const rebate = {
        id: 'line',
        direction: 'payable',
        counterparty: 'Sample Haulage',
        label: null,
        amountCents: 500,
      } as const;
      const prepaid = await clerk.create({ ledgerLines: [rebate], codCents: 900 });
      const split = await supervisor.create({
        settlementMethod: 'split',
        splitPrepaidCents: 5_000,
        splitCollectCents: 15_000,
      });
      await clerk.create({ status: 'draft' });

      expect(await clerk.client.daySummary({ branchId, date: TODAY })).toMatchObject({
        count: 2,
        totalCents: 39_500,
        dueNowCents: 24_500,
        dueOnDeliveryCents: 15_000,
        codCents: 900,
        byClerk: [
          { userId: 'user-supervisor', totalCents: 20_000 },
          { userId: 'user-clerk', totalCents: 19_500 },
        ],
        payables: [{ counterparty: 'Sample Haulage', count: 1, amountCents: 500 }],
        drafts: { count: 1, totalCents: 20_000 },
      });
      const day = { branchId, date: TODAY };
      expect(idsOf(await clerk.client.dayWaybills({ ...day, figure: 'dueOnDelivery' }))).toEqual([split.id]);
      expect(idsOf(await clerk.client.dayWaybills({ ...day, figure: 'payable', key: 'Sample Haulage' }))).toEqual([
        prepaid.id,
      ]);
    });
  });

  describe('numbers', () => {
    test('are handed out once each, skipping those in use', async () => {
      await clerk.create({ number: 'sh01250314-0002' });
      const numbers = await Promise.all([1, 2, 3].map(() => clerk.client.nextNumber({ branchId, date: TODAY })));
      expect(numbers.sort()).toEqual(['SH01250314-0001', 'SH01250314-0003', 'SH01250314-0004']);
    });

    test('come in blocks that two installations never hold on one date', async () => {
      const lease = (installationId: string, days: number) =>
        clerk.client.leaseBlock({ branchId, installationId, firstDate: addDays(TODAY, days) });
      expect(await lease('one', 0)).toEqual({ branchId, block: 0, firstDate: TODAY, lastDate: '2025-03-27' });
      const blocks = [await lease('two', 13), await lease('one', 1), await lease('three', 15)].map(
        ({ block }) => block,
      );
      expect(blocks).toEqual([1, 0, 0]);
    });
  });

  test('parties are a supervisor’s to change, conflict by version and report their deletion', async () => {
    const [id, input] = [newId(), partyInputSchema.parse({ type: 'consignee', name: 'Sample Hardware' })];
    expect(await codeOf(clerk.client.saveParty(id, input, newId()))).toBe('forbidden');
    const party = await supervisor.client.saveParty(id, input, 'key');
    expect(await supervisor.client.saveParty(id, input, 'key')).toEqual(party);

    const gone = await supervisor.client.saveParty(id, { ...party, deleted: true }, newId());
    expect(await refusalOf(supervisor.client.saveParty(id, party, newId()))).toMatchObject({
      code: 'version_conflict',
      current: gone,
    });
    expect((await clerk.client.parties({ updatedSince: party.updatedAt })).items).toEqual([gone]);
    expect((await clerk.client.parties({ updatedSince: gone.updatedAt })).items).toEqual([]);
  });
});
