import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';

type State = { failure: { error: unknown } | null };

/** Replaces a tree that failed to render with an error screen, whose Retry mounts it afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  componentDidCatch(): void {
    // An error in the first screen comes before the navigator has hidden the splash screen.
    SplashScreen.hide();
  }

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <Screen>
        <ErrorState error={failure.error} onRetry={() => this.setState({ failure: null })} />
      </Screen>
    );
  }
}
