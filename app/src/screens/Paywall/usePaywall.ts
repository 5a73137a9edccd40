import { LIMITS } from '@pit/core/limits';
import { dayIn } from '@pit/core/time/calendar';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../../config/routes';
import { useBackend } from '../../hooks/useBackend';
import { openBilling } from '../../hooks/useBilling';
import { formatDate } from '../../i18n/format';
import type { Backend } from '../../services/backend/client';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors/portfolio';
import { selectAccount } from '../../store/selectors/session';

async function loadShop(backend: Backend) {
  const billing = await openBilling(backend);
  const entitlement = await billing.entitlement();
  const offers =
    entitlement?.product === 'lifetime' ? [] : await billing.products();
  return { billing, entitlement, offers };
}

export function usePaywall() {
  const { t } = useTranslation('pro');
  const backend = useBackend();
  const reason = useRoute<RouteProp<StackParams, 'Paywall'>>().params?.reason;
  const account = useAppSelector(selectAccount);
  const { timeZone } = useAppSelector(selectSettings);
  const shop = useQuery({
    queryKey: ['shop'],
    queryFn: () => loadShop(backend),
  });
  const entitlement = shop.data?.entitlement;
  const owned =
    entitlement?.product ??
    (account?.tier === 'pro' ? account.proSource : null);

  function describe() {
    if (!owned) {
      return reason && t(`reasons.${reason}`, { limit: LIMITS.freeTradables });
    }
    const product = t(`products.${owned}`);
    const period = entitlement?.expiresAt
      ? t(entitlement.renews ? 'renewsOn' : 'endsOn', {
          product,
          date: formatDate(dayIn(new Date(entitlement.expiresAt), timeZone)),
        })
      : product;
    return entitlement?.store === 'local' ? `${period} · ${t('test')}` : period;
  }

  return {
    shop,
    owned,
    detail: describe(),
    // A second subscription would be paid for beside the first.
    offers: (shop.data?.offers ?? []).filter(
      ({ product }) => !owned || (product === 'lifetime' && owned !== product),
    ),
  };
}
