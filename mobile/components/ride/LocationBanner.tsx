import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { spacing } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/AppThemeContext';
import type { LocationAccess } from '@/lib/device/location';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { t } from '@/lib/i18n';

import { RideText } from './RideText';

export function LocationBanner({
  access,
}: {
  access: Exclude<LocationAccess, 'precise'>;
}): ReactNode {
  const styles = useStyles();
  const { location } = useServices();
  const title = t(`ride.location.${access}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.banner}>
      <View accessible role="alert" style={styles.notice}>
        <IconDisc icon="crosshairs-off" tone="warning" />
        <View style={styles.texts}>
          <RideText variant="bodyStrong">{title}</RideText>
          <RideText variant="secondary" color="secondaryText">
            {t(`ride.location.${access}.message`)}
          </RideText>
        </View>
      </View>
      <AppButton label={t('common.openSettings')} size="large" onPress={location.openSettings} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, floatingShadow }) => ({
  banner: {
    gap: spacing.smd,
    padding: spacing.smd,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  notice: { flexDirection: 'row', gap: spacing.smd, padding: spacing.xs, paddingBottom: 0 },
  texts: { flex: 1 },
}));
