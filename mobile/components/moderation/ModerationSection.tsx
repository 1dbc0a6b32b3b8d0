import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/layout';
import { useSignedInUser } from '@/contexts/SessionContext';
import { useInbox } from '@/lib/hooks/useInbox';
import { useModerationQueue } from '@/lib/hooks/useModerationQueue';
import { t } from '@/lib/i18n';

/** The section of Profile that leads to the queue and the inbox. Only a moderator sees it. */
export function ModerationSection(): ReactNode {
  return useSignedInUser()?.isModerator ? <ModerationRows /> : null;
}

function ModerationRows(): ReactNode {
  const navigation = useNavigation();
  const queue = useModerationQueue();
  const inbox = useInbox('open');

  return (
    <ListSection title={t('moderation.title')}>
      <ListRow
        icon="shield-check-outline"
        title={t('moderation.queue.title')}
        trailing={<WaitingCount total={queue.data?.totalCount} />}
        onPress={() => navigation.navigate('Moderation')}
      />
      <ListRow
        icon="inbox-outline"
        title={t('moderation.inbox.title')}
        trailing={<WaitingCount total={inbox.data?.totalCount} />}
        onPress={() => navigation.navigate('Inbox')}
      />
    </ListSection>
  );
}

function WaitingCount({ total = 0 }: { total: number | undefined }): ReactNode {
  return (
    <View style={styles.trailing}>
      {total > 0 && (
        <View aria-label={t('moderation.waitingCount', { total })}>
          <StatusLabel tone="warning" label={String(total)} />
        </View>
      )}
      <Icon name="chevron-right" color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
