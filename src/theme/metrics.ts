export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const corner = { chip: 10, card: 14, dialog: 20, round: 999 };

/** Large enough for a gloved thumb. */
export const target = { least: 48, field: 52, main: 56 };

export const COLUMN_WIDTH = 640;

export const DOUBLE_TAP_MS = 300;
