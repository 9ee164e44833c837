import { UNITS_PER_CM } from '../geometry/path';
import type { Paint } from '../types';

/** Each path sets its own caps: Android copies a group's props by reflection on every draw. */
export function createStroke(stroke: string, widthCm: number, fill = 'none'): Paint {
  return {
    fill,
    stroke,
    strokeWidth: Math.round(widthCm * UNITS_PER_CM),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** `from` and `to` are #RRGGBB; `amount` 0 gives `from`. */
export function mixColors(from: string, to: string, amount: number): string {
  if (amount === 0) return from;
  const start = parseInt(from.slice(1), 16);
  const end = parseInt(to.slice(1), 16);
  let mixed = 0;
  for (let shift = 0; shift <= 16; shift += 8) {
    mixed |=
      Math.round(((start >> shift) & 255) * (1 - amount) + ((end >> shift) & 255) * amount) <<
      shift;
  }
  return `#${mixed.toString(16).padStart(6, '0')}`;
}
