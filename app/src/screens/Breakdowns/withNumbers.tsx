import type { Numbers } from '@pit/core/numbers/numbers';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '../../components/LoadingPage';
import { useAppSelector } from '../../store/hooks';
import { selectNumbers } from '../../store/selectors/numbers';

/** Home can be tapped before the records behind its numbers have been read. */
export const withNumbers = (
  name: 'netWorth' | 'income' | 'coverage',
  Breakdown: ComponentType<{ numbers: Numbers }>,
) =>
  function WithNumbers() {
    const { t } = useTranslation('breakdowns');
    const numbers = useAppSelector(selectNumbers);
    return numbers ? (
      <Breakdown numbers={numbers} />
    ) : (
      <LoadingPage title={t(`${name}.title`)} />
    );
  };
