import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/constants/icons';
import { useOutboxItems } from '@/contexts/OutboxContext';
import { t } from '@/lib/i18n';
import type { WriteKind } from '@/lib/outbox/outboxItem';

interface OutboxSummaryRowProps {
  kinds: WriteKind[];
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** The row that opens a list, with the count of its refused or waiting items. */
export function OutboxSummaryRow({ kinds, ...rowProps }: OutboxSummaryRowProps): ReactNode {
  const items = useOutboxItems(kinds);
  const refusedCount = items.filter(({ refusal }) => refusal).length;

  if (refusedCount > 0) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('account.refusedCount', { itemCount: refusedCount })}
        trailing={<Icon name="alert-circle" color="danger" />}
      />
    );
  }
  const waitingText = t('account.waitingCount', { itemCount: items.length });
  return <ListRow {...rowProps} subtitle={items.length > 0 ? waitingText : undefined} />;
}
