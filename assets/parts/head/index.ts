import headAnvil from './head-anvil.json';
import headDome from './head-dome.json';
import headGoggle from './head-goggle.json';
import headScreen from './head-screen.json';
import headStalks from './head-stalks.json';

/** In tray order. */
export const HEAD_PARTS: unknown[] = [headScreen, headGoggle, headDome, headStalks, headAnvil];
