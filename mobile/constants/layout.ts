export const spacing = { xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const GUTTER = spacing.md;
export const MIN_TOUCH_TARGET = 44;
export const TAB_ROW_HEIGHT = 64;

export const iconSizes = { chip: 16, control: 22, tab: 24 } as const;
