import { memo, useDeferredValue } from 'react';
import { Home, type HomePlace } from '../../components/Home';
import { HomeCards } from '../../components/HomeCards';
import { useOpen } from '../../hooks/useOpen';
import { useRefresh } from '../../hooks/useRefresh';
import type { FirstFrame } from '../../services/storage/firstFrame';
import { useAppSelector } from '../../store/hooks';
import { selectHomeWords } from '../../store/selectors/numbers';
import { selectOffline, selectUserId } from '../../store/selectors/session';
import { HomeLoading } from './HomeLoading';
import { useAlerts } from './useAlerts';

interface Props {
  /** Shown until the whole cache has been read. */
  frame: FirstFrame | null;
  place: HomePlace;
}

export const HomeScreen = memo(({ frame, place }: Props) => {
  const userId = useAppSelector(selectUserId);
  const stored =
    frame && (userId ?? frame.userId) === frame.userId ? frame.words : null;
  const words = useAppSelector(selectHomeWords) ?? stored;
  // The three numbers are drawn first, and the cards follow.
  const cardWords = useDeferredValue(words);
  const { refreshing, refresh } = useRefresh();
  const offline = useAppSelector(selectOffline);
  const alerts = useAlerts();
  const actions = { onOpen: useOpen(), onRefresh: refresh };
  if (!words) {
    return <HomeLoading {...actions} offline={offline} alerts={alerts} />;
  }
  const shared = { ...actions, words, place };
  return (
    <Home {...shared} offline={offline} refreshing={refreshing}>
      <HomeCards {...shared} words={cardWords ?? words} alerts={alerts} />
    </Home>
  );
});
