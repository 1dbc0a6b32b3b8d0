import type { ReactNode } from 'react';

import { InlineNotice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import type { LocationAccess } from '@/lib/device/location';
import { t } from '@/lib/i18n';

/** Says why the current location is unavailable or unreliable, and links to the settings. */
export function LocationNotice({
  access,
}: {
  access: Exclude<LocationAccess, 'precise'>;
}): ReactNode {
  const { location } = useServices();
  return (
    <InlineNotice
      icon="crosshairs-off"
      tone="warning"
      title={t(`planner.locationAccess.${access}.title`)}
      message={t(`planner.locationAccess.${access}.message`)}
      action={{ label: t('common.openSettings'), onPress: location.openSettings }}
    />
  );
}
