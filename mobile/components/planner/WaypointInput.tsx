import { SEARCH_QUERY_LENGTH } from '@pedalane/core';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_TARGET } from '@/constants/layout';
import { inputFont, MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';
import type { WaypointField } from '@/lib/planner/place';

interface WaypointInputProps {
  field: WaypointField;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** The field that is being edited. */
export function WaypointInput({
  field,
  text,
  onChangeText,
  onSubmit,
}: WaypointInputProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [initialText] = useState(text);
  return (
    <View style={styles.row}>
      <TextInput
        role="searchbox"
        aria-label={t(`planner.fields.${field}.label`)}
        placeholder={t(`planner.fields.${field}.placeholder`)}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        value={text}
        maxLength={SEARCH_QUERY_LENGTH.max}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoFocus
        selectTextOnFocus={text !== '' && text === initialText}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={t('planner.search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    ...inputFont,
    color: colors.text,
  },
}));
