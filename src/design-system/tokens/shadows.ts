/** Values for the `boxShadow` style property. */
export const SHADOWS = {
  control: '0px 3px 8px rgba(45, 34, 69, 0.14)',
  panel: '0px -2px 16px rgba(45, 34, 69, 0.1)',
  floating: '0px 8px 24px rgba(45, 34, 69, 0.24)',
} as const;
