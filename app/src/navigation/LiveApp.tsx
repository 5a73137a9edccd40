import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newHomePlace } from '../components/Home';
import { Overlays } from '../components/Overlays';
import { Reminders } from '../components/Reminders';
import { SampleText } from '../components/SampleMark';
import { usePurchaseWatch } from '../hooks/useBilling';
import '../i18n/namespaces';
import { startCrashReports } from '../services/crashes/crashReports';
import { openAppStore } from '../store/appStore';
import { useAppSelector } from '../store/hooks';
import { selectLoaded, selectSettings } from '../store/selectors/portfolio';
import { selectSample, selectSessionStatus } from '../store/selectors/session';
import { StoreProvider } from '../store/StoreProvider';
import { GestureRoot } from './GestureRoot';
import type { Handover } from './handover';
import { MainStack } from './MainStack';
import { onboardingScreen, signInScreen } from './screens';
import { styles } from './styles';

function CurrentFlow({ handover: first }: { handover: Handover }) {
  const { t } = useTranslation();
  const sample = useAppSelector(selectSample);
  const status = useAppSelector(selectSessionStatus);
  const needsOnboarding = useAppSelector(
    state => selectLoaded(state) && !selectSettings(state).baseCurrency,
  );
  usePurchaseWatch();
  // The launch's frame and tap do not outlive the session that they came from.
  const [handover, setHandover] = useState(first);
  useEffect(() => {
    if (status === 'signedOut') {
      onboardingScreen.preload().catch(() => {});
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
    <SampleText value={sample ? t('sampleData') : null}>
      <MainStack handover={handover} />
      {status === 'signedIn' && <Reminders />}
    </SampleText>
  ) : null;
}

/** The whole app but its first frame. */
export function LiveApp({ handover }: { handover: Handover }) {
  const [store] = useState(openAppStore);
  useEffect(() => {
    void startCrashReports();
  }, []);
  return (
    <GestureRoot style={styles.page}>
      <StoreProvider store={store}>
        <CurrentFlow handover={handover} />
        <Overlays />
      </StoreProvider>
    </GestureRoot>
  );
}
