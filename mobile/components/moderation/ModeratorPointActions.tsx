import type { Point } from '@pedalane/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ErrorText } from '@/components/forms/ErrorText';
import type { ButtonAction } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { useSignedInUser } from '@/contexts/SessionContext';
import { createStylesHook, useAppTheme } from '@/contexts/AppThemeContext';
import { describeRequestError } from '@/lib/api/requestError';
import { useUpdatePoint } from '@/lib/hooks/useUpdatePoint';
import { t } from '@/lib/i18n';

import { RetireSheet } from './RetireSheet';

/** The size of the spinner that replaces the icon. */
const ICON_SIZE = 20;

/** The toolbar of the Point sheet that edits, verifies and retires. Only a moderator sees it. */
export function ModeratorPointActions({ point }: { point: Point }): ReactNode {
  return useSignedInUser()?.isModerator ? <PointToolbar key={point.id} point={point} /> : null;
}

function PointToolbar({ point }: { point: Point }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const updatePoint = useUpdatePoint(point.id);
  const { mutate, isPending, error } = useMutation({ mutationFn: updatePoint });
  const [isRetireSheetOpen, setIsRetireSheetOpen] = useState(false);

  return (
    <>
      <View role="toolbar" aria-label={t('moderation.title')} style={styles.toolbar}>
        {point.status === 'active' ? (
          <>
            <ToolbarButton
              icon="pencil-outline"
              label={t('moderation.point.edit')}
              onPress={() => navigation.navigate('EditPoint', { point })}
            />
            <ToolbarButton
              icon={point.verified ? 'decagram-outline' : 'check-decagram-outline'}
              label={t(point.verified ? 'moderation.point.unverify' : 'moderation.point.verify')}
              isLoading={isPending}
              onPress={() => mutate({ verified: !point.verified })}
            />
            <ToolbarButton
              icon="map-marker-off-outline"
              tone="danger"
              label={t('moderation.point.retire')}
              onPress={() => setIsRetireSheetOpen(true)}
            />
          </>
        ) : (
          <ToolbarButton
            icon="restore"
            label={t('moderation.point.restore')}
            isLoading={isPending}
            onPress={() => mutate({ status: 'active' })}
          />
        )}
      </View>
      {error && <ErrorText message={describeRequestError(error)} />}
      {isRetireSheetOpen && (
        <RetireSheet
          point={point}
          onConfirm={() => updatePoint({ status: 'retired' })}
          onClose={() => setIsRetireSheetOpen(false)}
        />
      )}
    </>
  );
}

interface ToolbarButtonProps extends ButtonAction {
  icon: IconName;
  tone?: Tone;
  isLoading?: boolean;
}

function ToolbarButton({
  icon,
  label,
  tone = 'accent',
  isLoading = false,
  onPress,
}: ToolbarButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={tone} />
      )}
      <AppText variant="secondaryStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
}));
