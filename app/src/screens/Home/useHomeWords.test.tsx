import { act, renderHook } from '@testing-library/react-native';
import { signedInApp } from '../../../test/signedInApp';
import { putCash, save } from '../../../test/storeSteps';
import { afterPaint } from '../../services/afterPaint';
import { StoreProvider } from '../../store/StoreProvider';
import { useHomeWords } from './useHomeWords';

let mockFocused = true;
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => mockFocused,
}));
jest.mock('../../i18n/locale', () => ({ deviceLocale: () => 'en-GB' }));

async function homeThenSave({ focused }) {
  mockFocused = focused;
  let paint;
  afterPaint.mockReturnValue(new Promise(resolve => (paint = resolve)));
  const app = await signedInApp({ writes: [putCash('500')] });
  const { result, rerender } = renderHook(() => useHomeWords(null), {
    wrapper: props => <StoreProvider store={app.store} {...props} />,
  });
  await act(() => save(app, putCash('7')));
  return {
    shown: () => [result.current.top.netWorth, result.current.cards.netWorth],
    paint: () => act(async () => paint()),
    rerender,
  };
}

test('the three numbers change at once, and the cards after the paint', async () => {
  const { shown, paint } = await homeThenSave({ focused: true });
  expect(shown()).toEqual(['€507.00', '€500.00']);
  await paint();
  expect(shown()).toEqual(['€507.00', '€507.00']);
});

test('a form that closes never uncovers the old numbers', async () => {
  const { shown, rerender } = await homeThenSave({ focused: false });
  mockFocused = true;
  rerender();
  expect(shown()[0]).toBe('€507.00');
});

test('under a sheet, Home follows after the paint', async () => {
  const { shown, paint } = await homeThenSave({ focused: false });
  await paint();
  expect(shown()).toEqual(['€507.00', '€507.00']);
});
