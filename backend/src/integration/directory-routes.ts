import { branchSchema, citySchema, organizationSchema } from '@waybills/domain';
import * as z from 'zod';

import { listBranches, saveBranch } from '../admin/branches';
import { listCities, saveCity } from '../admin/cities';
import { branchInputSchema, cityInputSchema, membershipInputSchema, userInputSchema } from '../admin/inputs';
import { listMembers, memberSchema, requireMember, saveMember, withHashedPassword } from '../admin/members';
import { removeMembership, saveMembership } from '../admin/memberships';
import type { Database } from '../db';
import type { Api } from '../http/api';

const byEmail = membershipInputSchema.pick({ email: true });

const SCHEMAS = {
  directory: {
    summary: 'The organisation with its cities, branches and users',
    response: {
      200: z.object({
        organization: organizationSchema,
        cities: z.array(citySchema),
        branches: z.array(branchSchema),
        users: z.array(memberSchema),
      }),
    },
  },
  city: {
    summary: 'Add or change a city',
    params: cityInputSchema.pick({ code: true }),
    body: cityInputSchema.omit({ code: true }),
    response: { 200: citySchema },
  },
  branch: {
    summary: 'Add or change a branch',
    params: branchInputSchema.pick({ code: true }),
    body: branchInputSchema.omit({ code: true }),
    response: { 200: branchSchema },
  },
  user: {
    summary: 'Add or change a user, with their membership',
    params: byEmail,
    body: userInputSchema.omit({ email: true }),
    response: { 200: memberSchema },
  },
  membership: {
    summary: 'Change a user’s role and branches',
    params: byEmail,
    body: membershipInputSchema.omit({ email: true }),
    response: { 200: memberSchema },
  },
  removal: {
    summary: 'Take away a user’s access. One who is in no other organisation is disabled instead',
    params: byEmail,
    response: { 200: z.object({ result: z.enum(['removed', 'disabled']) }) },
  },
};

/** Records are addressed by code and e-mail, which the wider system has, rather than by ids made here. */
export function directoryRoutes(api: Api, db: Database): void {
  api.get('/directory', { schema: SCHEMAS.directory }, async ({ serviceKey: { orgId } }) => ({
    organization: await db.sql
      .selectFrom('organizations')
      .selectAll()
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow(),
    cities: await listCities(db, orgId),
    branches: await listBranches(db, orgId),
    users: await listMembers(db, orgId),
  }));

  api.put('/cities/:code', { schema: SCHEMAS.city }, ({ serviceKey: { orgId }, params, body }) =>
    db.write(async (writer) => (await saveCity(writer, orgId, { ...body, ...params })).record),
  );

  api.put('/branches/:code', { schema: SCHEMAS.branch }, ({ serviceKey: { orgId }, params, body }) =>
    db.write(async (writer) => (await saveBranch(writer, orgId, { ...body, ...params })).record),
  );

  api.put('/users/:email', { schema: SCHEMAS.user }, async ({ serviceKey: { orgId }, params: { email }, body }) => {
    const input = await withHashedPassword({ ...body, email });
    return db.write(async (writer) => {
      await saveMember(writer, orgId, input);
      return requireMember(writer, orgId, email);
    });
  });

  api.put('/memberships/:email', { schema: SCHEMAS.membership }, ({ serviceKey: { orgId }, params: { email }, body }) =>
    db.write(async (writer) => {
      await saveMembership(writer, orgId, (await requireMember(writer, orgId, email)).id, body);
      return requireMember(writer, orgId, email);
    }),
  );

  api.delete('/memberships/:email', { schema: SCHEMAS.removal }, ({ serviceKey: { orgId }, params: { email } }) =>
    db.write(async (writer) => ({ result: await removeMembership(writer, orgId, email) })),
  );
}
