import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Page } from '@/components/ui/Page';
import type { RidePlan } from '@/lib/ride/ridePlan';

export function RideScreen({ route }: StaticScreenProps<RidePlan>): ReactNode {
  return <Page title={route.params.destination.label} />;
}
