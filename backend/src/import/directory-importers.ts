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
import type { Importer } from './importer';

export const cityImporter: Importer<'code' | 'name', CityInput> = {
  columns: {
    code: { required: true, otherNames: ['city code', '代码', '编码'] },
    name: { required: true, otherNames: ['city name', 'city', '名称', '城市'] },
  },
  reader: async () => (cells) => checked(cityInputSchema, cells),
  keyOf: ({ code }) => code,
  keyWords: 'code',
  saver: async (writer, orgId) => ({ save: async (input) => (await saveCity(writer, orgId, input)).outcome }),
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
  saver: async (writer, orgId) => ({ save: async (input) => (await saveBranch(writer, orgId, input)).outcome }),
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
    return ({ role, branches, ...cells }) => {
      const input = checked(userInputSchema, {
        ...cells,
        role: role?.toLowerCase(),
        branches: branches ? splitCodes(branches) : undefined,
      });
      return withHashedPassword(settled.has(input.email) ? { ...input, password: undefined } : input);
    };
  },
  keyOf: ({ email }) => email,
  keyWords: 'e-mail',
  saver: async (writer, orgId) => ({ save: (input) => saveMember(writer, orgId, input) }),
};
