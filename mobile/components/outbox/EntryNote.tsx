import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';

interface EntryNoteProps {
  title: string;
  text: string;
  isError?: boolean;
}

/** What the team or the server said about an entry. */
export function EntryNote({ title, text, isError = false }: EntryNoteProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.note, isError && styles.errorNote]}>
      <AppText variant="captionStrong" color={isError ? 'danger' : 'secondaryText'}>
        {title}
      </AppText>
      <AppText variant="secondary">{text}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  note: { gap: 2, padding: spacing.smd, borderRadius: radii.md, backgroundColor: colors.inset },
  errorNote: { backgroundColor: colors.dangerTint },
}));
