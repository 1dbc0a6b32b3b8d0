import type { PropsWithChildren, ReactNode } from 'react';

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
