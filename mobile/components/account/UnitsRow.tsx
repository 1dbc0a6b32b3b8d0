import { unitsSchema } from '@pedalane/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { describeRequestError } from '@/lib/api/requestError';
import { useAccountActions } from '@/lib/hooks/useAccountActions';
import { useDistanceUnits } from '@/lib/hooks/useDistanceUnits';
import { t } from '@/lib/i18n';

export function UnitsRow(): ReactNode {
  const selectedUnits = useDistanceUnits();
  const { setUnits } = useAccountActions();
  const { mutate: selectUnits, error } = useMutation({ mutationFn: setUnits });
  const options = unitsSchema.options.map((units) => ({
    value: units,
    label: t(`account.units.${units}`),
    accessibilityLabel: t(`account.units.${units}Label`),
  }));

  return (
    <ListRow
      icon="ruler"
      title={t('account.units.title')}
      subtitle={error ? describeRequestError(error) : undefined}
      trailing={
        <SegmentedControl
          label={t('account.units.title')}
          options={options}
          selectedValue={selectedUnits}
          onSelect={selectUnits}
        />
      }
    />
  );
}
