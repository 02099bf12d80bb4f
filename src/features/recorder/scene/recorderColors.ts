import { CHILD_COLORS } from '@/design-system/tokens/colors';

export const RECORDER_COLORS = {
  teal: '#12908F',
  violet: '#6A4BA8',
  coral: CHILD_COLORS.primary,
  ink: CHILD_COLORS.text,
  white: CHILD_COLORS.surface,
};
