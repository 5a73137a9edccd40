import { useEffect, useState } from 'react';
import { newHomePlace } from '../components/Home';
import { Overlays } from '../components/Overlays';
import '../i18n/namespaces';
import { openAppStore } from '../store/appStore';
import { useAppSelector } from '../store/hooks';
import { selectLoaded, selectSettings } from '../store/selectors/portfolio';
import { selectSessionStatus } from '../store/selectors/session';
import { StoreProvider } from '../store/StoreProvider';
import { GestureRoot } from './GestureRoot';
import type { Handover } from './handover';
import { MainStack } from './MainStack';
import { onboardingScreen, signInScreen } from './screens';
import { styles } from './styles';

function CurrentFlow({ handover: first }: { handover: Handover }) {
  const status = useAppSelector(selectSessionStatus);
  const needsOnboarding = useAppSelector(
    state => selectLoaded(state) && !selectSettings(state).baseCurrency,
  );
  // The launch's frame and tap do not outlive the session that they came from.
  const [handover, setHandover] = useState(first);
  useEffect(() => {
    if (status === 'signedOut') {
      setHandover({ frame: null, place: newHomePlace(), tapped: null });
    }
  }, [status]);

  if (status === 'signedOut') {
    return <signInScreen.Screen />;
  }
  if (needsOnboarding) {
    return <onboardingScreen.Screen />;
  }
  return status === 'signedIn' || handover.frame ? (
    <MainStack handover={handover} />
  ) : null;
}

/** The whole app but its first frame. */
export function LiveApp({ handover }: { handover: Handover }) {
  const [store] = useState(openAppStore);
  return (
    <GestureRoot style={styles.page}>
      <StoreProvider store={store}>
        <CurrentFlow handover={handover} />
        <Overlays />
      </StoreProvider>
    </GestureRoot>
  );
}
