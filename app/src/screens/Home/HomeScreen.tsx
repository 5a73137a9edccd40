import { Home, type HomePlace } from '../../components/Home';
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

export function HomeScreen({ frame, place }: Props) {
  const userId = useAppSelector(selectUserId);
  const stored =
    frame && (userId ?? frame.userId) === frame.userId ? frame.words : null;
  const words = useAppSelector(selectHomeWords) ?? stored;
  const { refreshing, refresh } = useRefresh();
  const shared = {
    offline: useAppSelector(selectOffline),
    alerts: useAlerts(),
    onOpen: useOpen(),
    onRefresh: refresh,
  };
  return words ? (
    <Home {...shared} words={words} place={place} refreshing={refreshing} />
  ) : (
    <HomeLoading {...shared} />
  );
}
