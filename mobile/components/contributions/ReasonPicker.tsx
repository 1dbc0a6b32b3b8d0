import { reportReasonSchema, type ReportReason } from '@pedalane/core';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { PressTarget } from '@/components/ui/PressTarget';
import type { IconName } from '@/constants/icons';
import { t } from '@/lib/i18n';

const reasonIcons: Record<ReportReason, IconName> = {
  closed: 'store-off-outline',
  wrongLocation: 'map-marker-question-outline',
  wrongInfo: 'text-box-edit-outline',
  duplicate: 'content-copy',
  other: 'dots-horizontal',
};

/** The Formik field `reason`. */
export function ReasonPicker(): ReactNode {
  const [{ value }, { error, touched }, { setValue }] = useField<ReportReason | undefined>(
    'reason',
  );
  const label = t('contributions.report.reason');

  return (
    <FieldFrame name="reason" label={label} error={touched ? error : undefined}>
      <View role="radiogroup" aria-label={label}>
        <ListSection>
          {reportReasonSchema.options.map((reason) => (
            <PressTarget
              key={reason}
              role="radio"
              aria-checked={reason === value}
              onPress={() => void setValue(reason)}
            >
              <ListRow
                icon={reasonIcons[reason]}
                title={t(`contributions.report.reasons.${reason}`)}
                trailing={
                  reason === value ? (
                    <Icon name="check-circle" />
                  ) : (
                    <Icon name="circle-outline" color="secondaryText" />
                  )
                }
              />
            </PressTarget>
          ))}
        </ListSection>
      </View>
    </FieldFrame>
  );
}
