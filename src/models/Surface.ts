export const SURFACES = [
  "widget_s",
  "widget_m",
  "widget_l",
  "widget_xl",
  "lock",
  "standby",
  "desk",
] as const;

export type Surface = (typeof SURFACES)[number];

/** Sizes in points for previews, renders and budgets. A real widget uses the size that the system gives it. */
export const SURFACE_SIZES: Record<Surface, { width: number; height: number }> =
  {
    widget_s: { width: 170, height: 170 },
    widget_m: { width: 364, height: 170 },
    widget_l: { width: 364, height: 382 },
    widget_xl: { width: 715, height: 344 },
    lock: { width: 172, height: 76 },
    standby: { width: 170, height: 170 },
    desk: { width: 852, height: 393 },
  };
