import { Component } from 'react';

import { Button, EmptyState, Screen } from '../components/ui';
import { useI18n } from '../i18n';

/** Keeps a fault in one screen from taking the others with it. */
export default class ScreenBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { navigation, children } = this.props;
    if (!this.state.crashed) return children;
    return <WayBack navigation={navigation} onRetry={() => this.setState({ crashed: false })} />;
  }
}

function WayBack({ navigation, onRetry }) {
  const { t } = useI18n();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.line')}
        action={
          <>
            <Button label={t('common.retry')} onPress={onRetry} />
            {navigation.canGoBack() && (
              <Button variant="quiet" label={t('common.back')} onPress={navigation.goBack} />
            )}
          </>
        }
      />
    </Screen>
  );
}
