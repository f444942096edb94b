import type { Branch, Role, WaybillStatus } from '@waybills/domain';
import { createContext } from 'react';

import { useProvided } from '@/src/hooks/use-provided';

import type { FieldMap } from './field-map';

/** What every part of an open editor shares, beside the form's values. It does not change while the clerk types. */
export type Editor = {
  waybillId: string;
  /** The waybill's own branch, whatever the current one has since become. */
  branch: Branch;
  /** Null once the branch has been taken away. */
  role: Role | null;
  status: WaybillStatus;
  readOnly: boolean;
  /** Submitted and open to this user, except for its charges. */
  chargesClosed: boolean;
  fields: FieldMap;
};

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useProvided(EditorContext);
}
