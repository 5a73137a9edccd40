import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/selectors/session';
import { BigAmount } from '../BigAmount';
import { Label, PINNED_TEXT_SCALE, TextScaleLimit } from '../Label';
import { LoadingCard } from '../LoadingPage';
import { OfflineBadge } from '../OfflineBadge';
import { Shimmer } from '../Shimmer';
import { TabHeader } from '../TabHeader';
import { styles } from './styles';

interface Props {
  title: string;
  /** At the right of the title. */
  action: ReactNode;
  /** Null while the records load, when the children are not drawn either. */
  figure: {
    label: string;
    text: string;
    testID: string;
    aside: ReactNode;
  } | null;
  children: ReactNode;
}

/** A tab with one figure in its header and a `CardList` below. */
export function TabPage({ title, action, figure, children }: Props) {
  const offline = useAppSelector(selectOffline);
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <TextScaleLimit.Provider value={PINNED_TEXT_SCALE}>
          <TabHeader
            title={title}
            action={
              <>
                {offline && <OfflineBadge />}
                {action}
              </>
            }>
            {figure ? (
              <View style={styles.figures}>
                <View style={styles.figure}>
                  <Label
                    variant="small"
                    weight="medium"
                    tone="secondaryOnGradient">
                    {figure.label}
                  </Label>
                  <BigAmount
                    text={figure.text}
                    size={28}
                    testID={figure.testID}
                  />
                </View>
                <View style={styles.aside}>{figure.aside}</View>
              </View>
            ) : (
              <Shimmer width="60%" height={54} />
            )}
          </TabHeader>
        </TextScaleLimit.Provider>
      </View>
      {figure ? (
        children
      ) : (
        <View style={styles.loading}>
          <LoadingCard />
        </View>
      )}
    </View>
  );
}
