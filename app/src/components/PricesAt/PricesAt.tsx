import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useRefresh } from '../../hooks/useRefresh';
import { selectHomeWords } from '../../store/selectors/numbers';
import { RefreshTime } from '../RefreshTime';

/** Home's refresh time, for the header of another tab. */
export function PricesAt() {
  const words = useAfterPaint(selectHomeWords);
  const { refreshing, refresh } = useRefresh();
  return (
    words && (
      <RefreshTime
        text={words.prices.today}
        action={words.labels.refresh}
        refreshing={refreshing}
        onPress={refresh}
      />
    )
  );
}
