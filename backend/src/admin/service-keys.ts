import { randomUUID } from 'node:crypto';

import { invalid, notFound, Refused } from '@waybills/domain';

import { hashToken, randomToken } from '../auth/secrets';
import type { Reader, Tables, Writer } from '../db';

export type ServiceKey = Tables['serviceKeys'];

/** The prefix lets people and secret scanners tell what a stray key is. */
export const newServiceKey = (): string => `wbk_${randomToken()}`;

export function listServiceKeys({ sql }: Reader, orgId: string): Promise<ServiceKey[]> {
  return sql.selectFrom('serviceKeys').selectAll().where('orgId', '=', orgId).orderBy('createdAt').execute();
}

export function findLiveKey({ sql }: Reader, key: string): Promise<ServiceKey | undefined> {
  return sql
    .selectFrom('serviceKeys')
    .selectAll()
    .where('keyHash', '=', hashToken(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

async function findByName(reader: Reader, orgId: string, name: string): Promise<ServiceKey | undefined> {
  return (await listServiceKeys(reader, orgId)).find((key) => key.name === name && !key.revokedAt);
}

/** Returns the key itself, which is not stored and cannot be shown again. */
export async function createServiceKey(writer: Writer, orgId: string, name: string): Promise<string> {
  if (await findByName(writer, orgId, name)) {
    throw new Refused(invalid({ name: `A key called “${name}” is in use. Choose another name, or revoke it first` }));
  }
  const key = newServiceKey();
  await writer.sql
    .insertInto('serviceKeys')
    .values({ id: randomUUID(), orgId, name, keyHash: hashToken(key), createdAt: writer.at })
    .execute();
  return key;
}

export async function revokeServiceKey(writer: Writer, orgId: string, name: string): Promise<void> {
  const key = await findByName(writer, orgId, name);
  if (!key) throw new Refused(notFound(`key in use: ${name}`));
  await writer.sql.updateTable('serviceKeys').set({ revokedAt: writer.at }).where('id', '=', key.id).execute();
}
