import type { Point } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@/components/forms/ErrorText';
import { AppButton } from '@/components/ui/AppButton';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { describeRequestError } from '@/lib/api/requestError';
import { useSaveToggle } from '@/lib/hooks/useSaveToggle';
import { useChooseWaypoint } from '@/lib/hooks/useWaypoints';
import { t } from '@/lib/i18n';
import { convertPointToPlace } from '@/lib/planner/convertPointToPlace';

const SAVE_BUTTON_WIDTH = 54;

export function PointActions({ point }: { point: Point }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const chooseDestination = useChooseWaypoint('destination');
  const { isSaved, toggleSaved, error } = useSaveToggle(point);

  return (
    <View style={styles.actions}>
      {error && <ErrorText message={describeRequestError(error)} />}
      <View style={styles.row}>
        <AppButton
          icon="directions"
          label={t('map.sheet.routeHere')}
          onPress={() => chooseDestination(convertPointToPlace(point))}
          style={styles.mainButton}
        />
        <PressTarget
          aria-label={t(isSaved ? 'account.saved.remove' : 'account.saved.save')}
          onPress={toggleSaved}
          style={styles.saveButton}
        >
          <Icon name={isSaved ? 'bookmark' : 'bookmark-outline'} />
        </PressTarget>
      </View>
      <AppButton
        variant="text"
        size="small"
        label={t('map.sheet.reportProblem')}
        onPress={() => navigation.navigate('ReportForm', { point })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  // The touch target of a text button already leaves space below its label.
  actions: { gap: spacing.xs, marginBottom: -spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
  saveButton: {
    width: SAVE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
}));
