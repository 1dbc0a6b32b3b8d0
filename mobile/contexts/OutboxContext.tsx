import type { PropsWithChildren, ReactNode } from 'react';

export function OutboxProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
