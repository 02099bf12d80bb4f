/** Four different non-zero values, so that a test detects a missing or swapped edge. */
export const TEST_INSETS = { top: 47, right: 5, bottom: 34, left: 3 };
