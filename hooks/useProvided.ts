import { type Context, useContext } from 'react';

/** The value of a context that has no default. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('A view was mounted outside its provider');
  return value;
}
