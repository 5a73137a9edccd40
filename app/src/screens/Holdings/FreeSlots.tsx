import { LIMITS } from '@pit/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Tappable } from '../../components/Tappable';
import { useAppSelector } from '../../store/hooks';
import { selectFreeSlotsUsed } from '../../store/selectors/ledgerLists';
import { selectLoaded } from '../../store/selectors/portfolio';
import { selectOffline } from '../../store/selectors/session';
import { styles } from './styles';

export function FreeSlots() {
  const { t } = useTranslation('holdings');
  const navigation = useNavigation();
  const used = useAppSelector(selectFreeSlotsUsed);
  const loaded = useAppSelector(selectLoaded);
  // The offline badge needs part of its room.
  const brief = useAppSelector(selectOffline);
  if (used === null || !loaded) {
    return null;
  }
  const slots = { used, limit: LIMITS.freeTradables };
  return (
    <Tappable
      aria-label={t('slots', slots)}
      testID="free-slots"
      onPress={() =>
        navigation.navigate(
          'Paywall',
          used >= slots.limit ? { reason: 'limit' } : undefined,
        )
      }
      style={styles.slots}>
      <Chip
        variant="onGradient"
        label={t(brief ? 'slotsBrief' : 'slots', slots)}
      />
    </Tappable>
  );
}
