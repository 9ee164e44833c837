/** Colours of everything that is the same for all appearances. */
const LIGHT_PALETTE = {
  shadow: '#28569E',
  shadowOpacity: 0.08,
  trousers: '#3D4D70',
  trousersShade: '#2A3652',
  trousersLight: '#495B82',
  shoe: '#74A2F4',
  shoeShade: '#5888E0',
  sole: '#FFFFFF',
  chair: '#A1B2CE',
  chairShade: '#8B9EBE',
  chairSeat: '#B6C5DE',
  mat: '#9DC0F9',
  matEdge: '#729FEA',
  wall: '#CCDEFB',
  skirting: '#F4F8FF',
  air: '#5B97F7',
  thumbnailArrow: '#1D4ED8',
  leafLight: '#A5C8FC',
  leafDark: '#7FB0FB',
  pot: '#FBB583',
  potRim: '#F5A56C',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  shadow: '#000000',
  shadowOpacity: 0.16,
  trousers: '#8597BA',
  trousersShade: '#62749A',
  trousersLight: '#93A4C5',
  shoe: '#A9C7FB',
  shoeShade: '#86A8E4',
  sole: '#F1F5F9',
  chair: '#566C99',
  chairShade: '#485D87',
  chairSeat: '#6078A6',
  mat: '#345AA2',
  matEdge: '#2A4A8A',
  wall: '#2B4068',
  skirting: '#43598A',
  air: '#9CC2FF',
  thumbnailArrow: '#C7DBFE',
  leafLight: '#5C8FE6',
  leafDark: '#3F6FC9',
  pot: '#E9A06D',
  potRim: '#D68B57',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
