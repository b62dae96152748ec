export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  page: 16,
  lg: 24,
  xl: 32,
} as const;

export const radius = { control: 12, card: 14, face: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_READING_WIDTH = 640;
