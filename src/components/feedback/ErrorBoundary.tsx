import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from '../layout/Screen';
import { Button } from '../shared/Button';

interface State {
  hasError: boolean;
}

/** Confines a render error to one screen, so that the tabs and the back gesture still work. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState icon="alert" title={t('common.loadFailed')} message={t('errors.internal_error')}>
          <Button label={t('common.retry')} onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
