import { Component, type ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import type { Services } from '@/lib/services';

type Props = { services: Pick<Services, 'logger' | 'systemUi'>; children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    const { logger, systemUi } = this.props.services;
    logger.logError('Rendering failed', error);
    systemUi.hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState kind="unexpected" onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
