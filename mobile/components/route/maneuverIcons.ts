import type { ManeuverType } from '@pedalane/core';

import type { IconName } from '@/constants/icons';

export const maneuverIcons: Record<ManeuverType, IconName> = {
  depart: 'bike',
  straight: 'arrow-up',
  slightLeft: 'arrow-top-left',
  left: 'arrow-left-top',
  sharpLeft: 'arrow-bottom-left',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
  sharpRight: 'arrow-bottom-right',
  uTurn: 'arrow-u-down-left',
  roundaboutClockwise: 'rotate-right',
  roundaboutCounterclockwise: 'rotate-left',
  ferry: 'ferry',
  stairs: 'stairs',
  arrive: 'flag-checkered',
};
