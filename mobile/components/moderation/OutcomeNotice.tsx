import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonAction } from '@/components/ui/ActionButton';
import { FloatingNotice } from '@/components/ui/Notice';
import { GUTTER, spacing } from '@/constants/layout';
import { t } from '@/lib/i18n';
import type { DecisionOutcome } from '@/lib/moderation/decisionOutcome';

interface OutcomeNoticeProps {
  outcome: DecisionOutcome;
  onDismiss: () => void;
}

export function OutcomeNotice({ outcome, onDismiss }: OutcomeNoticeProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  function createMapAction(pointId: string): ButtonAction {
    return {
      label: t('contributions.showOnMap'),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Map', params: { pointId } }, { pop: true }),
    };
  }

  return (
    <FloatingNotice
      icon="check"
      title={t(`moderation.outcome.${outcome.action}.title`)}
      message={t(`moderation.outcome.${outcome.action}.message`, { name: outcome.name })}
      action={outcome.pointId ? createMapAction(outcome.pointId) : undefined}
      onDismiss={onDismiss}
      style={[styles.notice, { bottom: insets.bottom + spacing.smd }]}
    />
  );
}

const styles = StyleSheet.create({ notice: { position: 'absolute', left: GUTTER, right: GUTTER } });
