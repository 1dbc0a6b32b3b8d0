import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SignedOutState } from '@/components/account/SignedOutState';
import { ContributionCard } from '@/components/contributions/ContributionCard';
import { EntryList } from '@/components/outbox/EntryList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useSignedInUser } from '@/contexts/SessionContext';
import { useContributions } from '@/lib/hooks/useContributions';
import { t } from '@/lib/i18n';

export function ContributionsScreen(): ReactNode {
  const contributions = useContributions();
  return (
    <Page title={t('contributions.title')}>
      <EntryList
        list={contributions}
        renderEntry={(entry) => <ContributionCard {...entry} />}
        emptyState={<NoContributions />}
      />
    </Page>
  );
}

function NoContributions(): ReactNode {
  const navigation = useNavigation();
  const user = useSignedInUser();

  return user ? (
    <EmptyState
      icon="map-marker-plus-outline"
      title={t('contributions.emptyTitle')}
      message={t('contributions.emptyMessage')}
      action={{
        label: t('contributions.openMap'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  ) : (
    <SignedOutState
      icon="map-marker-plus-outline"
      title={t('contributions.signedOutTitle')}
      message={t('contributions.signedOutMessage')}
    />
  );
}
