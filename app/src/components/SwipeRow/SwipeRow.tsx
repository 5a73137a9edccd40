import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors } from '../../styles/theme';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { styles } from './styles';

const OPENS_PAST = 40;

interface Props {
  /** The record's id. A recycled row closes when it gets another. */
  id: string;
  onPress(): void;
  onDelete(): void;
  /** A button of its own at the row's end. */
  action?: { label: string; onPress(): void };
  /** A rule above, for every row of a card but the first. */
  divider?: boolean;
  children: ReactNode;
  testID?: string;
}

/** A row that opens on a tap, and shows Delete when it is swiped left. */
export function SwipeRow({
  id,
  onPress,
  onDelete,
  action,
  divider,
  children,
  testID,
}: Props) {
  const { t } = useTranslation();
  const row = useRef<SwipeableMethods>(null);
  // Delete is drawn only while it can be seen.
  const [swiped, setSwiped] = useState<string | null>(null);
  // Far cheaper in a scrolling list than mounting the gestures anew.
  useLayoutEffect(() => {
    row.current?.reset();
  }, [id]);
  return (
    <Swipeable
      ref={row}
      rightThreshold={OPENS_PAST}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setSwiped(id)}
      onSwipeableWillOpen={() => setSwiped(id)}
      onSwipeableClose={() => setSwiped(null)}
      renderRightActions={() => (
        <View style={styles.behind}>
          {swiped === id && (
            <Pressable
              role="button"
              testID="swipe-delete"
              onPress={() => {
                row.current?.close();
                onDelete();
              }}
              style={({ pressed }) => [
                styles.delete,
                pressed && styles.pressed,
              ]}>
              <Icon name="trash-can-outline" color={colors.onInk} />
              <Label variant="caption" weight="semiBold" tone="onInk">
                {t('delete')}
              </Label>
            </Pressable>
          )}
        </View>
      )}>
      <Pressable
        role="button"
        testID={testID}
        onPress={onPress}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={onDelete}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}>
        {children}
      </Pressable>
      {action && (
        <Pressable
          role="button"
          testID="row-action"
          onPress={action.onPress}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}>
          <Label variant="small" weight="semiBold" style={styles.pill}>
            {action.label}
          </Label>
        </Pressable>
      )}
      {divider && <View style={styles.divider} />}
    </Swipeable>
  );
}
