import { Dimensions } from 'react-native';

type WindowOptions = { width: number; height: number; fontScale?: number };

/** Holds for the rest of the test file, or until the next call. Call it before `renderApp`. */
export function setWindow({ width, height, fontScale = 1 }: WindowOptions): void {
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
}
