import manualContent from '@assets/manual/es.json';

import account from './account.json';
import arena from './arena.json';
import builder from './builder.json';
import common from './common.json';
import dance from './dance.json';
import freePlay from './freePlay.json';
import manual from './manual.json';
import parent from './parent.json';
import profiles from './profiles.json';
import recorder from './recorder.json';
import robotDetail from './robotDetail.json';
import showroom from './showroom.json';
import stickers from './stickers.json';
import tv from './tv.json';
import tutorial from './tutorial.json';

export const ES_RESOURCES = {
  account,
  arena,
  builder,
  common,
  dance,
  freePlay,
  manual,
  manualContent,
  parent,
  profiles,
  recorder,
  robotDetail,
  showroom,
  stickers,
  tv,
  tutorial,
};
