import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillingCall } from '../../hooks/useBilling';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Button } from '../Button';

type Props = Pick<ComponentProps<typeof Button>, 'style'>;

export function RestorePurchase(props: Props) {
  const { t } = useTranslation('pro');
  const snackbar = useSnackbar();
  const restoring = useBillingCall(billing => billing.restore());
  const restore = () =>
    restoring.mutate(undefined, {
      onSuccess: found =>
        snackbar.show({ message: t(found ? 'restored' : 'nothingToRestore') }),
      onError: ({ message }) => snackbar.show({ message }),
    });
  return (
    <Button
      {...props}
      variant="secondary"
      label={t('restore')}
      busy={restoring.isPending}
      onPress={restore}
      testID="restore-purchase"
    />
  );
}
