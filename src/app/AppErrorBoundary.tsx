import House from 'lucide-react-native/icons/house';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

type Props = { onReset: () => void; children: ReactNode };
type State = { hasError: boolean };

/** Replaces `children` after a render error, which React logs, and remounts them on request. */
export class AppErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  private readonly resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <CrashScreen onReset={this.resetError} /> : this.props.children;
  }
}

function CrashScreen({ onReset }: Pick<Props, 'onReset'>) {
  const { t } = useTranslation();

  return (
    <FailureScreen
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ icon: House, label: t('crash.restart'), onPress: onReset }}
    />
  );
}
