import type { RouteWarning } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { iconSizes, spacing } from '@/constants/layout';
import { t } from '@/lib/i18n';

const warningIcons: Record<RouteWarning, IconName> = {
  stairs: 'stairs',
  ferry: 'ferry',
  dismount: 'walk',
};

export function RouteWarnings({ warnings }: { warnings: RouteWarning[] }): ReactNode {
  if (warnings.length === 0) return null;
  return (
    <View style={styles.list}>
      {warnings.map((warning) => (
        <View key={warning} style={styles.warning}>
          <Icon name={warningIcons[warning]} size={iconSizes.chip} color="warning" />
          <AppText variant="captionStrong" color="warning" style={styles.label}>
            {t(`planner.options.warning.${warning}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.smd },
  warning: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
