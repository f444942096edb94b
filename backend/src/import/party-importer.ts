import {
  foldText,
  invalid,
  partyContentSchema,
  problemsOf,
  Refused,
  type PartyContent,
  type Problems,
} from '@waybills/domain';

import { cityFinder } from '../admin/cities';
import type { Importer } from './importer';
import { partyKey, saveParties } from './save-parties';

const TYPE_WORDS = new Map([
  ...['shipper', 'sender', '发货人', '托运人'].map((word) => [word, 'consignor'] as const),
  ...['receiver', 'recipient', '收货人'].map((word) => [word, 'consignee'] as const),
]);

/** `1.38E+10` has lost digits, and `13800138000.00` would gain two. */
const TURNED_INTO_NUMBER = /^\d([.,]\d+)?e[+-]?\d+$|^\d{7,}[.,]0{1,2}$/i;

export const partyImporter: Importer<'type' | 'name' | 'contact' | 'phone' | 'city' | 'address', PartyContent> = {
  columns: {
    type: { required: true, otherNames: ['party type', '类型'] },
    name: { required: true, otherNames: ['party name', 'company', '名称'] },
    contact: { otherNames: ['contact name', 'contact person', '联系人'] },
    phone: { otherNames: ['phone number', 'telephone', 'tel', 'mobile', '电话', '手机'] },
    city: { otherNames: ['city code', 'city name', '城市'] },
    address: { otherNames: ['地址'] },
  },
  async reader(db, orgId) {
    const findCity = await cityFinder(db, orgId);
    return ({ type = '', city, ...cells }) => {
      const parsed = partyContentSchema.safeParse({ ...cells, type: TYPE_WORDS.get(foldText(type)) ?? foldText(type) });
      const problems: Problems = parsed.success ? {} : problemsOf(parsed.error);
      if (TURNED_INTO_NUMBER.test(cells.phone ?? '')) {
        problems.phone = `A spreadsheet made the number ${cells.phone} of it. Format the column as text and retype it`;
      }
      if (!parsed.success || problems.phone) throw new Refused(invalid(problems));
      return { ...parsed.data, cityId: city ? findCity(city).id : null };
    };
  },
  keyOf: partyKey,
  keyWords: 'type, name and phone',
  save: saveParties,
};
