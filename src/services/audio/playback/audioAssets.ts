import badge from '@assets/audio/effects/badge.wav';
import birdsong from '@assets/audio/effects/birdsong.wav';
import countdownGo from '@assets/audio/effects/countdownGo.wav';
import countdownTick from '@assets/audio/effects/countdownTick.wav';
import finish from '@assets/audio/effects/finish.wav';
import flip from '@assets/audio/effects/flip.wav';
import hop from '@assets/audio/effects/hop.wav';
import paint from '@assets/audio/effects/paint.wav';
import pickUp from '@assets/audio/effects/pickUp.wav';
import press from '@assets/audio/effects/press.wav';
import rain from '@assets/audio/effects/rain.wav';
import refused from '@assets/audio/effects/refused.wav';
import remove from '@assets/audio/effects/remove.wav';
import rustle from '@assets/audio/effects/rustle.wav';
import saved from '@assets/audio/effects/saved.wav';
import snap from '@assets/audio/effects/snap.wav';
import stepLeft from '@assets/audio/effects/stepLeft.wav';
import stepRight from '@assets/audio/effects/stepRight.wav';
import thrust from '@assets/audio/effects/thrust.wav';
import tumble from '@assets/audio/effects/tumble.wav';
import drum from '@assets/audio/music/drum.wav';
import guitar from '@assets/audio/music/guitar.wav';
import piano from '@assets/audio/music/piano.wav';
import rocket from '@assets/audio/music/rocket.wav';
import beep from '@assets/audio/voices/beep.wav';
import boing from '@assets/audio/voices/boing.wav';
import chirp from '@assets/audio/voices/chirp.wav';
import giggle from '@assets/audio/voices/giggle.wav';
import growl from '@assets/audio/voices/growl.wav';
import honk from '@assets/audio/voices/honk.wav';
import warble from '@assets/audio/voices/warble.wav';
import whistle from '@assets/audio/voices/whistle.wav';

import type { AudioAssetId } from './AudioChannel';

/** The bundler's module id of each file that `npm run generate:audio` writes. */
export const AUDIO_ASSETS: Record<AudioAssetId, number> = {
  press,
  pickUp,
  snap,
  remove,
  paint,
  flip,
  refused,
  saved,
  countdownTick,
  countdownGo,
  stepLeft,
  stepRight,
  hop,
  tumble,
  rustle,
  rain,
  birdsong,
  badge,
  finish,
  thrust,
  beep,
  chirp,
  warble,
  growl,
  whistle,
  boing,
  giggle,
  honk,
  drum,
  piano,
  guitar,
  rocket,
};
