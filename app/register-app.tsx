import { registerRootComponent } from 'expo';

import type { Services } from '@/lib/services';

import { AppRoot } from './app-root';

export function registerApp(services: Services): void {
  registerRootComponent(() => <AppRoot services={services} />);
}
