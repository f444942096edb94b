import { createAction, type ActionCreatorWithPayload, type Reducer } from '@reduxjs/toolkit';

export type Rows<Value> = Readonly<Record<string, Value>>;

export type Table<Value> = {
  reducer: Reducer<Rows<Value>>;
  /** Sets each key that is given; null removes it. */
  put: ActionCreatorWithPayload<Record<string, Value | null>>;
};

/** A slice of whole values by key. They are replaced and never edited, so Immer's walk over them would be wasted. */
export function createTable<Value>(name: string): Table<Value> {
  const put = createAction<Record<string, Value | null>>(`${name}/put`);

  const reducer: Reducer<Rows<Value>> = (rows = {}, action) => {
    if (!put.match(action)) return rows;
    const after = { ...rows };
    for (const [key, value] of Object.entries(action.payload)) {
      if (value === null) delete after[key];
      else after[key] = value;
    }
    return after;
  };
  return { reducer, put };
}
