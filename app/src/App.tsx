import { StatusBar } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Launch } from './navigation/Launch';
import type { FirstFrame } from './services/storage/firstFrame';

/** Without metrics the provider would draw nothing until it has measured. */
const METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App({ frame }: { frame: FirstFrame | null }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <StatusBar barStyle="dark-content" />
      <ErrorBoundary>
        <Launch frame={frame} />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
