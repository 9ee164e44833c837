import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };

/** Jest's default window is 750 by 1334, which is a tablet. Call this before rendering. */
export function setWindow(window: { width: number; height: number; fontScale?: number }): void {
  Dimensions.set({ window: { fontScale: 1, scale: 2, ...window } });
}
