import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { Lookup } from '../../hooks/useSymbolLookup';
import { formatPrice, formatTime } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectNow } from '../../store/selectors/session';

export function LookupNotice({ status, quote }: Lookup) {
  const { t } = useTranslation('holdings');
  const now = useAppSelector(selectNow);
  if (quote) {
    const price = formatPrice(quote.price, quote.currency);
    const time = formatTime(quote.asOf, now);
    return (
      <Notice
        tone="success"
        testID="lookup"
        text={t('form.lookup.priced', { price, time })}
      />
    );
  }
  return status === 'idle' || status === 'priced' ? null : (
    <Notice
      tone={status === 'unknown' ? 'warning' : 'info'}
      testID="lookup"
      text={t(`form.lookup.${status}`)}
    />
  );
}
