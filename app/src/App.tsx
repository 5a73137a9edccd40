import { StatusBar } from 'react-native';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Launch } from './navigation/Launch';
import { SafeArea } from './navigation/SafeArea';
import type { FirstFrame } from './services/storage/firstFrame';

export function App({ frame }: { frame: FirstFrame | null }) {
  return (
    <SafeArea>
      <StatusBar barStyle="dark-content" />
      <ErrorBoundary>
        <Launch frame={frame} />
      </ErrorBoundary>
    </SafeArea>
  );
}
