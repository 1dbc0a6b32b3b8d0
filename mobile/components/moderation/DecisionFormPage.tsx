import { useNavigation } from '@react-navigation/native';
import type { FormikContextType } from 'formik';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FormPage } from '@/components/forms/FormPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page, usePageContentStyle } from '@/components/ui/Page';
import type { ItemReview } from '@/lib/hooks/useItemReview';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { t } from '@/lib/i18n';

import { ConflictNotice, describeConflict, type ConflictDescription } from './ConflictNotice';

interface DecisionFormPageProps<Values> extends PropsWithChildren {
  review: ItemReview;
  form: FormikContextType<Values>;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
}

/** A form that decides an item. It keeps its values when the item's owner has edited the item. */
export function DecisionFormPage<Values>({
  review,
  children,
  ...pageProps
}: DecisionFormPageProps<Values>): ReactNode {
  if (review.conflict && !review.isDecidable) {
    return (
      <Page title={pageProps.title}>
        <ClosedItemState {...describeConflict(review.conflict, review.item)} />
      </Page>
    );
  }

  return (
    <FormPage key={review.conflictKey} {...pageProps}>
      <ConflictNotice review={review} />
      {children}
    </FormPage>
  );
}

function ClosedItemState(description: ConflictDescription): ReactNode {
  const navigation = useNavigation();
  const contentStyle = usePageContentStyle();
  useAnnouncement(description.title);
  return (
    <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
      <EmptyState
        {...description}
        action={{
          label: t('moderation.queue.return'),
          onPress: () => navigation.navigate('Moderation', undefined, { pop: true }),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
