import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { common } from '../../i18n/en/common';
import { reportCrash } from '../../services/crashes/crashReports';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { styles } from './styles';

interface Props {
  children: ReactNode;
  /** Offers a way out, for a screen that has one behind it. */
  onBack?(): void;
}

/** Reads its text directly, since what failed to load may be i18next. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch(error: unknown) {
    void reportCrash(error);
  }

  override render() {
    const { children, onBack } = this.props;
    if (!this.state.failed) {
      return children;
    }
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-outline"
          tint="amber"
          {...common.crash}
          action={{
            label: common.retry,
            onPress: () => this.setState({ failed: false }),
          }}>
          {onBack && (
            <Button variant="text" label={common.back} onPress={onBack} />
          )}
        </EmptyState>
      </View>
    );
  }
}
