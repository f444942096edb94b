import type { Party } from '@waybills/domain';

import type { Tables } from '../db';

// SQLite has no booleans.
export const partyOf = (row: Tables['parties']): Party => ({ ...row, deleted: row.deleted === 1 });

export const partyRowOf = (party: Party): Tables['parties'] => ({ ...party, deleted: party.deleted ? 1 : 0 });
