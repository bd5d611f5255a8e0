import { type Context, use } from 'react';

export const useRequiredContext = <Value>(context: Context<Value | null>, providerName: string): Value => {
  const value = use(context);
  if (value === null) throw new Error(`This hook requires a ${providerName} ancestor`);
  return value;
};
