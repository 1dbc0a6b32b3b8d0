import {
  createContext,
  useMemo,
  useReducer,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import {
  initialRoutePlan,
  updateRoutePlan,
  type RoutePlan,
  type RoutePlanAction,
} from '@/lib/planner/routePlan';

import { useRequiredContext } from './useRequiredContext';

interface RoutePlanStore {
  plan: RoutePlan;
  dispatch: Dispatch<RoutePlanAction>;
}

const RoutePlanContext = createContext<RoutePlanStore | null>(null);

export function RoutePlanProvider({ children }: PropsWithChildren): ReactNode {
  const [plan, dispatch] = useReducer(updateRoutePlan, initialRoutePlan);
  const store = useMemo(() => ({ plan, dispatch }), [plan]);
  return <RoutePlanContext value={store}>{children}</RoutePlanContext>;
}

export function useRoutePlan(): RoutePlanStore {
  return useRequiredContext(RoutePlanContext);
}
