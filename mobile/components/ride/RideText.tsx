import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { COMPACT_FONT_SCALE } from '@/constants/typography';

/** The texts over the map are large already, and at twice their size would leave no map. */
export function RideText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...props} />;
}
