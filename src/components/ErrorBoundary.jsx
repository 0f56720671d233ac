import { Component } from 'react';

import i18n from '../config/i18n';
import { reportError } from '../services/telemetryService';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Reports a render error, and offers to mount `children` again from their first screen. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    reportError('render_error', error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen title={i18n.t('common.appName')} leading={null}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
          action={{
            label: i18n.t('common.crashAction'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
