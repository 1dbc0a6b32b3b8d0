import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';

/** The Formik field `verified`. */
export function VerifiedField(): ReactNode {
  const { colors } = useAppTheme();
  const [{ value }, , { setValue }] = useField<boolean>('verified');

  return (
    <ListSection>
      <ListRow
        icon="check-decagram"
        title={t('moderation.point.verified')}
        subtitle={t('moderation.point.verifiedHint')}
        trailing={
          <Switch
            // Switch does not convert `aria-label` for its native view.
            accessibilityLabel={t('moderation.point.verified')}
            value={value}
            trackColor={{ true: colors.accentFill, false: colors.inactiveRoute }}
            thumbColor={colors.onFill}
            onValueChange={(isVerified) => void setValue(isVerified)}
          />
        }
      />
    </ListSection>
  );
}
