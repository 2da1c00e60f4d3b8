import { createContext, type ReactNode } from 'react';

import { appRuntime } from './app-runtime';
import type { Runtime } from './create-runtime';

/** The error page stands outside the provider, and gets the same runtime by default. */
export const RuntimeContext = createContext<Runtime>(appRuntime);

export function RuntimeProvider({ children }: { children: ReactNode }): ReactNode {
  return <RuntimeContext value={appRuntime}>{children}</RuntimeContext>;
}
