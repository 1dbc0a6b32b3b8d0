import type { Report, Submission, ThreadStatus } from '@pedalane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatusLabel } from '@/components/ui/StatusLabel';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { formatCalendarDate } from '@/lib/format/time';
import { t } from '@/lib/i18n';
import type { OutboxItem } from '@/lib/outbox/outboxItem';

type ServerStatus = Submission['status'] | Report['status'] | ThreadStatus;

const appearances: Record<ServerStatus | 'waiting' | 'refused', { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'neutral', icon: 'cloud-upload-outline' },
  refused: { tone: 'danger', icon: 'alert-circle' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  open: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'accent', icon: 'check-circle' },
  merged: { tone: 'accent', icon: 'call-merge' },
  resolved: { tone: 'accent', icon: 'check-circle' },
  answered: { tone: 'accent', icon: 'reply' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  dismissed: { tone: 'neutral', icon: 'close-circle' },
};

interface EntryStatusProps {
  item: OutboxItem | undefined;
  /** Shown when there is no `item`. */
  serverStatus?: ServerStatus;
}

export function EntryStatus({ item, serverStatus }: EntryStatusProps): ReactNode {
  const itemStatus = item?.refusal ? 'refused' : 'waiting';
  const status = item ? itemStatus : serverStatus;
  return (
    status && <StatusLabel label={t(`contributions.status.${status}`)} {...appearances[status]} />
  );
}

/** The first row of a card: its status, and the date of `time` or else of `item`. */
export function EntryStatusRow({
  time,
  ...props
}: EntryStatusProps & { time?: string }): ReactNode {
  const shownTime = time ?? props.item?.createdAt;
  return (
    <View style={styles.row}>
      <EntryStatus {...props} />
      <AppText variant="caption" color="secondaryText">
        {shownTime && formatCalendarDate(new Date(shownTime))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
