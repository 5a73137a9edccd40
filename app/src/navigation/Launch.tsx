import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { Home, newHomePlace } from '../components/Home';
import { TabBar } from '../components/TabBar';
import type { Destination } from '../config/destination';
import type { FirstFrame } from '../services/storage/firstFrame';
import type { Handover } from './handover';
import { styles } from './styles';
import { useStillness } from './useStillness';

type Live = ComponentType<{ handover: Handover }>;

/** Long enough for the cards below the numbers to be drawn first. */
const HEAD_START_MS = 30;

/**
 * Draws Home from the stored first frame, and only then loads the store, the
 * navigator and their libraries. They take over in one step, and never in the
 * middle of a tap or a scroll.
 */
export function Launch({ frame }: { frame: FirstFrame | null }) {
  const [place] = useState(newHomePlace);
  const [tapped, setTapped] = useState<Destination | null>(null);
  const [loaded, setLoaded] = useState<{ Live: Live } | Error>();
  const [live, setLive] = useState(false);
  const { still, stir, handlers } = useStillness();

  useEffect(() => {
    const load = () =>
      import('./LiveApp').then(
        ({ LiveApp }) => setLoaded({ Live: LiveApp }),
        (error: Error) => setLoaded(error),
      );
    const timer = setTimeout(load, frame ? HEAD_START_MS : 0);
    return () => clearTimeout(timer);
  }, [frame]);

  if (loaded instanceof Error) {
    // The stored numbers stay up until the user asks for more.
    if (tapped || !frame) {
      throw loaded;
    }
  } else if (loaded && live) {
    return <loaded.Live handover={{ frame, place, tapped }} />;
  } else if (loaded && still) {
    setLive(true);
  }

  return (
    <View style={styles.page} {...handlers}>
      {frame && (
        <>
          <Home
            firstFrame
            words={frame.words}
            place={place}
            onOpen={setTapped}
            onRefresh={stir}
            onScroll={stir}
          />
          <TabBar current="Home" labels={frame.words.tabs} onOpen={setTapped} />
        </>
      )}
    </View>
  );
}
