import type { PropsWithChildren, ReactNode } from 'react';

export function RoutePlanProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
