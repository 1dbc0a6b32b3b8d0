import { pointCategorySchema, type PointCategory } from '@pedalane/core';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { PressTarget } from '@/components/ui/PressTarget';
import { iconSizes, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

import { FieldFrame } from './FieldFrame';
import { FIELD_BORDER_WIDTH } from './FilledInput';

/** The Formik field `category`. */
export function CategoryPicker(): ReactNode {
  const styles = useStyles();
  const [{ value }, { error, touched }, { setValue }] = useField<PointCategory | undefined>(
    'category',
  );
  const label = t('contributions.fields.category');

  return (
    <FieldFrame name="category" label={label} error={touched ? error : undefined}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {pointCategorySchema.options.map((category) => (
          <PressTarget
            key={category}
            role="radio"
            aria-label={t(`common.category.${category}`)}
            aria-checked={category === value}
            onPress={() => void setValue(category)}
            style={[styles.tile, category === value && styles.selectedTile]}
          >
            <CategoryDisc category={category} />
            <AppText
              variant="captionStrong"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {t(`common.category.${category}`)}
            </AppText>
            {category === value && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" size={iconSizes.chip} />
              </View>
            )}
          </PressTarget>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.lg,
    borderWidth: FIELD_BORDER_WIDTH,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { textAlign: 'center' },
  checkMark: { position: 'absolute', top: 6, right: 6 },
}));
