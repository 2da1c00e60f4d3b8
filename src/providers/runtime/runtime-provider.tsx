import { createContext, type ReactNode } from 'react';

import { appRuntime } from './app-runtime';
import type { Runtime } from './create-runtime';

export const RuntimeContext = createContext<Runtime>(appRuntime);

export function RuntimeProvider({
  runtime = appRuntime,
  children,
}: {
  runtime?: Runtime;
  children: ReactNode;
}): ReactNode {
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
