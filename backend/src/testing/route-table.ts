import { randomUUID } from 'node:crypto';

import type { Branch, Party, Waybill } from '@waybills/domain';

import { BRANCHES, USERS } from '../demo';
import { addWaybill } from './each-test';
import { inputFor } from './inputs';
import type { Method, TestServer } from './server';

/** A branch with records in it. The member is a user of its organisation who is not the one asking. */
export type Scene = { branch: Branch; waybill: Waybill; party: Party; member: string };

/** The status for a target in the user's own branch, in another of their organisation, and in another organisation. */
export type Statuses = [own: number, otherBranch: number, otherOrg: number];

export type RouteCase = {
  /** As in the OpenAPI document. */
  route: `${Method} ${string}`;
  needs: 'nothing' | 'user' | 'serviceKey';
  request(scene: Scene): { query?: Record<string, string>; body?: object };
  /** For a supervisor or service key, and for everybody else unless `clerk` differs. An admin is a clerk here. */
  statuses: Statuses;
  clerk?: Statuses;
};

const ANYWHERE: Statuses = [200, 200, 200];
const IN_BRANCH: Statuses = [200, 403, 404];
const IN_ORG: Statuses = [200, 200, 404];
const NEVER: Statuses = [403, 403, 404];

const needing =
  (needs: RouteCase['needs']) =>
  (
    route: RouteCase['route'],
    statuses: Statuses,
    request: RouteCase['request'] = () => ({}),
    clerk?: Statuses,
  ): RouteCase => ({ route, needs, request, statuses, clerk });
const [open, user, service] = [needing('nothing'), needing('user'), needing('serviceKey')];

const paging = { limit: '200', cursor: '' };
const paged = (): { query: Record<string, string> } => ({ query: paging });
const inBranch =
  (more: Record<string, string>): RouteCase['request'] =>
  ({ branch }) => ({ query: { branchId: branch.id, ...more } });
const date = '2025-03-14';
const rights = { role: 'clerk', branches: ['SH01'] };

/** Every route, with a well-formed request for it. */
export const ROUTE_TABLE: RouteCase[] = [
  open('GET /health', ANYWHERE),
  open('GET /openapi.json', ANYWHERE),
  open('POST /auth/login', [401, 401, 401], () => ({
    body: { email: `${randomUUID()}@demo.test`, password: 'wrong' },
  })),
  open('POST /auth/refresh', [401, 401, 401], () => ({ body: { refreshToken: 'unknown' } })),
  open('POST /auth/logout', ANYWHERE, () => ({ body: { refreshToken: 'unknown' } })),

  user('GET /me', ANYWHERE),
  user('GET /branches', ANYWHERE, paged),
  user('GET /cities', ANYWHERE, paged),
  user('GET /parties', ANYWHERE, paged),
  user('GET /parties', IN_ORG, ({ party }) => ({ query: { orgId: party.orgId, updatedSince: `${date}T00:00:00Z` } })),
  user('POST /parties', IN_ORG, ({ party }) => ({ body: { ...party, id: randomUUID(), version: 0 } }), NEVER),
  user('POST /parties', [409, 409, 404], ({ party }) => ({ body: { ...party, orgId: undefined, version: 0 } }), NEVER),
  user('PUT /parties/{id}', IN_ORG, ({ party }) => ({ body: party }), NEVER),

  user('GET /waybills', IN_BRANCH, inBranch({ q: 'sample', status: '', updatedSince: '', ...paging })),
  user('GET /waybills/lookup', ANYWHERE, ({ waybill }) => ({ query: { number: waybill.number! } })),
  user('GET /waybills/last-shipment', IN_BRANCH, inBranch({ consignorName: 'Sample Tools Ltd', destCityId: '' })),
  user('GET /waybills/next-number', IN_BRANCH, inBranch({ date })),
  user('GET /waybills/day-summary', IN_BRANCH, inBranch({ date })),
  user('GET /waybills/day-waybills', IN_BRANCH, inBranch({ date, figure: 'payable', key: 'x', ...paging })),
  user('POST /waybills/number-leases', IN_BRANCH, ({ branch }) => ({
    body: { branchId: branch.id, installationId: 'phone', firstDate: date },
  })),
  user('GET /waybills/{id}', IN_BRANCH),
  user('GET /waybills/{id}/history', IN_BRANCH, paged),
  user('PUT /waybills/{id}', IN_BRANCH, ({ waybill }) => ({ body: waybill })),
  user('PUT /waybills/{id}', [409, 403, 404], () => ({ body: inputFor() })),
  user('PUT /waybills/{newId}', IN_BRANCH, ({ branch }) => ({ body: inputFor({}, branch) })),
  user('POST /waybills/{id}/void', IN_BRANCH, () => ({ body: { reason: 'Cancelled', version: 1 } }), NEVER),
  user('POST /waybills/{id}/prints', IN_BRANCH, () => ({ body: {} })),

  service('POST /integration/waybills/{id}/lock', IN_ORG, () => ({ body: { version: 1 } })),
  service('GET /integration/changes', ANYWHERE, paged),
  service('GET /integration/directory', ANYWHERE),
  service('PUT /integration/cities/{code}', ANYWHERE, () => ({ body: { name: 'Sample City' } })),
  service('PUT /integration/branches/{code}', ANYWHERE, () => ({ body: { name: 'Sample Depot', city: 'SH' } })),
  service('PUT /integration/users/{email}', [200, 200, 403], () => ({ body: { name: 'Sample Clerk', ...rights } })),
  service('PUT /integration/memberships/{email}', IN_ORG, () => ({ body: rights })),
  service('DELETE /integration/memberships/{email}', IN_ORG),
];

export async function setScene(server: TestServer, branch: Branch): Promise<Scene> {
  const isForeign = branch.orgId !== BRANCHES.SH01.orgId;
  const call = await server.as(isForeign ? 'other' : 'supervisor');
  const { body: party } = await call('POST', '/parties', { type: 'consignee', name: 'Sample', cityId: branch.cityId });
  const waybill = await addWaybill(call, { consigneeId: party.id }, branch);
  return { branch, waybill, party, member: (isForeign ? USERS.other : USERS.solo).email };
}

export function requestOf(
  { route, request }: RouteCase,
  scene: Scene,
): { method: Method; path: string; query: Record<string, string>; body?: object } {
  const [method, pattern] = route.split(' ') as [Method, string];
  const path = pattern
    .replace('{id}', pattern.startsWith('/parties') ? scene.party.id : scene.waybill.id)
    .replace('{newId}', randomUUID())
    .replace('{email}', scene.member)
    .replace('{code}', 'NEW1');
  return { method, path, query: {}, ...request(scene) };
}
