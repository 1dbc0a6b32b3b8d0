import { computeBearingDeg, computeDistanceM } from '@pedalane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { FIELD_BORDER_WIDTH } from '@/components/forms/FilledInput';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { useShortDistanceFormat } from '@/lib/hooks/useShortDistanceFormat';
import { t } from '@/lib/i18n';
import { formatDraftField } from '@/lib/moderation/formatItemTexts';
import {
  MERGE_SIDES,
  type MergeDrafts,
  type MergeField,
  type MergeSide,
} from '@/lib/moderation/mergeFields';

const RADIO_ICON_SIZE = 18;

interface MergeFieldChoiceProps extends MergeField {
  drafts: MergeDrafts;
  sideLabels: Record<MergeSide, string>;
  onSelect: (side: MergeSide) => void;
}

/** The existing and the proposed value of one field, side by side. */
export function MergeFieldChoice({
  field,
  isIdentical,
  selectedSide,
  drafts,
  sideLabels,
  onSelect,
}: MergeFieldChoiceProps): ReactNode {
  const styles = useStyles();
  const positionTexts = usePositionTexts(drafts);
  const label = t(`moderation.fields.${field}`);

  function formatSideText(side: MergeSide): string {
    return field === 'position' ? positionTexts[side] : formatDraftField(drafts[side], field);
  }

  if (isIdentical) {
    return (
      <FieldFrame name={field} label={label} note={t('moderation.merge.identical')}>
        <View style={styles.tile}>
          <AppText variant="secondary">{formatSideText('existing')}</AppText>
        </View>
      </FieldFrame>
    );
  }

  return (
    <FieldFrame name={field} label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {MERGE_SIDES.map((side) => (
          <MergeOption
            key={side}
            sideLabel={sideLabels[side]}
            text={formatSideText(side)}
            isSelected={side === selectedSide}
            onPress={() => onSelect(side)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Describes the proposed position by its offset, which is easier to judge than coordinates. */
function usePositionTexts({ existing, proposed }: MergeDrafts): Record<MergeSide, string> {
  const formatDistance = useShortDistanceFormat();
  const directions = t('moderation.merge.directions', { returnObjects: true });
  const sectorIndex = Math.round((computeBearingDeg(existing, proposed) / 360) * directions.length);
  return {
    existing: t('moderation.merge.currentPosition'),
    proposed: t('moderation.merge.otherPosition', {
      distance: formatDistance(computeDistanceM(existing, proposed)),
      direction: directions[sectorIndex % directions.length],
    }),
  };
}

interface MergeOptionProps {
  sideLabel: string;
  /** An option without text cannot be selected. */
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

function MergeOption({ sideLabel, text, isSelected, onPress }: MergeOptionProps): ReactNode {
  const styles = useStyles();
  const isEmpty = text === '';
  const visibleText = text || t('moderation.emptyValue');
  const labelColor = isSelected ? 'accent' : 'secondaryText';

  return (
    <PressTarget
      role="radio"
      aria-label={t('moderation.merge.option', { side: sideLabel, text: visibleText })}
      aria-checked={isSelected}
      disabled={isEmpty}
      onPress={onPress}
      style={[styles.tile, styles.option, isSelected && styles.selected, isEmpty && styles.empty]}
    >
      <View style={styles.optionHeader}>
        <AppText variant="captionStrong" color={labelColor} style={styles.sideLabel}>
          {sideLabel}
        </AppText>
        {!isEmpty && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={RADIO_ICON_SIZE}
            color={labelColor}
          />
        )}
      </View>
      <AppText variant="secondary" color={isEmpty ? 'secondaryText' : 'text'}>
        {visibleText}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    padding: spacing.smd,
    borderRadius: radii.lg,
    borderWidth: FIELD_BORDER_WIDTH,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  option: { flex: 1, gap: 2 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  empty: { borderColor: colors.divider, backgroundColor: colors.page },
  optionHeader: { minHeight: RADIO_ICON_SIZE, flexDirection: 'row', alignItems: 'center' },
  sideLabel: { flex: 1 },
}));
