import { Component, type ReactNode } from 'react';
import { i18n } from '../../locales/i18n';
import { getPlatform } from '../../platform/current-platform';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  /** Renders the header of the error screen. */
  renderHeader?: () => ReactNode;
  children: ReactNode;
}

/** Reports a rendering error and replaces `children` with a screen that offers a retry. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    getPlatform().crashReporter.captureError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={this.props.renderHeader?.()}>
        <ErrorState message={i18n.t('common.crash.message')} onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
