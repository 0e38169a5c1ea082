import clickBox from '../../assets/sounds/click-box.wav';
import clickButton from '../../assets/sounds/click-button.wav';
import clickSnap from '../../assets/sounds/click-snap.wav';
import clickTongue from '../../assets/sounds/click-tongue.wav';
import clickSoft from '../../assets/sounds/click-soft.wav';
import whistle1 from '../../assets/sounds/whistle-1.wav';
import whistle2 from '../../assets/sounds/whistle-2.wav';
import whistle3 from '../../assets/sounds/whistle-3.wav';
import whistle4 from '../../assets/sounds/whistle-4.wav';
import whistle5 from '../../assets/sounds/whistle-5.wav';
import toneLow from '../../assets/sounds/tone-low.wav';
import toneMiddle from '../../assets/sounds/tone-middle.wav';
import toneHigh from '../../assets/sounds/tone-high.wav';
import toneGentle from '../../assets/sounds/tone-gentle.wav';
import toneDouble from '../../assets/sounds/tone-double.wav';
import toneFalling from '../../assets/sounds/tone-falling.wav';
import markerChirp from '../../assets/sounds/marker-chirp.wav';
import markerBell from '../../assets/sounds/marker-bell.wav';
import markerPop from '../../assets/sounds/marker-pop.wav';
import markerRise from '../../assets/sounds/marker-rise.wav';
import markerWood from '../../assets/sounds/marker-wood.wav';
import type { SoundId } from './soundIds';

/** Metro bundles an asset only if its path is a literal, so each file has its own import. */
export const SOUND_ASSETS: Record<SoundId, number> = {
  'click-box': clickBox,
  'click-button': clickButton,
  'click-snap': clickSnap,
  'click-tongue': clickTongue,
  'click-soft': clickSoft,
  'whistle-1': whistle1,
  'whistle-2': whistle2,
  'whistle-3': whistle3,
  'whistle-4': whistle4,
  'whistle-5': whistle5,
  'tone-low': toneLow,
  'tone-middle': toneMiddle,
  'tone-high': toneHigh,
  'tone-gentle': toneGentle,
  'tone-double': toneDouble,
  'tone-falling': toneFalling,
  'marker-chirp': markerChirp,
  'marker-bell': markerBell,
  'marker-pop': markerPop,
  'marker-rise': markerRise,
  'marker-wood': markerWood,
};
