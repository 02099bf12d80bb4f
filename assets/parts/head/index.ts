import headAnvil from './head-anvil.json';
import headBucket from './head-bucket.json';
import headBulb from './head-bulb.json';
import headCat from './head-cat.json';
import headClock from './head-clock.json';
import headCloud from './head-cloud.json';
import headDino from './head-dino.json';
import headDiver from './head-diver.json';
import headDome from './head-dome.json';
import headElephant from './head-elephant.json';
import headFishbowl from './head-fishbowl.json';
import headGoggle from './head-goggle.json';
import headOwl from './head-owl.json';
import headScreen from './head-screen.json';
import headStalks from './head-stalks.json';
import headSunflower from './head-sunflower.json';
import headTeapot from './head-teapot.json';
import headToaster from './head-toaster.json';

/** In tray order. */
export const HEAD_PARTS: unknown[] = [
  headScreen,
  headCat,
  headDino,
  headTeapot,
  headFishbowl,
  headOwl,
  headToaster,
  headElephant,
  headBulb,
  headDiver,
  headSunflower,
  headStalks,
  headClock,
  headCloud,
  headBucket,
  headGoggle,
  headDome,
  headAnvil,
];
