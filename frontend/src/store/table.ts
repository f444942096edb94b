import { createSlice, type ActionCreatorWithPayload, type PayloadAction, type Reducer } from '@reduxjs/toolkit';

export type Rows<Value> = Readonly<Record<string, Value>>;

export type Table<Value> = {
  reducer: Reducer<Rows<Value>>;
  /** Sets each key that is given; null removes it. */
  put: ActionCreatorWithPayload<Record<string, Value | null>>;
};

/** A slice of whole values by key. Values are replaced and never edited in place. */
export function createTable<Value>(name: string): Table<Value> {
  const { reducer, actions } = createSlice({
    name,
    initialState: {} as Record<string, Value>,
    reducers: {
      put(rows, { payload }: PayloadAction<Record<string, Value | null>>) {
        for (const [key, value] of Object.entries(payload)) {
          if (value === null) delete rows[key];
          // Immer walks all that is not frozen, which for 10,000 parties would cost frames.
          else rows[key] = Object.freeze(value) as (typeof rows)[string];
        }
      },
    },
  });
  return { reducer, put: actions.put };
}
