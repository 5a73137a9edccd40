import { Refusal } from '@pit/core/refusal';
import { configure, screen, waitFor } from '@testing-library/react-native';
import { fill, tap, tapText } from '../../../test/renderLedger';
import { renderScreen } from '../../../test/renderScreen';
import { Assistant } from './Assistant';

// A component's first use compiles it, which a busy machine does slowly.
configure({ asyncUtilTimeout: 15_000 });

const quotaWith = (notes, questions) => ({
  month: '2026-11',
  screenshots: { limit: 0, remaining: 0 },
  notes: { limit: 1, remaining: notes },
  questions: { limit: 5, remaining: questions },
});
const drafted = (text, quota) => ({
  answered: true,
  text,
  wordedBy: 'template',
  quota,
});

async function open() {
  const app = await renderScreen(Assistant, {
    routes: {
      'GET /quota': () => ({ quota: quotaWith(1, 5) }),
      'GET /assistant': () => ({ notes: [], questions: [] }),
      'POST /notes/draft': ({ body }) =>
        drafted(`About ${body.month}`, quotaWith(0, 5)),
      'POST /questions/draft': () => drafted('An answer', quotaWith(1, 4)),
    },
  });
  await screen.findByTestId('write-note');
  return app;
}

async function ask(question) {
  await tapText('Ask');
  await fill({ question });
  await tap('send-question');
}

it('keeps a note as a labelled draft through a failed save', async () => {
  const { standIn } = await open();
  await tap('write-note');
  await screen.findByText('About 2026-11');
  expect(screen.getByText('From a template, no AI')).toBeTruthy();
  await screen.findByText('Notes: 0 of 1 left');
  expect(standIn.calls().join()).not.toContain('PUT /notes');
  standIn.failNext(new Refusal('internal', 'The server failed.'));
  await tap('save-draft');
  await screen.findByText('The server failed.');
  expect(screen.getByText('About 2026-11')).toBeTruthy();
  expect(screen.getByText('Get Pro')).toBeTruthy();
});

it('keeps a question whose reply was lost, and retries under the same id', async () => {
  const { standIn } = await open();
  standIn.failNext('loseReply', 'POST /questions/draft');
  await ask('How am I doing?');
  await screen.findByTestId('call-failure');
  await tap('send-question');
  await screen.findByText('An answer');
  const [first, second] = standIn.requests.filter(
    ({ path }) => path === '/questions/draft',
  );
  expect(second.body).toEqual(first.body);
  await waitFor(() =>
    expect(screen.getByTestId('question')).toHaveDisplayValue(''),
  );
});

it('shimmers on a slow call, which can be cancelled', async () => {
  const { standIn } = await open();
  standIn.failNext(new Promise(() => {}), 'POST /questions/draft');
  await ask('How am I doing?');
  await screen.findByTestId('slow-call');
  await tap('cancel-call');
  await screen.findByText('Ask about your numbers');
  expect(screen.queryByTestId('slow-call')).toBeNull();
  expect(
    standIn.requests.findLast(({ path }) => path === '/questions/draft').signal
      .aborted,
  ).toBe(true);
  expect(screen.getByTestId('question')).toHaveDisplayValue('How am I doing?');
});

it('shows the counter at zero after a refusal by quota', async () => {
  const { standIn } = await open();
  standIn.failNext(
    new Refusal('quota', 'None left.', { quota: quotaWith(1, 0) }),
    'POST /questions/draft',
  );
  await ask('How am I doing?');
  expect(await screen.findByText('Questions: 0 of 5 left')).toBeTruthy();
});

it('does not send a question of over 1,000 characters', async () => {
  const { standIn } = await open();
  await ask('a'.repeat(1001));
  expect(screen.getByText(/This one has 1,001/)).toBeTruthy();
  expect(standIn.calls()).not.toContain('POST /questions/draft');
});
