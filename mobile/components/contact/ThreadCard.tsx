import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryActions } from '@/components/outbox/EntryActions';
import { EntryStatusRow } from '@/components/outbox/EntryStatus';
import { RefusalNotice } from '@/components/outbox/RefusalNotice';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/ListSection';
import { PressTarget } from '@/components/ui/PressTarget';
import { spacing } from '@/constants/layout';
import { useReplyItems, type ThreadEntry } from '@/lib/hooks/useThreads';
import { t } from '@/lib/i18n';

/** A press opens the conversation, or the form while the server does not have the thread. */
export function ThreadCard({ record, resource, item }: ThreadEntry): ReactNode {
  const navigation = useNavigation();
  const { subject, text } = record.write.body;
  const lastMessage = item ? undefined : resource?.messages.at(-1);
  const replyItem = useReplyItems(record.resourceId)[0];
  const openForm = (): void => navigation.navigate('ThreadForm', { record });

  return (
    <ListSection>
      <View>
        <PressTarget
          onPress={resource ? () => navigation.navigate('Thread', { id: resource.id }) : openForm}
          style={styles.summary}
        >
          <EntryStatusRow
            item={item ?? replyItem}
            serverStatus={resource?.status}
            time={resource?.lastMessageAt}
          />
          <View style={styles.row}>
            <View style={styles.texts}>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {subject}
              </AppText>
              <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
                {t('contact.preview', {
                  authorName: t(lastMessage?.from === 'team' ? 'contact.team' : 'contact.you'),
                  text: lastMessage?.text ?? text,
                })}
              </AppText>
            </View>
            {resource && <Icon name="chevron-right" color="secondaryText" />}
          </View>
        </PressTarget>
        {item && (
          <View style={styles.actions}>
            <RefusalNotice key={item.id} item={item} />
            <EntryActions record={record} title={subject} onEdit={openForm} />
          </View>
        )}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  actions: { gap: spacing.smd, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
