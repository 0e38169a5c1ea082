import type { SoundId } from '@/lib/sounds/soundIds';

import { CLICK_RECIPES } from './clicks';
import { MARKER_RECIPES } from './markers';
import { TONE_RECIPES } from './tones';
import type { Recipe } from './types';
import { WHISTLE_RECIPES } from './whistles';

export const RECIPES: Record<SoundId, Recipe> = {
  ...CLICK_RECIPES,
  ...WHISTLE_RECIPES,
  ...TONE_RECIPES,
  ...MARKER_RECIPES,
};
