export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { badge: 6, chip: 8, control: 12, card: 16, hero: 24, pill: 999 } as const;

export const GUTTER = SPACING.xl;
export const MAX_CONTENT_WIDTH = 640;
export const BUTTON_HEIGHT = 48;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 58;
