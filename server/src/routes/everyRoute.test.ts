import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dumpTables } from '../../test/everyTable';
import { cash, rent } from '../../test/holdings';
import { openSampleAccount } from '../../test/sampleAccount';
import { startTestServer } from '../../test/testServer';
import { RESOURCES } from '.';

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/** Those that end the caller's link or session, which come last and in order. */
const ENDING = ['DELETE /family', 'POST /auth/sign-out', 'DELETE /account'];

const ROUTES = Object.values(RESOURCES)
  .flat()
  .sort(
    (left, right) =>
      ENDING.indexOf(nameOf(left)) - ENDING.indexOf(nameOf(right)),
  );

let server;
let owner;
let file;
beforeAll(async () => {
  server = await startTestServer();
  owner = await openSampleAccount(server);
  file = await owner.get('/export');
});
afterAll(() => server.stop());

/** The owner's own id for a route's `:id`, and a body that the route accepts. */
function callFor(route) {
  const idIn = table => file[table].find(record => !record.deletedAt).id;
  const id = route.path.includes(':id') && idIn(route.path.split('/')[1]);
  const write = { op: 'deleteHolding', id: idIn('holdings') };
  const text = { text: 'What is my net worth made of?', wordedBy: 'template' };
  const bodies = {
    'PUT /holdings/:id': cash('1'),
    'PUT /payments/:id': rent('1', '2026-03-01'),
    'PUT /notes/:id': { ...text, month: '2026-02' },
    'PUT /questions/:id': { ...text, answer: 'Nothing' },
    'POST /writes': write,
    'POST /writes/batch': { writes: [write] },
    'POST /notes/draft': { month: '2026-02' },
    'POST /questions/draft': text,
    'PUT /notifications/token': { token: 'of the caller' },
    'DELETE /account': { confirm: 'DELETE' },
  };
  const body = { userId: owner.userId, ...bodies[nameOf(route)] };
  return {
    path: route.path.replace(':id', id),
    body: route.method === 'get' ? undefined : body,
  };
}

/** Without the family's rows, which a partner's reading and leaving change. */
async function ownersRows() {
  const tables = await dumpTables(server.context.db);
  delete tables.member_totals;
  delete tables.family_links;
  return Object.values(tables)
    .flat()
    .filter(row => row.includes(owner.userId));
}

async function walk(signIn) {
  const secrets = [
    owner.userId,
    owner.email,
    'Lisbon',
    '腾讯',
    'Fixed deposit',
    'your own edits.',
    'What is my coverage?',
    '12000',
    '12,000',
  ];
  const before = await ownersRows();
  const statuses = {};
  for (const route of ROUTES) {
    const { path, body } = callFor(route);
    for (const query of [`?userId=${owner.userId}`, '']) {
      const reply = await (
        await signIn()
      ).send(route.method.toUpperCase(), path + query, body);
      const text = JSON.stringify(reply.body);
      expect(reply.status, nameOf(route)).not.toBe(500);
      expect(
        secrets.filter(secret => text.includes(secret)),
        nameOf(route),
      ).toEqual([]);
      statuses[nameOf(route)] ??= reply.status;
    }
  }
  expect(await ownersRows()).toEqual(before);
  return statuses;
}

describe('every route of the API', () => {
  it('refuses a caller with no token, but for the open ones', async () => {
    const statuses = await walk(() => server.guest);
    const open = ROUTES.filter(route => route.open).map(nameOf);
    expect(
      open.filter(
        name => !/ \/(auth\/|health$|server$|openapi\.json$)/.test(name),
      ),
    ).toEqual([]);
    expect(
      Object.keys(statuses).filter(
        name => statuses[name] !== 401 && !open.includes(name),
      ),
    ).toEqual([]);
  });

  it.each(['stranger', 'partner'])(
    'gives a %s none of another’s records, and changes none',
    async role => {
      const { email, ok } = await server.newUser({ pro: true });
      if (role === 'partner') {
        await ok(
          'POST',
          '/family/accept',
          await owner.ok('POST', '/family/invite'),
        );
      }
      const statuses = await walk(() =>
        server.newUser({ email, settings: null }),
      );
      expect(statuses).toMatchObject({
        'GET /holdings': 403,
        'GET /export': 200,
        'GET /family': role === 'partner' ? 200 : 404,
        'DELETE /account': 200,
      });
    },
  );
});
