import { Component, type ReactNode } from 'react';

import { FailureScreen } from '@/ui/DeadEnds';

interface State {
  hasFailed: boolean;
}

/** Around the router rather than in a layout, so that it covers the sheets too. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="This screen couldn't be shown"
        message="Your saved pages have been left as they are."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
