import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { common } from '../../i18n/en/common';
import { reportCrash } from '../../services/crashes/crashReports';
import { colors } from '../../styles/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props {
  children: ReactNode;
  /** Offers a way out, for a screen that has one behind it. */
  onBack?(): void;
}

/**
 * Loads with the first frame, so it is made of that frame's parts alone. It
 * reads its text directly, since what failed to load may be i18next.
 */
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
        <Card style={styles.card}>
          <Icon name="alert-outline" size={40} color={colors.warning} />
          <Label role="heading" variant="heading" align="center">
            {common.crash.title}
          </Label>
          <Label variant="small" tone="secondary" align="center">
            {common.crash.body}
          </Label>
          <Tappable
            onPress={() => this.setState({ failed: false })}
            style={[styles.button, styles.retry]}>
            <Label weight="semiBold" tone="onInk">
              {common.retry}
            </Label>
          </Tappable>
          {onBack && (
            <Tappable onPress={onBack} style={styles.button}>
              <Label weight="semiBold">{common.back}</Label>
            </Tappable>
          )}
        </Card>
      </View>
    );
  }
}
