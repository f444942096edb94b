import type { WaybillForm } from '@waybills/domain';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { newId } from '@/src/platform/new-id';

import { useEditor } from './editor-context';
import { useWaybillForm } from './use-field';

type List = 'cargoLines' | 'ledgerLines';
type Line = WaybillForm[List][number];

export type Lines = {
  ids: string[];
  /** Adds a line at the end, and puts the focus in this field of it. */
  add(line: Line, field: string): void;
  remove(at: number): void;
  /** The last line removed that had anything typed in it. */
  removed: { at: number; restore(): void } | null;
};

const QUIETLY = { shouldFocus: false };

const isBlank = (line: Line): boolean =>
  Object.entries(line).every(([field, value]) => field === 'id' || field === 'direction' || value === '');

/** One of the form's lists of lines. Removed lines come back in their places, the last removed first. */
export function useLines(list: List): Lines {
  const editor = useEditor();
  const { control, getValues } = useWaybillForm();
  const { fields, insert, remove } = useFieldArray({ control, name: list, keyName: 'key' });
  const [taken, setTaken] = useState<{ at: number; line: Line }[]>([]);
  const last = taken.at(-1);

  // It stands apart so that it stays the same function, and a new line redraws no other.
  function takeOut(at: number): void {
    const line = { ...getValues(`${list}.${at}`) };
    if (!isBlank(line)) setTaken((held) => [...held, { at, line }]);
    remove(at);
  }

  return {
    ids: fields.map(({ id }) => id),
    add(line, field) {
      insert(fields.length, line, QUIETLY);
      editor.fields.focus(`${list}.${fields.length}.${field}`);
    },
    remove: takeOut,
    removed: last
      ? {
          at: last.at,
          restore() {
            setTaken(taken.slice(0, -1));
            insert(Math.min(last.at, fields.length), { ...last.line, id: newId() }, QUIETLY);
          },
        }
      : null,
  };
}
