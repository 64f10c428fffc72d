import { Component } from 'react';

import { useLocalization } from '../context/LocalizationContext';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function ErrorFallback({ onRetry }) {
  const { t } = useLocalization();
  return (
    <Screen>
      <EmptyState
        spotCode="dahab"
        icon="alert-circle-outline"
        tone="danger"
        title={t('components.crash.title')}
        message={t('components.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Must be mounted below the localization and safe area providers, which its fallback uses. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
