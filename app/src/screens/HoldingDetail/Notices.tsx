import type { HoldingDetail } from '@pit/core/holdings/detail';
import { instrumentOf } from '@pit/core/holdings/instrument';
import type { Gap } from '@pit/core/numbers/gaps';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRefresh } from '../../hooks/useRefresh';
import { useUnsaved } from '../../hooks/useUnsaved';
import { formatDate, formatQuantity } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectMarket } from '../../store/selectors/portfolio';
import { selectOffline } from '../../store/selectors/session';

/** The gaps that leave its value or income out or in doubt. */
const WARNED = [
  'no_price',
  'unknown_symbol',
  'no_price_source',
  'no_rate',
  'stale_price',
  'stale_dividends',
] as const;

export function Notices({ detail }: { detail: HoldingDetail }) {
  const { t } = useTranslation(['holdings', 'unsaved']);
  const navigation = useNavigation();
  const { refresh } = useRefresh();
  const { holding, gaps, split, matured, currency } = detail;
  const { id } = holding;
  const offline = useAppSelector(selectOffline);
  const market = useAppSelector(selectMarket);
  const status = useUnsaved(id)?.status;
  const edit = (focus?: 'price') => () =>
    navigation.navigate('HoldingForm', { id, focus });

  const refreshing = { label: t('detail.refresh'), onPress: refresh };
  const pricing = { label: t('detail.setPrice'), onPress: edit('price') };
  // A price of the user's own only replaces one that no source has any more.
  const delisted = instrumentOf(holding, market)?.unknown;
  const fixes = {
    no_price: refreshing,
    no_rate: refreshing,
    stale_price: delisted ? pricing : refreshing,
    stale_dividends: refreshing,
    unknown_symbol: { label: t('detail.checkSymbol'), onPress: edit() },
    no_price_source: undefined,
  };
  const warning = ({ kind, date }: Gap) => {
    const warned = WARNED.find(name => name === kind);
    return (
      warned && (
        <Notice
          key={kind}
          tone="warning"
          text={t(`detail.gap.${warned}`, {
            currency,
            date: date ? formatDate(date) : '',
          })}
          action={fixes[warned]}
          testID={`gap-${kind}`}
        />
      )
    );
  };

  return (
    <>
      {status && status !== 'waiting' && (
        <Notice
          tone="danger"
          text={t('detail.notSaved')}
          action={{
            label: t('unsaved:review'),
            onPress: () => navigation.navigate('UnsavedChanges'),
          }}
        />
      )}
      {status === 'waiting' && offline && (
        <Notice icon="cloud-off-outline" text={t('detail.waiting')} />
      )}
      {gaps.map(warning)}
      {split && (
        <Notice
          icon="call-split"
          testID="split-notice"
          text={t('detail.split', {
            date: formatDate(split.date),
            newShares: formatQuantity(split.newShares),
            oldShares: formatQuantity(split.oldShares),
          })}
        />
      )}
      {matured && (
        <Notice
          text={t('detail.matured')}
          action={{ label: t('detail.renew'), onPress: edit() }}
        />
      )}
    </>
  );
}
