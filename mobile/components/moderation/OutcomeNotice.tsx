import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingNotice } from '@/components/ui/Notice';
import { GUTTER, spacing } from '@/constants/layout';
import { useShowPointOnMap } from '@/lib/hooks/useShowPointOnMap';
import { t } from '@/lib/i18n';
import type { DecisionOutcome } from '@/lib/moderation/decisionOutcome';

interface OutcomeNoticeProps {
  outcome: DecisionOutcome;
  onDismiss: () => void;
}

export function OutcomeNotice({ outcome, onDismiss }: OutcomeNoticeProps): ReactNode {
  const { action, name, pointId } = outcome;
  const showPointOnMap = useShowPointOnMap();
  const insets = useSafeAreaInsets();
  const mapAction = pointId
    ? { label: t('contributions.showOnMap'), onPress: () => showPointOnMap(pointId) }
    : undefined;

  return (
    <FloatingNotice
      icon="check"
      title={t(`moderation.outcome.${action}.title`)}
      message={t(`moderation.outcome.${action}.message`, { name })}
      action={mapAction}
      onDismiss={onDismiss}
      style={[styles.notice, { bottom: insets.bottom + spacing.smd }]}
    />
  );
}

const styles = StyleSheet.create({ notice: { position: 'absolute', left: GUTTER, right: GUTTER } });
