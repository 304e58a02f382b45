import { type Context, createContext, use } from 'react';

/** A context with the hook that reads it, for a value that a provider always gives. */
export const createProvidedContext = <T>(name: string): [Context<T | null>, () => T] => {
  const context = createContext<T | null>(null);
  const useProvided = (): T => {
    const value = use(context);
    if (value === null) throw new Error(`${name} is missing`);
    return value;
  };
  return [context, useProvided];
};
