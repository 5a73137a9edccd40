import { Refusal } from '@pit/core/refusal';
import { act, configure, screen } from '@testing-library/react-native';
import { fill, press, tap } from '../../../test/renderLedger';
import { renderScreen } from '../../../test/renderScreen';
import { refreshAll } from '../../store/actions';
import { Family } from './Family';

configure({ asyncUtilTimeout: 15_000 });

const TOTALS = {
  currency: 'EUR',
  netWorth: '160000.00',
  monthlyIncome: '900.00',
  coveragePercent: '28.1',
  complete: true,
};

const refuse = (code, message = 'No.') => {
  throw new Refusal(code, message);
};

function open(linked) {
  const routes = {
    'GET /family/link': () => ({ linked }),
    'GET /family': () => (linked ? TOTALS : refuse('not_found')),
    'POST /family/accept': ({ body }) => {
      linked =
        body.code === 'ABCD2345' || refuse('invalid', 'That code is wrong.');
    },
    'DELETE /family': () => {
      linked = false;
    },
  };
  return renderScreen(Family, { routes });
}

it('warns before linking, keeps a wrong code, links and leaves', async () => {
  await open(false);
  await screen.findByText(/by subtracting/);
  await fill({ 'partner-code': 'WRONG234' });
  await tap('accept-invite');
  await screen.findByText('That code is wrong.');
  expect(screen.getByTestId('partner-code')).toHaveDisplayValue('WRONG234');
  await fill({ 'partner-code': 'ABCD2345' });
  await tap('accept-invite');
  expect(await screen.findByTestId('family-net-worth')).toHaveTextContent(
    '€160,000.00',
  );
  await tap('leave-family');
  await tap('dialog-confirm');
  await screen.findByTestId('create-invite');
  expect(screen.queryByTestId('family-net-worth')).toBeNull();
});

it('stores no totals, and shows none offline', async () => {
  const { device, standIn, store } = await open(true);
  await screen.findByTestId('family-net-worth');
  standIn.setReachable(false);
  await act(() => store.dispatch(refreshAll()));
  await screen.findByText(/needs a connection/);
  expect(screen.queryByTestId('family-net-worth')).toBeNull();
  expect([...device.disk.values()].join()).not.toMatch(/160,?000/);
});

it('shows a 403 as not available', async () => {
  await renderScreen(Family, {
    routes: {
      'GET /family/link': () => ({ linked: true }),
      'GET /family': () => refuse('forbidden'),
    },
  });
  expect(await screen.findByTestId('family-problem')).toHaveTextContent(
    /not available/,
  );
});

it('asks before a typed code is left behind', async () => {
  await open(false);
  await screen.findByTestId('partner-code');
  await fill({ 'partner-code': 'ABCD' });
  await press(screen.getByLabelText('Back'));
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});
