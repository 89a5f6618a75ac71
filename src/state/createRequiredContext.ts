import { createContext, useContext, type Context } from "react";

/** Returns a context and the hook that reads it. The hook throws outside the context's provider. */
export function createRequiredContext<T>(name: string): [Context<T | undefined>, () => T] {
  const context = createContext<T | undefined>(undefined);

  function useRequiredContext(): T {
    const value = useContext(context);
    if (value === undefined) throw new Error(`The ${name} context has no provider above this component.`);
    return value;
  }

  return [context, useRequiredContext];
}
