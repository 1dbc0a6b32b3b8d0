import { unitsSchema } from '@pedalane/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { PressTarget } from '@/components/ui/PressTarget';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/contexts/ThemeContext';
import { describeRequestError } from '@/lib/api/requestError';
import { useAccountActions } from '@/lib/hooks/useAccountActions';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';

const SEGMENT_WIDTH = 54;
const TRACK_PADDING = spacing.xs;

export function UnitsRow(): ReactNode {
  const styles = useStyles();
  const selectedUnits = useDistanceUnits();
  const { setUnits } = useAccountActions();
  const { mutate: selectUnits, error } = useMutation({ mutationFn: setUnits });

  const segments = unitsSchema.options.map((units) => (
    <PressTarget
      key={units}
      role="radio"
      aria-label={t(`account.units.${units}Label`)}
      aria-checked={units === selectedUnits}
      hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
      onPress={() => selectUnits(units)}
      style={[styles.segment, units === selectedUnits && styles.selectedSegment]}
    >
      <AppText
        variant="secondaryStrong"
        color={units === selectedUnits ? 'onFill' : 'secondaryText'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t(`account.units.${units}`)}
      </AppText>
    </PressTarget>
  ));

  return (
    <ListRow
      icon="ruler"
      title={t('account.units.title')}
      subtitle={error ? describeRequestError(error) : undefined}
      trailing={
        <View role="radiogroup" aria-label={t('account.units.title')} style={styles.track}>
          {segments}
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.capsule,
    backgroundColor: colors.inset,
  },
  segment: {
    width: SEGMENT_WIDTH,
    height: MIN_TOUCH_TARGET - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  selectedSegment: { backgroundColor: colors.accentFill },
}));
