import { BUSINESS_MESSAGE_LENGTH } from '@pedalane/core';
import type { ReactNode } from 'react';

import { TextField } from '@/components/forms/TextField';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { t } from '@/lib/i18n';

/** The Formik fields `contact` and `message`. */
export function BusinessContactFields(): ReactNode {
  return (
    <>
      <ListSection>
        <ListRow
          icon="lock-outline"
          title={t('contributions.business.privateTitle')}
          subtitle={t('contributions.business.privateMessage')}
        />
      </ListSection>
      <TextField
        name="contact"
        label={t('contributions.business.contact')}
        placeholder={t('contributions.business.contactPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="message"
        label={t('contributions.business.message')}
        placeholder={t('contributions.business.messagePlaceholder')}
        length={BUSINESS_MESSAGE_LENGTH}
        multiline
      />
    </>
  );
}
