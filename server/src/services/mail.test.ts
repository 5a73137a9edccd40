import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer';

it('mails the code, prints nothing, and says so when mail fails', async () => {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const to = session.envelope.rcptTo.map(each => each.address);
      messages.push({ to, body: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const server = await startTestServer({
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      LOG_LEVEL: 'silent',
    },
  });
  const email = 'reader@example.com';

  await server.guest.ok('POST', '/auth/code', { email });
  expect(messages.map(message => message.to)).toEqual([[email]]);
  const [, code] = /Your code is (\d{6})/.exec(messages[0].body);
  const session = await server.guest.ok('POST', '/auth/verify', {
    email,
    code,
  });
  expect(session.token).toEqual(expect.any(String));
  expect(server.printed).toEqual([]);
  expect((await server.guest.get('/server')).codeDelivery).toBe('email');

  await new Promise(resolve => smtp.close(resolve));
  const failed = await server.guest.send('POST', '/auth/code', { email });
  expect(failed.status).toBe(502);
  await server.stop();
});
