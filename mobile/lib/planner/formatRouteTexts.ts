import type { Units } from '@pedalane/core';

import { formatDistanceLabel } from '@/lib/format/distance';
import { formatDurationLabel } from '@/lib/format/time';
import { t } from '@/lib/i18n';

import type { RankedRoute } from './rankRoutes';

export interface RouteTexts {
  duration: string;
  distance: string;
  /** Empty for the fastest route. */
  extraTime: string;
  laneShare: string;
  shortLaneShare: string;
  badges: string[];
  /** The whole card, for screen readers. */
  description: string;
}

export function formatRouteTexts(route: RankedRoute, units: Units): RouteTexts {
  const { option, lanePercent: percent, extraMinutes } = route;
  const duration = formatDurationLabel(option.durationS);
  const distance = formatDistanceLabel(option.distanceM, units);
  const extraDuration = formatDurationLabel(extraMinutes * 60);
  const unavailable = percent === undefined ? t('planner.options.laneShareUnavailable') : null;
  const laneShare = unavailable ?? t('planner.options.laneShare', { percent });
  const badges = route.badges.map((badge) => t(`planner.options.badge.${badge}`));
  const warnings = option.routeWarnings.map((warning) => t(`planner.options.warning.${warning}`));

  return {
    duration,
    distance,
    extraTime: extraMinutes > 0 ? t('planner.options.extraTime', { duration: extraDuration }) : '',
    laneShare,
    shortLaneShare: unavailable ?? t('planner.options.laneShareShort', { percent }),
    badges,
    description: [duration, distance, laneShare, ...badges, ...warnings].join(', '),
  };
}
