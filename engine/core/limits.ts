export const MAX_LINE_LENGTH = 50_000;
export const MAX_NESTING = 200;
export const MAX_NAME_LENGTH = 32;
export const MAX_LIST_LENGTH = 100_000;
export const MAX_MATRIX_SIDE = 32;
export const MAX_CALL_DEPTH = 1_000;
export const MAX_SERIES_TERMS = 1_000_000;
export const TIMEOUT_MS = 2_000;
/** The range of a test's significance level. */
export const MIN_ALPHA = 0.001;
export const MAX_ALPHA = 0.2;
