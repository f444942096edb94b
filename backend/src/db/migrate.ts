import { Migrator, type Migration } from 'kysely';

import { NewerDatabase } from './errors';
import { firstSchema } from './migrations/001-first-schema';
import type { Reader } from './types';

export async function migrate({ sql, engine }: Reader): Promise<void> {
  const migrations: Record<string, Migration> = { '001-first-schema': firstSchema(engine) };
  const migrator = new Migrator({ db: sql, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new NewerDatabase();
  }
  if (error) throw error;
}
