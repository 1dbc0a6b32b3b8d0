import type { Point } from '@pedalane/core';

import { t } from '@/lib/i18n';

/** A point without a name, as most racks are, takes its category's name and its street. */
export function formatPointName({
  name,
  category,
  address,
}: Pick<Point, 'name' | 'category' | 'address'>): string {
  if (name) return name;
  const categoryName = t(`common.category.${category}`);
  const [street] = address.split(',');
  return street ? t('map.unnamedPoint', { categoryName, street }) : categoryName;
}
