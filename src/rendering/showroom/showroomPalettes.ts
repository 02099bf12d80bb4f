import type { Shape } from '@/domain/shapes';

import type { Lighting } from '../drawing/drawing';

const DAY_PALETTE = {
  zenith: '#8CCEFF',
  horizon: '#D9F1FF',
  sun: '#FFC956',
  cloud: '#FFFFFF',
  farHill: '#B5E8D6',
  nearHill: '#8ADBB6',
  foliage: '#5CC49B',
  foliageShade: '#43AD88',
  building: '#FFF8EC',
  wall: '#FFE7C4',
  wallOrnament: '#FBDAAB',
  trim: '#FFF9EE',
  trimShadow: '#F3CF9F',
  wainscot: '#FAD8AB',
  wainscotPanel: '#F6CE9B',
  floor: '#F4C794',
  floorJoint: '#EBB982',
  carpet: '#8ED3C3',
  carpetStripe: '#DDF5EA',
  cord: '#D9B17C',
  bulb: '#FFF9EE',
  coral: '#FF8E80',
  blue: '#6EC0FF',
  yellow: '#FFC956',
  green: '#69E0B4',
  pedestalTop: '#FFFFFF',
  pedestalSide: '#FFFAF1',
  pedestalShade: '#F5E4CB',
  pedestalRim: '#E3C79C',
  shadow: '#7A4A2B',
  placeholderFill: '#FFFFFF',
  placeholderStroke: '#B58C52',
  light: '#FFFFFF',
};

export type ShowroomPalette = typeof DAY_PALETTE;
export type ShowroomShape = Shape<keyof ShowroomPalette>;

/** The colors behind a robot are lighter than its joints and darker than its painted parts. */
const NIGHT_PALETTE: ShowroomPalette = {
  zenith: '#15103C',
  horizon: '#453A8C',
  sun: '#FFE9A8',
  cloud: '#3B3380',
  farHill: '#403884',
  nearHill: '#363176',
  foliage: '#3A4A86',
  foliageShade: '#333F7C',
  building: '#6459AE',
  wall: '#33285C',
  wallOrnament: '#3B2F69',
  trim: '#4F4189',
  trimShadow: '#2A2050',
  wainscot: '#3B2F6C',
  wainscotPanel: '#352A62',
  floor: '#271E4B',
  floorJoint: '#1F1840',
  carpet: '#2A3166',
  carpetStripe: '#414C8C',
  cord: '#5B4D99',
  bulb: '#FFE08A',
  coral: '#8F5178',
  blue: '#4A62A8',
  yellow: '#94756A',
  green: '#44808E',
  pedestalTop: '#8E80D0',
  pedestalSide: '#54469A',
  pedestalShade: '#443882',
  pedestalRim: '#6A5CAB',
  shadow: '#05020F',
  placeholderFill: '#8E80D0',
  placeholderStroke: '#CFC6F2',
  light: '#B9AEFF',
};

export const SHOWROOM_PALETTES: Record<Lighting, ShowroomPalette> = {
  day: DAY_PALETTE,
  night: NIGHT_PALETTE,
};
