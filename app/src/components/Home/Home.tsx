import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Destination } from '../../config/destination';
import type { HomeWords } from '../../i18n/homeWords';

import { HomeTop } from './HomeTop';
import { IncomeAndCoverage } from './IncomeAndCoverage';
import type { HomePlace } from './place';
import { styles } from './styles';

interface Props {
  words: HomeWords;
  place: HomePlace;
  /** The cards below the three numbers, which the launch loads later. */
  children: ReactNode;
  offline?: boolean;
  refreshing?: boolean;
  onOpen(destination: Destination): void;
  onRefresh(): void;
  onScroll?(): void;
}

/**
 * Home, drawn from words alone. The launch shows it before the store and the
 * navigator exist, so it must import neither, nor i18next.
 */
export function Home({
  words,
  place,
  children,
  offline = false,
  refreshing = false,
  onOpen,
  onRefresh,
  onScroll,
}: Props) {
  const { top } = useSafeAreaInsets();

  const [start] = useState({ x: 0, y: place.scrolled });
  const [pulled, setPulled] = useState(false);
  const scroller = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    if (start.y > 0) {
      scroller.current?.scrollTo({ ...start, animated: false });
    }
  }, [start]);

  return (
    <View style={styles.page}>
      <ScrollView
        ref={scroller}
        testID="home"
        contentOffset={start}
        scrollEventThrottle={16}
        onScroll={event => {
          place.scrolled = event.nativeEvent.contentOffset.y;
          onScroll?.();
        }}
        refreshControl={
          <RefreshControl
            refreshing={pulled && refreshing}
            progressViewOffset={top}
            onRefresh={() => {
              setPulled(true);
              onRefresh();
            }}
          />
        }>
        <HomeTop
          words={words}
          offline={offline}
          refreshing={refreshing}
          onOpen={onOpen}
          onRefresh={() => {
            setPulled(false);
            onRefresh();
          }}
        />
        <View style={styles.cards}>
          <IncomeAndCoverage words={words} onOpen={onOpen} />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
