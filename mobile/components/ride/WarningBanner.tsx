import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { t } from '@/lib/i18n';

import { RideText } from './RideText';

const ICON_SIZE = 48;

interface WarningBannerProps {
  icon: IconName;
  title: string;
  messages: string[];
  isRerouting: boolean;
  onReroute: () => void;
}

export function WarningBanner({
  icon,
  title,
  messages,
  isRerouting,
  onReroute,
}: WarningBannerProps): ReactNode {
  const styles = useStyles();
  // The messages change with every fix, and would keep the screen reader talking.
  useAnnouncement(title);

  return (
    <View style={styles.banner}>
      <View accessible role="alert" style={styles.warning}>
        <Icon name={icon} size={ICON_SIZE} color="onFill" />
        <View style={styles.texts}>
          <RideText variant="rideTime" color="onFill">
            {title}
          </RideText>
          {messages.map((message, index) => (
            <RideText key={index} variant="bodyStrong" color="onFill">
              {message}
            </RideText>
          ))}
        </View>
      </View>
      <AppButton
        label={t('ride.reroute')}
        variant="onDanger"
        size="large"
        isLoading={isRerouting}
        onPress={onReroute}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, floatingShadow }) => ({
  banner: {
    gap: spacing.smd,
    padding: spacing.smd,
    borderRadius: radii.xl,
    backgroundColor: colors.dangerFill,
    boxShadow: floatingShadow,
  },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    paddingLeft: spacing.xs,
  },
  texts: { flex: 1 },
}));
