import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Home, newHomePlace } from '../components/Home';
import type { Destination } from '../config/destination';
import { afterPaint } from '../services/afterPaint';
import type { FirstFrame } from '../services/storage/firstFrame';
import { styles } from './styles';
import { useStillness } from './useStillness';

/**
 * Draws Home's three numbers from the stored first frame, then the cards and
 * the tab bar below them, and only then loads the store, the navigator and their
 * libraries. Those take over in one step, never in the middle of a tap or scroll.
 */
export function Launch({ frame }: { frame: FirstFrame | null }) {
  const [place] = useState(newHomePlace);
  const [tapped, setTapped] = useState<Destination | null>(null);
  const [below, setBelow] = useState<typeof import('./secondFrame')>();
  const [rest, setRest] = useState<typeof import('./LiveApp')>();
  const [failure, setFailure] = useState<unknown>();
  const [live, setLive] = useState(false);
  const { still, stir, handlers } = useStillness();

  useEffect(() => {
    async function load() {
      if (frame) {
        await afterPaint();
        setBelow(await import('./secondFrame'));
        await afterPaint();
      }
      setRest(await import('./LiveApp'));
    }
    load().catch(setFailure);
  }, [frame]);

  // After a failure, the stored numbers stay up until the user asks for more.
  if (failure && (tapped || !frame)) {
    throw failure;
  }
  if (rest && live) {
    return <rest.LiveApp handover={{ frame, place, tapped }} />;
  }
  if (rest && still) {
    setLive(true);
  }
  if (!frame) {
    return <View style={styles.page} />;
  }
  // The store refreshes as soon as it starts, so that tap needs no keeping.
  const shared = {
    words: frame.words,
    place,
    onOpen: setTapped,
    onRefresh: stir,
  };
  return (
    <View style={styles.page} {...handlers}>
      <Home {...shared} onScroll={stir}>
        {below && <below.HomeCards {...shared} />}
      </Home>
      {below && (
        <below.TabBar
          current="Home"
          labels={frame.words.tabs}
          onOpen={setTapped}
        />
      )}
    </View>
  );
}
