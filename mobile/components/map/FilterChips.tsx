import { pointCategorySchema, type PointCategory } from '@pedalane/core';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { CategoryDisc } from '@/components/ui/IconDisc';
import { t } from '@/lib/i18n';

const DISC_SIZE = 26;

export interface MapFilter {
  /** Empty for every category. */
  categories: PointCategory[];
  showsLanes: boolean;
}

interface FilterChipsProps {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
}

/** Each chip shows its category's marker, so the row is also the legend of the markers. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  return (
    <ChipRow>
      <Chip
        label={t('map.chips.lanes')}
        icon="road-variant"
        isSelected={filter.showsLanes}
        onPress={() => onChange({ ...filter, showsLanes: !filter.showsLanes })}
      />
      {pointCategorySchema.options.map((category) => (
        <Chip
          key={category}
          label={t(`map.chips.${category}`)}
          leading={
            <View style={styles.disc}>
              <CategoryDisc category={category} size={DISC_SIZE} />
            </View>
          }
          isSelected={filter.categories.includes(category)}
          onPress={() => onChange({ ...filter, categories: xor(filter.categories, [category]) })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ disc: { marginLeft: -7 } });
