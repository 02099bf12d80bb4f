import House from 'lucide-react-native/icons/house';
import { Component, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen, type FailureScreenProps } from './FailureScreen';

type Props = {
  FailureView?: ComponentType<FailureScreenProps>;
  onReset?: () => void;
  children: ReactNode;
};
type State = { hasError: boolean };

/** Replaces `children` after a render error, which React logs, and remounts them on request. */
export class AppErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  private readonly resetError = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  override render() {
    const { FailureView = FailureScreen, children } = this.props;
    if (this.state.hasError) {
      return <CrashScreen FailureView={FailureView} onReset={this.resetError} />;
    }
    return children;
  }
}

function CrashScreen({ FailureView, onReset }: Required<Omit<Props, 'children'>>) {
  const { t } = useTranslation();

  return (
    <FailureView
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ icon: House, label: t('crash.restart'), onPress: onReset }}
    />
  );
}
