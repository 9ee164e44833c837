import {
  NavigationContext,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useFrameCallback, useReducedMotion } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { FigureThumbnail } from '@/components/figure/figure-thumbnail';
import { FigureViewport } from '@/components/figure/figure-viewport';
import { usePlaybackClock } from '@/components/figure/use-playback-clock';
import { StartupGate } from '@/components/shell/startup-gate';
import { COLORS } from '@/constants/design-tokens';
import { figure as texts } from '@/constants/locales/en/figure';
import { ServicesContext } from '@/hooks/use-services';
import { APPEARANCES } from '@/lib/figure/appearance';
import { createTestServices } from '@/test/test-services';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useFrameCallback: jest.fn(),
  useReducedMotion: jest.fn(),
}));

const MOTION = { elapsedMs: 0, running: true, tempoMultiplier: 1 };
const frameCallback = { isActive: false, callbackId: 0, setActive: jest.fn() };

beforeEach(() => {
  frameCallback.setActive.mockClear();
  jest.mocked(useFrameCallback).mockReturnValue(frameCallback);
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

function isAnimating() {
  return frameCallback.setActive.mock.lastCall?.[0] ?? false;
}

function listPaths() {
  return screen
    .UNSAFE_queryAllByType(Path)
    .map(({ props }) => props as ComponentProps<typeof Path>);
}

async function renderFigure(element: ReactElement) {
  const services = await createTestServices();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <StartupGate>
            <View testID="parent">{children}</View>
          </StartupGate>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  const [root] = (await screen.findByTestId('parent')).findAllByType(View);
  fireEvent(root, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
  return services;
}

test('describes the variant that it shows', async () => {
  await renderFigure(<FigureViewport exerciseId="bridge" easier />);

  expect(screen.getByRole('img', { name: texts.bridge.easier })).toBeOnTheScreen();
});

test('a decorative figure is hidden from screen readers', async () => {
  await renderFigure(<FigureViewport exerciseId="bridge" decorative plant tone="rest" />);

  expect(screen.queryByRole('img')).toBeNull();
});

test.each([true, false])('draws arrows only with showGuides (%s)', async (showGuides) => {
  await renderFigure(
    <FigureViewport exerciseId="toe-lifts" loop="paused" showGuides={showGuides} />,
  );

  expect(listPaths().some(({ stroke }) => stroke === COLORS.light.accentGraphic)).toBe(showGuides);
});

test('a pause stops the frames', async () => {
  await renderFigure(<FigureViewport exerciseId="bridge" motion={MOTION} />);
  expect(isAnimating()).toBe(true);

  screen.rerender(<FigureViewport exerciseId="bridge" motion={{ ...MOTION, running: false }} />);

  expect(isAnimating()).toBe(false);
});

test.each([
  { frameMs: 1000 / 60, expectedSteps: 4 },
  { frameMs: 1000 / 120, expectedSteps: 2 },
])(
  'four display frames of $frameMs ms advance the clock $expectedSteps times',
  ({ frameMs, expectedSteps }) => {
    const { result } = renderHook(() =>
      usePlaybackClock({ running: true, isOnScreen: true, initialMs: 0 }),
    );
    const [handleFrame] = jest.mocked(useFrameCallback).mock.lastCall!;

    const times = [1, 2, 3, 4].map((index) => {
      handleFrame({
        timestamp: index * frameMs,
        timeSincePreviousFrame: frameMs,
        timeSinceFirstFrame: index * frameMs,
      });
      return result.current.get().elapsedMs;
    });

    expect(new Set(times.filter((time) => time > 0)).size).toBe(expectedSteps);
    expect(times[3]).toBeCloseTo(4 * frameMs);
  },
);

test('a new session time renders no path again', async () => {
  await renderFigure(<FigureViewport exerciseId="bridge" motion={MOTION} />);
  const pathsBefore = listPaths();

  screen.rerender(<FigureViewport exerciseId="bridge" motion={{ ...MOTION, elapsedMs: 1000 }} />);

  expect(listPaths().filter((props, index) => props !== pathsBefore[index])).toEqual([]);
});

test('the second side mirrors the figure', async () => {
  await renderFigure(
    <FigureViewport exerciseId="clamshell" motion={{ ...MOTION, secondSide: true }} />,
  );

  expect(JSON.stringify(screen.toJSON())).toContain('"scaleX":-1');
});

test('stops in the background and resumes in the foreground', async () => {
  const { appLifecycle } = await renderFigure(
    <FigureViewport exerciseId="bridge" loop="playing" />,
  );

  act(() => appLifecycle.setForeground(false));
  expect(isAnimating()).toBe(false);

  act(() => appLifecycle.setForeground(true));
  expect(isAnimating()).toBe(true);
});

test('stops when its screen loses focus', async () => {
  const listeners = new Map<string, () => void>();
  const isFocused = jest.fn(() => true);
  const addListener = (event: string, listener: () => void) => {
    listeners.set(event, listener);
    return () => listeners.delete(event);
  };
  await renderFigure(
    <NavigationContext
      value={{ isFocused, addListener } as unknown as NavigationProp<ParamListBase>}
    >
      <FigureViewport exerciseId="bridge" loop="playing" />
    </NavigationContext>,
  );

  isFocused.mockReturnValue(false);
  act(() => listeners.get('blur')!());

  expect(isAnimating()).toBe(false);
});

test('stops while it is scrolled out of the window', async () => {
  const { clock } = await renderFigure(<FigureViewport exerciseId="bridge" loop="playing" />);
  const measureInWindow = jest.mocked((View.prototype as View).measureInWindow);

  measureInWindow.mockImplementationOnce((callback) => callback(0, -301, 390, 300));
  await act(() => clock.advance(400));
  expect(isAnimating()).toBe(false);

  measureInWindow.mockImplementationOnce((callback) => callback(0, -100, 390, 300));
  await act(() => clock.advance(400));
  expect(isAnimating()).toBe(true);
});

test.each([
  { decorative: true, expected: false },
  { decorative: false, expected: true },
])(
  'under Reduce Motion, decorative: $decorative animates: $expected',
  async ({ decorative, expected }) => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderFigure(
      <FigureViewport exerciseId="bridge" loop="playing" decorative={decorative} />,
    );

    expect(isAnimating()).toBe(expected);
  },
);

test.each([
  { appearance: undefined, expected: APPEARANCES.medium },
  { appearance: 'senior' as const, expected: APPEARANCES.senior },
])(
  'a thumbnail with appearance $appearance has the matching skin',
  async ({ appearance, expected }) => {
    await renderFigure(<FigureThumbnail exerciseId="bridge" size={56} appearance={appearance} />);

    expect(listPaths().map(({ fill }) => fill)).toContain(expected.skin);
  },
);
