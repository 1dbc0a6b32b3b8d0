import { spacing } from '@/constants/layout';

/** Larger than elsewhere, for a gloved thumb on a moving handlebar. */
export const RIDE_TOUCH_TARGET = 56;
export const RIDE_SCREEN_MARGIN = spacing.sm;
