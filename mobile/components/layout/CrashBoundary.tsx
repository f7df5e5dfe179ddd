import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';
import { Screen } from './Screen';

interface State {
  crashed: boolean;
}

/** The queue and the sync run outside React, so they carry on behind this screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="warning-outline"
          text={t('shell.crashed')}
          hint={t('shell.crashedHint')}
          action={{ label: t('common.tryAgain'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
