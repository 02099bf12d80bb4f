import type { ArenaId } from '@/domain/records';
import type { LandscapeTheme } from '@/rendering/landscape/landscapeTheme';
import { CANYON_THEME } from '@/rendering/landscape/themes/canyon';
import { MEADOW_THEME } from '@/rendering/landscape/themes/meadow';
import { PARK_THEME } from '@/rendering/landscape/themes/park';
import { SNOW_THEME } from '@/rendering/landscape/themes/snow';
import { SUNSET_THEME } from '@/rendering/landscape/themes/sunset';

export const ARENA_THEMES: Record<ArenaId, LandscapeTheme> = {
  flat: MEADOW_THEME,
  stairs: PARK_THEME,
  gap: CANYON_THEME,
  ramp: SNOW_THEME,
  sky: SUNSET_THEME,
};
