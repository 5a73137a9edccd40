import { memo, useMemo } from 'react';
import { Home, type HomePlace } from '../../components/Home';
import { HomeCards } from '../../components/HomeCards';
import { useOpen } from '../../hooks/useOpen';
import { useRefresh } from '../../hooks/useRefresh';
import type { FirstFrame } from '../../services/storage/firstFrame';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/selectors/session';
import { HomeLoading } from './HomeLoading';
import { useAlerts } from './useAlerts';
import { useHomeWords } from './useHomeWords';

interface Props {
  /** Shown until the whole cache has been read. */
  frame: FirstFrame | null;
  place: HomePlace;
}

export const HomeScreen = memo(({ frame, place }: Props) => {
  const { top, cards } = useHomeWords(frame);
  const { refreshing, refresh } = useRefresh();
  const offline = useAppSelector(selectOffline);
  const alerts = useAlerts();
  const onOpen = useOpen();
  // A mere change of focus draws nothing again.
  return useMemo(() => {
    const actions = { onOpen, onRefresh: refresh };
    if (!top || !cards) {
      return <HomeLoading {...actions} offline={offline} alerts={alerts} />;
    }
    const shared = { ...actions, place };
    return (
      <Home {...shared} words={top} offline={offline} refreshing={refreshing}>
        <HomeCards {...shared} words={cards} alerts={alerts} />
      </Home>
    );
  }, [top, cards, place, offline, alerts, refreshing, refresh, onOpen]);
});
