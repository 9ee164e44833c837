/** Colours of everything that is the same for all appearances. */
const LIGHT_PALETTE = {
  shadow: '#28569E',
  shadowOpacity: 0.08,
  trousers: '#3D4D70',
  trousersShade: '#2A3652',
  trousersLight: '#52658E',
  shoe: '#74A2F4',
  shoeShade: '#5888E0',
  sole: '#FFFFFF',
  chair: '#A1B2CE',
  chairShade: '#8B9EBE',
  chairSeat: '#B6C5DE',
  mat: '#9DC0F9',
  matEdge: '#729FEA',
  wall: '#CCDEFB',
  skirting: '#FFFFFF',
  air: '#5B97F7',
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
  trousersShade: '#6B7DA1',
  trousersLight: '#9CACCB',
  shoe: '#A9C7FB',
  shoeShade: '#86A8E4',
  sole: '#F1F5F9',
  chair: '#4B5F88',
  chairShade: '#3D5075',
  chairSeat: '#566B96',
  mat: '#2F5294',
  matEdge: '#213B6E',
  wall: '#243656',
  skirting: '#3A4E75',
  air: '#9CC2FF',
  leafLight: '#5C8FE6',
  leafDark: '#3F6FC9',
  pot: '#E9A06D',
  potRim: '#D68B57',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
