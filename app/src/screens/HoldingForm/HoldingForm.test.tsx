import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  cashHeld,
  fill,
  held,
  idOf,
  instrument,
  press,
  renderLedger,
  saveForm,
  tap,
  tapText,
  usMarket,
} from '../../../test/renderLedger';

const withLookup = (status: string, found: object | null = null) => ({
  market: usMarket(),
  routes: { 'GET /market/lookup': () => ({ status, instrument: found }) },
});

async function typeStock(symbol: string) {
  await tap('symbol-by-hand');
  await fill({ symbol, quantity: '3' });
}

test('an amount shows as it was understood, and a double tap saves it once', async () => {
  const app = await renderLedger('HoldingForm');
  await tap('type-cash');
  await fill({ name: 'Wallet', amount: '2.500,75' });
  expect(screen.getByText('Read as 2,500.75 EUR')).toBeOnTheScreen();

  const save = screen.getByTestId('save');
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await app.flush();

  expect(app.shown().holdings).toMatchObject([
    { manualValue: '2500.75', revision: 1 },
  ]);
  expect(app.route()).toBe('Tabs');
});

test('a price is never taken for an amount when the type changes', async () => {
  await renderLedger('HoldingForm');
  await fill({ price: '12' });
  await tap('type-cash');
  expect(screen.getByTestId('amount')).toHaveDisplayValue('');
  await tap('type-fund');
  expect(screen.getByTestId('price')).toHaveDisplayValue('12');
});

test('with no source, market and symbol are typed and a price is needed', async () => {
  const app = await renderLedger('HoldingForm');
  await tap('market-HK');
  await fill({ symbol: '700', quantity: '100' });
  await tap('save');
  expect(screen.getByTestId('price-error')).toHaveTextContent('Fill this in');

  await fill({ price: '400' });
  await saveForm();
  expect(app.shown().holdings).toMatchObject([
    { symbol: '0700', currency: 'HKD', manualValue: '400' },
  ]);
  expect(app.standIn.calls()).not.toContain('GET /market/lookup');
});

test('Save waits for the lookup, and an unknown symbol asks for a price', async () => {
  const app = await renderLedger('HoldingForm', withLookup('unknown'));
  await typeStock('NOSUCH');
  await tap('save');
  expect(await screen.findByTestId('price-error')).toBeOnTheScreen();
  expect(app.shown().holdings).toEqual([]);
});

test('a priced symbol needs no price, and takes the currency of its quote', async () => {
  const quote = { ...instrument('', '5').quote, currency: 'CAD' };
  const app = await renderLedger(
    'HoldingForm',
    withLookup('priced', instrument('ACME', '5', { quote })),
  );
  await typeStock('acme');
  await saveForm();
  expect(app.shown().holdings).toMatchObject([
    { name: 'ACME', currency: 'CAD', manualValue: null },
  ]);
});

test.each(['of the source', 'of the server'])(
  'an outage %s is not "unknown"',
  async outage => {
    const app = await renderLedger('HoldingForm', withLookup('unreachable'));
    app.standIn.setReachable(outage === 'of the source');
    await typeStock('ACME');
    expect(
      await screen.findByText(/can’t be reached now/, {}, { timeout: 10_000 }),
    ).toBeOnTheScreen();
    await saveForm();
    expect(app.shown().holdings).toMatchObject([
      { symbol: 'ACME', manualValue: null },
    ]);
  },
);

test('an error in a folded field unfolds it', async () => {
  await renderLedger('HoldingForm', {
    writes: [held(1)],
    params: { id: idOf(1) },
  });
  await tap('more-fields');
  await fill({ withholding: '120' });
  await tap('more-fields');
  await tap('save');
  expect(screen.getByTestId('withholding-error')).toHaveTextContent(
    'Must be between 0 and 100',
  );
});

test('an edit keeps the fields that it did not touch', async () => {
  const kept = {
    cost: '1.234',
    heldSince: '2024-02-29',
    withholdingPercent: '15',
    manualValueOn: '2026-10-01',
    source: 'csv',
    quantity: '0.000000000000000001',
  };
  const app = await renderLedger('HoldingForm', {
    writes: [held(1, kept)],
    params: { id: idOf(1) },
  });
  await tap('more-fields');
  await fill({ name: 'Renamed' });
  await saveForm();
  expect(app.shown().holdings).toMatchObject([{ ...kept, name: 'Renamed' }]);
});

test('confirming a manual price dates it today', async () => {
  const app = await renderLedger('HoldingForm', {
    writes: [held(1, { manualValueOn: '2026-10-01' })],
    params: { id: idOf(1), focus: 'price' },
  });
  await saveForm();
  expect(app.shown().holdings).toMatchObject([
    { manualValue: '100', manualValueOn: '2026-11-18' },
  ]);
});

test('at the free limit the Paywall opens, and nothing is stored', async () => {
  const writes = Array.from({ length: 15 }, (_, index) => held(index + 1));
  const app = await renderLedger('HoldingForm', { writes });
  expect(screen.getByTestId('limit-notice')).toBeOnTheScreen();
  await fill({ symbol: 'MORE', quantity: '1', price: '1' });
  await tap('save');
  expect(app.route()).toBe('Paywall');
  expect(app.shown().holdings).toHaveLength(15);
});

test('a save that the device cannot store is shown, and loses nothing', async () => {
  const app = await renderLedger('HoldingForm', {
    writes: [cashHeld(1, '5')],
    params: { id: idOf(1) },
  });
  app.device.beforeWrite = () => {
    throw new Error('The disk is full');
  };
  await fill({ amount: '70' });
  await tap('save');
  expect(screen.getByTestId('form-failure')).toHaveTextContent(/Not saved/);
  expect(screen.getByTestId('amount')).toHaveDisplayValue('70');

  app.device.beforeWrite = () => {};
  await saveForm();
  expect(app.shown().holdings).toMatchObject([{ manualValue: '70' }]);
});

test('leaving asks only once something is typed', async () => {
  const app = await renderLedger('HoldingForm');
  const back = () => press(screen.getByLabelText('Back'));
  await fill({ quantity: '4' });
  await back();
  await tapText('Keep editing');
  expect(app.route()).toBe('HoldingForm');

  await fill({ quantity: '' });
  await back();
  expect(app.route()).toBe('Tabs');
});

test('text in the symbol search outlives a change of type, and leaving asks first', async () => {
  const app = await renderLedger('HoldingForm', { market: usMarket() });
  await fill({ 'symbol-search': 'Acme' });
  await tap('type-cash');
  await tap('type-stock');
  expect(screen.getByTestId('symbol-search')).toHaveDisplayValue('Acme');

  await press(screen.getByLabelText('Back'));
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await tap('dialog-cancel');
  expect(app.route()).toBe('HoldingForm');
});

test('a share that was found does not become a coin or an account', async () => {
  const hit = {
    market: 'US',
    symbol: 'ACME',
    name: 'Acme',
    type: 'stock',
    currency: 'USD',
  };
  await renderLedger('HoldingForm', {
    market: usMarket(instrument('ACME', '5')),
    routes: { 'GET /market/search': () => ({ status: 'ok', results: [hit] }) },
  });
  await fill({ 'symbol-search': 'acme' });
  await press(await screen.findByTestId('symbol-hit', {}, { timeout: 15_000 }));
  await tap('type-fund');
  expect(screen.getByTestId('chosen-symbol')).toHaveTextContent(/ACME · US/);
  await tap('type-crypto');
  expect(screen.getByTestId('symbol-search')).toHaveDisplayValue('acme');
  await tap('type-cash');
  expect(screen.getByTestId('name')).toHaveDisplayValue('');
  expect(screen.getByTestId('currency')).toHaveTextContent(/EUR/);
});
