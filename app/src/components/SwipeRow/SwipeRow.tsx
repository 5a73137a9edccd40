import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  children: ReactNode;
  testID?: string;
}

/** A row that opens on a tap, and shows Delete when it is swiped left. */
export function SwipeRow({ id, onPress, onDelete, children, testID }: Props) {
  const { t } = useTranslation();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      key={id}
      ref={row}
      rightThreshold={OPENS_PAST}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="swipe-delete"
          onPress={() => {
            row.current?.close();
            onDelete();
          }}
          style={({ pressed }) => [styles.delete, pressed && styles.pressed]}>
          <Icon name="trash-can-outline" color={colors.onInk} />
          <Label variant="caption" weight="semiBold" tone="onInk">
            {t('delete')}
          </Label>
        </Pressable>
      )}>
      <Pressable
        role="button"
        testID={testID}
        onPress={onPress}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={onDelete}
        style={({ pressed }) => pressed && styles.pressed}>
        {children}
      </Pressable>
    </Swipeable>
  );
}
