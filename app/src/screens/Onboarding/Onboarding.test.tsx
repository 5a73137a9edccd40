import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithStore } from '../../../test/renderWithStore';
import { selectSettings } from '../../store/selectors/portfolio';
import { Onboarding } from './Onboarding';

jest.mock('../../i18n/locale', () => ({
  deviceLocale: () => 'de-DE',
  deviceTimeZone: () => 'Europe/Berlin',
}));

async function finishWith(spending) {
  const { store } = await renderWithStore(<Onboarding />, { settings: null });
  fireEvent.press(screen.getByText('Continue with EUR'));
  fireEvent.changeText(screen.getByTestId('spending'), spending);
  fireEvent.press(screen.getByTestId('finish'));
  return () => selectSettings(store.getState());
}

test.each([
  ['1.500', '1500'],
  ['', null],
])(
  'spending typed as "%s" is saved with the locale’s currency and zone',
  async (typed, monthlySpending) => {
    const settings = await finishWith(typed);
    await waitFor(() =>
      expect(settings()).toMatchObject({
        baseCurrency: 'EUR',
        monthlySpending,
        timeZone: 'Europe/Berlin',
      }),
    );
  },
);

test('spending that is no number saves nothing', async () => {
  const settings = await finishWith('a lot');
  await screen.findByTestId('spending-error');
  expect(settings().baseCurrency).toBeNull();
});
