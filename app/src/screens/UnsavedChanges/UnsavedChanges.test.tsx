import { act, screen } from '@testing-library/react-native';
import {
  cashHeld,
  fill,
  held,
  idOf,
  renderLedger,
  saveForm,
  tap,
  tapText,
} from '../../../test/renderLedger';
import { saveWrites } from '../../store/actions';

/** This phone writes while offline, and another one reaches the server first. */
async function race(writes, mine, theirs) {
  const app = await renderLedger('Holdings', { writes });
  app.standIn.setReachable(false);
  await act(() => app.store.dispatch(saveWrites([mine])));
  app.account.apply(theirs);
  app.standIn.setReachable(true);
  await app.flush();
  await tap('not-saved-row');
  return app;
}

const overLimit = () =>
  race(
    Array.from({ length: 14 }, (_, index) => held(index + 1)),
    held(20),
    held(21),
  );

test('a conflict shows only what differs, and the other version can be kept', async () => {
  const app = await race(
    [held(1)],
    held(1, { quantity: '11' }),
    held(1, { quantity: '20' }),
  );
  expect(screen.getByTestId('mine')).toHaveTextContent(
    'This deviceQuantity11Keep this',
  );
  expect(screen.getByTestId('theirs')).toHaveTextContent(/Quantity20/);

  await tap('keep-theirs');
  await tap('all-decided');
  expect(app.shown().holdings).toMatchObject([{ quantity: '20' }]);
});

test('an edit of a holding that was deleted elsewhere can bring it back', async () => {
  const app = await race([cashHeld(1, '5')], cashHeld(1, '6'), {
    op: 'deleteHolding',
    id: idOf(1),
  });
  expect(screen.getByTestId('theirs')).toHaveTextContent(/Deleted/);
  await tap('keep-mine');
  await app.flush();
  expect(app.shown().holdings).toMatchObject([
    { manualValue: '6', deletedAt: null },
  ]);
});

test('a write over the free limit offers the upgrade, and is edited from what was typed', async () => {
  const app = await overLimit();
  expect(screen.getByText('Upgrade')).toBeOnTheScreen();
  await tapText('Edit');
  expect(screen.getByTestId('quantity')).toHaveDisplayValue('10');
  await tap('type-cash');
  await fill({ amount: '1000' });
  await saveForm();
  await app.flush();

  expect(screen.getByText('Nothing to decide')).toBeOnTheScreen();
  expect(app.shown().holdings).toContainEqual(
    expect.objectContaining({ id: idOf(20), type: 'cash' }),
  );
});

test('a refused write is discarded after a question', async () => {
  const app = await overLimit();
  await tapText('Discard');
  await tap('dialog-confirm');
  expect(screen.getByText('Nothing to decide')).toBeOnTheScreen();
  expect(app.shown().holdings.map(({ id }) => id)).not.toContain(idOf(20));
});

test('a refusal names its field as the form does', async () => {
  const app = await renderLedger('UnsavedChanges', { writes: [held(1)] });
  const input = {
    kind: 'rent',
    holdingId: idOf(1),
    amount: '800',
    currency: 'EUR',
    payDate: '2026-10-01',
    recurring: true,
  } as const;
  app.account.apply({ op: 'deleteHolding', id: idOf(1) });
  await act(() =>
    app.store.dispatch(saveWrites([{ op: 'putPayment', id: idOf(2), input }])),
  );
  await app.flush();
  expect(screen.getByTestId('unsaved-change')).toHaveTextContent(
    /Not saved\. Holding: A deleted holding has no recurring income/,
  );
});
