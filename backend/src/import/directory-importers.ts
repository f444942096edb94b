import { saveBranch } from '../admin/branches';
import { saveCity } from '../admin/cities';
import {
  branchInputSchema,
  checked,
  cityInputSchema,
  splitCodes,
  userInputSchema,
  type BranchInput,
  type CityInput,
} from '../admin/inputs';
import { listMembers, saveMember, withHashedPassword, type MemberInput } from '../admin/members';
import type { Outcome } from '../admin/outcome';
import type { Writer } from '../db';
import { badRowsOf, type Importer } from './importer';

function oneByOne<Input>(
  saveOne: (writer: Writer, orgId: string, input: Input) => Promise<Outcome>,
): Importer<string, Input>['save'] {
  return async function* (writer, orgId, records) {
    for (const { number, input } of records.values()) {
      yield await saveOne(writer, orgId, input).catch((error: unknown) => badRowsOf(number, error));
    }
  };
}

export const cityImporter: Importer<'code' | 'name', CityInput> = {
  columns: {
    code: { required: true, otherNames: ['city code', '代码', '编码'] },
    name: { required: true, otherNames: ['city name', 'city', '名称', '城市'] },
  },
  reader: async () => (cells) => checked(cityInputSchema, cells),
  keyOf: ({ code }) => code,
  keyWords: 'code',
  save: oneByOne(async (writer, orgId, input) => (await saveCity(writer, orgId, input)).outcome),
};

export const branchImporter: Importer<'code' | 'name' | 'city', BranchInput> = {
  columns: {
    code: { required: true, otherNames: ['branch code', '代码', '编码'] },
    name: { required: true, otherNames: ['branch name', 'branch', '名称', '网点'] },
    city: { required: true, otherNames: ['city code', 'city name', '城市'] },
  },
  reader: async () => (cells) => checked(branchInputSchema, cells),
  keyOf: ({ code }) => code,
  keyWords: 'code',
  save: oneByOne(async (writer, orgId, input) => (await saveBranch(writer, orgId, input)).outcome),
};

export const userImporter: Importer<'email' | 'name' | 'role' | 'branches' | 'password', MemberInput> = {
  columns: {
    email: { required: true, otherNames: ['email address', '邮箱'] },
    name: { required: true, otherNames: ['full name', '姓名'] },
    role: { required: true, otherNames: ['角色'] },
    branches: { required: true, otherNames: ['branch', 'branch codes', 'branch code', '网点'] },
    password: { otherNames: ['密码'] },
  },
  async reader(db, orgId) {
    // The file gives first passwords only. A second run must not undo a later reset, or sign anybody out.
    const members = await listMembers(db, orgId);
    const settled = new Set(members.filter(({ hasPassword }) => hasPassword).map(({ email }) => email));
    // Hashes are salted, so a row that only repeats another would look different if it were hashed again.
    const hashed = new Map<string, MemberInput>();
    return async ({ role, branches, ...cells }) => {
      const input = checked(userInputSchema, {
        ...cells,
        role: role?.toLowerCase(),
        branches: branches ? splitCodes(branches) : undefined,
      });
      if (settled.has(input.email)) input.password = undefined;
      const row = JSON.stringify(input);
      if (!hashed.has(row)) hashed.set(row, await withHashedPassword(input));
      return hashed.get(row)!;
    };
  },
  keyOf: ({ email }) => email,
  keyWords: 'e-mail',
  save: oneByOne(saveMember),
};
