import { use, type Context } from 'react';

/** A context's value, for a part that is only ever drawn beneath its provider. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This part is drawn outside its provider.');
  return value;
}
