import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
  vi,
} from 'vitest';
import { startAiStandIn } from '../../test/aiStandIn';
import { drawScreen, formWith, silence } from '../../test/captureFiles';
import { startTestServer } from '../../test/testServer';
import { readConfig } from '../config/config';

const TESLA = { type: 'stock', symbol: 'TSLA', market: 'US', quantity: '14' };

let server, ai, image, user;
beforeAll(async () => {
  ai = await startAiStandIn();
  server = await startTestServer({ env: { ...ai.aiEnv, ...ai.speechEnv } });
  image = await sharp(await drawScreen([]))
    .withExif({ IFD0: { Artist: 'Private name' } })
    .jpeg()
    .toBuffer();
});
beforeEach(async () => {
  ai.reset();
  ai.reply = JSON.stringify({ rows: [TESLA] });
  server.context.config.AI_TIMEOUT_SECONDS = 60;
  user = await server.newUser({ pro: true });
});
afterEach(() => vi.unstubAllEnvs());
afterAll(() => Promise.all([server.stop(), ai.stop()]));

const upload = fields =>
  user.send('POST', '/import/screenshot', formWith('image', image, fields));
const speak = bytes =>
  user.send('POST', '/import/voice', formWith('audio', bytes));
const left = async () => (await user.get('/quota')).quota.screenshots.remaining;

test('the endpoint gets the pixels and its key, and nothing about the user', async () => {
  vi.stubEnv('OPENAI_API_KEY', 'another-key');
  vi.stubEnv('OPENAI_ORGANIZATION', 'another-organisation');
  vi.stubEnv('LANGCHAIN_VERBOSE', 'true');
  const printed = vi.spyOn(console, 'log');
  expect((await upload()).body.rows).toMatchObject([TESLA]);

  const [request] = ai.requests;
  expect(request.headers.authorization).toBe('Bearer ai-key');
  expect(request.body.model).toBe('stand-in');
  expect(JSON.stringify(request)).not.toMatch(
    new RegExp(`another-|${user.userId}|${user.email}`),
  );
  const { url } = request.body.messages[1].content[1].image_url;
  const sent = await sharp(Buffer.from(url.split(',')[1], 'base64')).metadata();
  expect([sent.format, sent.exif]).toEqual(['jpeg', undefined]);
  expect(printed).not.toHaveBeenCalled();
});

test('the model’s rows are checked like any other input', async () => {
  ai.reply = `Here you are:\n\`\`\`json\n{"rows": [
    {"type": "crypto", "symbol": "BTC", "quantity": 0.123456789012345678, "id": "x"},
    {"type": "stock", "symbol": "700", "market": "HK", "quantity": "-5", "currency": "XXX"},
    {"type": "deposit", "amount": "1,000", "rate": "3", "currency": "EUR", "doubts": ["rate", "mood"]},
    {}
  ]}\n\`\`\``;
  const [coin, share, deposit, ...rest] = (await upload()).body.rows;
  expect(coin).toMatchObject({
    market: 'CRYPTO',
    quantity: '0.123456789012345678',
  });
  expect(coin.id).not.toBe('x');
  expect(share).toMatchObject({
    symbol: '0700',
    doubts: ['quantity', 'currency'],
  });
  expect(deposit.doubts).toEqual(['rate', 'manualValue']);
  expect([share.quantity, deposit.manualValue, rest]).toEqual([
    undefined,
    undefined,
    [],
  ]);
});

test.each(['GBX', 'GBp'])('a price in %s becomes pounds', async currency => {
  const row = { symbol: 'SMP.L', price: '450', cost: '400.5', currency };
  ai.reply = JSON.stringify({ rows: [row] });
  expect((await upload()).body.rows).toMatchObject([
    { currency: 'GBP', manualValue: '4.5', cost: '4.005', doubts: [] },
  ]);
});

test('the same request is charged once', async () => {
  const requestId = randomUUID();
  await upload({ requestId });
  expect((await upload({ requestId })).body.quota.screenshots.remaining).toBe(
    99,
  );
});

test.each([
  [{ behaviour: 'junk' }, /could not be used/],
  [{ behaviour: 'cut-short' }, /could not be used/],
  [{ reply: 'I cannot help with that.' }, /could not be used/],
  [{ reply: '{"rows": "none"}' }, /could not be used/],
  [{ reply: 'x'.repeat(2 ** 21) }, /not working/],
  [{ behaviour: 'fail' }, /not working/],
  [{ behaviour: 'hang' }, /took too long/],
])(
  'a bad reply (%#) gets a clear message and costs nothing',
  async (fault, message) => {
    Object.assign(ai, fault);
    if (ai.behaviour === 'hang') {
      server.context.config.AI_TIMEOUT_SECONDS = 1;
    }
    const { status, body } = await upload();
    expect([status, body.error.message]).toEqual([
      502,
      expect.stringMatching(message),
    ]);
    expect([body.quota.screenshots.remaining, ai.requests.length]).toEqual([
      100, 1,
    ]);
  },
);

test('a cancel reaches the endpoint and costs nothing', async () => {
  ai.behaviour = 'hang';
  const controller = new AbortController();
  const call = fetch(`${server.url}/api/import/screenshot`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}` },
    body: formWith('image', image),
    signal: controller.signal,
  });
  const patiently = { timeout: 30_000 };
  await expect.poll(() => ai.requests.length, patiently).toBe(1);
  expect(await left()).toBe(99);
  controller.abort();
  await expect(call).rejects.toThrow();
  await expect.poll(() => ai.hanging, patiently).toBe(0);
  await expect.poll(left, patiently).toBe(100);
});

test('a recording is transcribed and read, free of charge', async () => {
  user = await server.newUser();
  ai.transcript = 'Fourteen Tesla shares';
  const { body } = await speak(silence(60));
  expect(body).toMatchObject({
    transcript: 'Fourteen Tesla shares',
    rows: [{ ...TESLA, source: 'voice' }],
  });
  const [speech, chat] = ai.requests;
  expect(speech.file.originalname).toBe('recording.wav');
  expect(speech.headers.authorization).toBeUndefined();
  expect(chat.body.messages[1].content).toBe('Fourteen Tesla shares');
});

test('silence finds nothing, and is not sent on to the model', async () => {
  ai.transcript = ' ';
  expect((await speak(silence(1))).body.rows).toEqual([]);
  expect(ai.requests).toHaveLength(1);
});

test('what is no recording, or too long, never reaches the endpoint', async () => {
  expect((await speak(image)).status).toBe(422);
  expect((await speak(Buffer.alloc(0))).status).toBe(422);
  expect((await speak(silence(70))).body.error.message).toMatch(/60 seconds/);
  expect(ai.requests).toEqual([]);
});

test('junk from the speech endpoint gets a clear message', async () => {
  ai.behaviour = 'junk';
  expect((await speak(silence(1))).body.error.message).toMatch(
    /speech service sent/,
  );
});

test('a half-described endpoint is named at start', () => {
  expect(() => readConfig({ AI_API_KEY: 'key', AI_MODEL: 'model' })).toThrow(
    'AI_BASE_URL: is required, because AI_MODEL is set',
  );
  expect(() =>
    readConfig({ SPEECH_BASE_URL: ai.speechEnv.SPEECH_BASE_URL }),
  ).toThrow('SPEECH_MODEL: is required');
});
