import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@/components/forms/ErrorText';
import { EntryStatus } from '@/components/outbox/EntryStatus';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListSection } from '@/components/ui/ListSection';
import { spacing } from '@/constants/layout';
import { useOutboxItems } from '@/contexts/OutboxContext';
import { createStylesHook } from '@/contexts/AppThemeContext';
import { t } from '@/lib/i18n';
import type { SessionUser } from '@/lib/session/credentials';

const AVATAR_SIZE = 56;

export function UserCard({ user }: { user: SessionUser }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const nameItem = useOutboxItems(['profile']).find(({ write }) => write.body.displayName);
  const displayName = nameItem?.write.body.displayName ?? user.displayName;

  return (
    <ListSection isPadded>
      <View style={styles.row}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color="onFill" allowFontScaling={false}>
            {formatInitials(displayName)}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText
            variant="secondary"
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email}
          </AppText>
          {nameItem && (
            <View style={styles.status}>
              <EntryStatus item={nameItem} />
            </View>
          )}
          <ErrorText message={nameItem?.refusal?.message} />
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('account.name.edit')}
          onPress={() => navigation.navigate('DisplayName', { displayName })}
          style={styles.editButton}
        />
      </View>
    </ListSection>
  );
}

export function GuestCard(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <ListSection isPadded>
      <View style={styles.row}>
        <IconDisc icon="bike" size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t('account.guest.title')}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {t('account.guest.message')}
          </AppText>
        </View>
      </View>
      <AppButton
        label={t('account.signIn.title')}
        onPress={() => navigation.navigate('SignIn', {})}
      />
    </ListSection>
  );
}

/** A new account is named after its address, so "ada.moss" also has two words. */
function formatInitials(displayName: string): string {
  const words = displayName.split(/[\s._]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.smd },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accentFill,
  },
  texts: { flex: 1 },
  status: { alignSelf: 'flex-start', marginTop: spacing.xs },
  editButton: { marginHorizontal: -spacing.sm },
}));
