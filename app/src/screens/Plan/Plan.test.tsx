import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cashHeld, fill } from '../../../test/renderLedger';
import { renderScreen } from '../../../test/renderScreen';
import { selectSettings } from '../../store/selectors/portfolio';
import { Plan } from './Plan';

const open = () =>
  renderScreen(Plan, {
    settings: { monthlySpending: '2000' },
    writes: [cashHeld(1, '300000')],
  });
const shown = id => screen.getByTestId(`fire-${id}`);

it('follows the slider at once, and queues one write when it rests', async () => {
  const { store, standIn } = await open();
  standIn.setReachable(false);
  expect(shown('target')).toHaveTextContent('€600,000.00');
  expect(shown('years')).toHaveTextContent('14.3');
  expect(screen.getByText(/assumes no new saving/)).toBeTruthy();
  for (const step of [45, 50]) {
    await act(async () =>
      fireEvent(screen.getByTestId('withdrawal-rate'), 'valueChange', step),
    );
  }
  expect(shown('target')).toHaveTextContent('€480,000.00');
  expect(shown('progress')).toHaveTextContent('62.5%');
  await waitFor(
    () => expect(selectSettings(store.getState()).withdrawalRate).toBe('0.05'),
    { timeout: 10_000 },
  );
});

it('is not reachable with no return, and keeps the last good return', async () => {
  await open();
  await fill({ 'expected-return': '0' });
  expect(shown('years')).toHaveTextContent('Not reachable');
  await fill({ 'expected-return': '150' });
  expect(screen.getByTestId('expected-return-error')).toHaveTextContent(/100/);
  expect(shown('years')).toHaveTextContent('Not reachable');
});

it('shows dashes and asks for the spending when there is none', async () => {
  await renderScreen(Plan);
  ['target', 'progress', 'years'].forEach(id =>
    expect(shown(id)).toHaveTextContent('—'),
  );
  expect(screen.getByText('Enter spending')).toBeTruthy();
});
