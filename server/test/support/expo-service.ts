import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const failure = (error) => ({ status: 'error', message: 'It failed.', details: { error } });

/**
 * Expo's push service on loopback. `faults` are used up one a send: a status code, or 'hang' to
 * take the messages and never answer. The other three are by token.
 */
export async function startExpoService() {
  const tokensByTicket = new Map();
  const blank = () => ({
    requests: [],
    taken: [],
    faults: [],
    ticketErrors: {},
    receiptErrors: {},
    projects: {},
    receiptsReady: true,
    receiptRequests: [],
  });
  const service = blank();

  function send(messages) {
    const fault = service.faults.shift();
    if (typeof fault === 'number')
      return [fault, { errors: [{ code: `E${fault}`, message: 'No.' }] }];
    if (messages.length > 100) return [400, { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] }];
    const details = {};
    for (const { to } of messages) (details[service.projects[to] ?? '@us/app'] ??= []).push(to);
    if (Object.keys(details).length > 1)
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] }];

    const data = messages.map((message) => {
      if (service.ticketErrors[message.to]) return failure(service.ticketErrors[message.to]);
      const id = randomUUID();
      tokensByTicket.set(id, message.to);
      service.taken.push(message);
      return { status: 'ok', id };
    });
    return fault === 'hang' ? [] : [200, { data }];
  }

  function receipts({ ids }) {
    service.receiptRequests.push(ids);
    const known = ids
      .filter((id) => service.receiptsReady && tokensByTicket.has(id))
      .map((id) => {
        const error = service.receiptErrors[tokensByTicket.get(id)];
        return [id, error ? failure(error) : { status: 'ok' }];
      });
    return [200, { data: Object.fromEntries(known) }];
  }

  const server = createServer(async (request, response) => {
    const { headers, url } = request;
    const body = await json(headers['content-encoding'] ? request.pipe(createGunzip()) : request);
    const isSend = url === '/--/api/v2/push/send';
    if (isSend) service.requests.push({ headers, messages: body, atMs: performance.now() });
    const [status, reply] = isSend ? send(body) : receipts(body);
    if (status)
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(service, {
    url: `http://127.0.0.1:${server.address().port}`,
    reset: () => void Object.assign(service, blank()),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
