import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AppRoot } from '@/app/app-root';
import { REPEAT_INTERVAL_MS } from '@/hooks/use-repeat-guard';

import { createTestServices, type TestServices, type TestServicesOptions } from './test-services';

type Role = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab' | 'link';

export type TestApp = {
  services: TestServices;
  /** Waits for the control, then presses it. No time passes. */
  pressNow(name: string | RegExp, role?: Role): Promise<void>;
  /** Presses the control, then lets the repeated-tap interval pass. */
  press(name: string | RegExp, role?: Role): Promise<void>;
  /** Like `pressNow`, with one fixed touch position for every call. */
  pressAtSamePoint(name: string | RegExp): Promise<void>;
  advance(durationMs: number): Promise<void>;
  setForeground(isForeground: boolean): Promise<void>;
  /** Unmounts the app and starts it again on the same device. */
  restart(): Promise<void>;
};

/** Starts the whole app on a new test device, or on the given one. */
export async function renderApp(device: TestServices | TestServicesOptions = {}): Promise<TestApp> {
  const services = 'database' in device ? device : await createTestServices(device);

  const advance = (durationMs: number): Promise<void> =>
    act(() => services.clock.advance(durationMs));

  async function startApp(): Promise<void> {
    services.systemUi.state.isSplashVisible = true;
    render(<AppRoot services={services} />);
    await waitFor(() => {
      if (services.systemUi.state.isSplashVisible) throw new Error('The splash screen is visible');
    });
    await advance(0);
  }

  async function pressNow(name: string | RegExp, role: Role = 'button'): Promise<void> {
    fireEvent.press(await screen.findByRole(role, { name }));
    await advance(0);
  }

  await startApp();
  return {
    services,
    advance,
    pressNow,
    async pressAtSamePoint(name) {
      const nativeEvent = { pageX: 200, pageY: 600 };
      fireEvent.press(await screen.findByRole('button', { name }), { nativeEvent });
      await advance(0);
    },
    async press(name, role) {
      await pressNow(name, role);
      await advance(REPEAT_INTERVAL_MS);
    },
    async setForeground(isForeground) {
      act(() => services.appLifecycle.setForeground(isForeground));
      await advance(0);
    },
    async restart() {
      screen.unmount();
      await startApp();
    },
  };
}
