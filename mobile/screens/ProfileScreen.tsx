import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountSection } from '@/components/account/AccountSection';
import { GuestCard, UserCard } from '@/components/account/IdentityCard';
import { UnitsRow } from '@/components/account/UnitsRow';
import { ModerationSection } from '@/components/moderation/ModerationSection';
import { OutboxSummaryRow } from '@/components/outbox/OutboxSummaryRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { GUTTER, spacing } from '@/constants/layout';
import { useSignedInUser } from '@/contexts/SessionContext';
import { t } from '@/lib/i18n';
import { useTabBarClearance } from '@/navigation/useTabBarClearance';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const user = useSignedInUser();

  return (
    <ScrollView
      style={{ marginTop: insets.top }}
      contentContainerStyle={[styles.content, { paddingBottom: tabBarClearance + spacing.md }]}
    >
      <AppText role="heading" variant="pageTitle">
        {t('account.title')}
      </AppText>
      {user ? <UserCard user={user} /> : <GuestCard />}
      <ModerationSection />
      <ListSection title={t('account.sections.map')}>
        <OutboxSummaryRow
          kinds={['savedPoint']}
          icon="bookmark-outline"
          title={t('account.saved.title')}
          onPress={() => navigation.navigate('SavedPoints')}
        />
        <OutboxSummaryRow
          kinds={['submission', 'report']}
          icon="map-marker-check-outline"
          title={t('contributions.title')}
          onPress={() => navigation.navigate('Contributions')}
        />
        <ListRow
          icon="map-marker-plus-outline"
          title={t('account.addPoint')}
          onPress={() => navigation.navigate('SubmissionForm', { type: 'newPoint' })}
        />
      </ListSection>
      <ListSection title={t('account.sections.team')}>
        <OutboxSummaryRow
          kinds={['thread', 'reply']}
          icon="message-text-outline"
          title={t('contact.title')}
          onPress={() => navigation.navigate('Threads')}
        />
        <ListRow
          icon="storefront-outline"
          title={t('contributions.business.title')}
          onPress={() => navigation.navigate('SubmissionForm', { type: 'business' })}
        />
      </ListSection>
      <ListSection title={t('account.sections.settings')}>
        <UnitsRow />
      </ListSection>
      {user && <AccountSection userId={user.id} />}
      <AppText variant="caption" color="secondaryText" style={styles.credit}>
        {t('account.credit')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: GUTTER, paddingTop: spacing.md },
  credit: { textAlign: 'center' },
});
