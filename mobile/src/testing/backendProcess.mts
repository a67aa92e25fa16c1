// The real backend on an in-memory database and the real clock, shared by all screen tests.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startTestServer } from '../../../backend/src/testing/server';

const server = await startTestServer({ env: { RATE_LIMIT_PER_MINUTE: '1000000' } });
server.clock.now = () => new Date();

const inbox = createServer((request, response) =>
  response.end(server.codes.get(decodeURIComponent(request.url.slice(1)))),
);
await once(inbox.listen(0, '127.0.0.1'), 'listening');

process.on('disconnect', () => process.exit());
process.send({
  TEST_SERVER_URL: await server.app.listen({ port: 0, host: '127.0.0.1' }),
  TEST_INBOX_URL: `http://127.0.0.1:${inbox.address().port}`,
});
