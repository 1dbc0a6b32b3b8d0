import type { RouteOption } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { spacing } from '@/constants/layout';
import { t } from '@/lib/i18n';
import type { Place } from '@/lib/planner/place';

interface RouteActionsProps {
  option: RouteOption;
  destination: Place;
}

export function RouteActions({ option, destination }: RouteActionsProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <AppButton
        label={t('planner.options.steps')}
        icon="format-list-bulleted"
        variant="secondary"
        onPress={() => navigation.navigate('RouteSteps', { option, destination })}
      />
      <AppButton
        label={t('planner.options.start')}
        icon="navigation"
        onPress={() => navigation.navigate('Ride', { option, destination })}
        style={styles.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  start: { flexGrow: 1 },
});
