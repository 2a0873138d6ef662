export const SHEET_MAX_WIDTH = 560;

/** The window width from which a list and its detail sit side by side. */
export const WIDE_FROM = 900;
