import manualContent from '@assets/manual/es.json';

import arena from './arena.json';
import builder from './builder.json';
import common from './common.json';
import dance from './dance.json';
import parent from './parent.json';
import profiles from './profiles.json';
import recorder from './recorder.json';
import robotDetail from './robotDetail.json';
import showroom from './showroom.json';

export const ES_RESOURCES = {
  arena,
  builder,
  common,
  dance,
  manualContent,
  parent,
  profiles,
  recorder,
  robotDetail,
  showroom,
};
