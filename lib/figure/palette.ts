/** Colours of everything that is the same for all appearances. */
const LIGHT_PALETTE = {
  shadow: '#28569E',
  shadowOpacity: 0.07,
  trousers: '#3D4D70',
  trousersShade: '#2A3652',
  trousersLight: '#52658E',
  shoe: '#74A2F4',
  shoeShade: '#5888E0',
  sole: '#FFFFFF',
  chair: '#A9B9D3',
  chairShade: '#91A3C1',
  chairSeat: '#C5D2E6',
  mat: '#A9C8FA',
  matEdge: '#86AEF0',
  wall: '#C5D2E6',
  wallEdge: '#A9B9D3',
  leafLight: '#A5C8FC',
  leafDark: '#7FB0FB',
  pot: '#FBB583',
  potRim: '#F5A56C',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  shadow: '#000000',
  shadowOpacity: 0.16,
  trousers: '#7C8EB1',
  trousersShade: '#617396',
  trousersLight: '#95A6C6',
  shoe: '#A9C7FB',
  shoeShade: '#86A8E4',
  sole: '#F1F5F9',
  chair: '#43557A',
  chairShade: '#374969',
  chairSeat: '#4E6289',
  mat: '#2A4A86',
  matEdge: '#213B6E',
  wall: '#3A4C70',
  wallEdge: '#4E6289',
  leafLight: '#5C8FE6',
  leafDark: '#3F6FC9',
  pot: '#E9A06D',
  potRim: '#D68B57',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
