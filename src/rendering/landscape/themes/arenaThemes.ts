import type { ArenaId } from '@/domain/records';

import type { LandscapeTheme } from '../landscapeTheme';
import { CANYON_THEME } from './canyon';
import { MEADOW_THEME } from './meadow';
import { PARK_THEME } from './park';
import { SNOW_THEME } from './snow';
import { SUNSET_THEME } from './sunset';

export const ARENA_THEMES: Record<ArenaId, LandscapeTheme> = {
  flat: MEADOW_THEME,
  stairs: PARK_THEME,
  gap: CANYON_THEME,
  ramp: SNOW_THEME,
  sky: SUNSET_THEME,
};
