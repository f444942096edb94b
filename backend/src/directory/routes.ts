import { branchSchema, citySchema, pageSchema, pagingSchema, profileSchema } from '@waybills/domain';

import type { Database } from '../db';
import type { Api } from '../http/api';
import { listBranches, listCities, profileOf } from './queries';

export function directoryRoutes(api: Api, db: Database): void {
  api.get('/me', { schema: { summary: 'The user and their rights', response: { 200: profileSchema } } }, ({ caller }) =>
    profileOf(db, caller),
  );

  api.get(
    '/branches',
    {
      schema: {
        summary: 'The user’s branches',
        querystring: pagingSchema,
        response: { 200: pageSchema(branchSchema) },
      },
    },
    ({ caller, query }) => listBranches(db, caller, query),
  );

  api.get(
    '/cities',
    { schema: { summary: 'The user’s cities', querystring: pagingSchema, response: { 200: pageSchema(citySchema) } } },
    ({ caller, query }) => listCities(db, caller, query),
  );
}
