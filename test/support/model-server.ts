import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

type Reply = { content: string; finishReason?: string } | { status: number } | 'silence';

/** An OpenAI-compatible server on loopback. `reply` decides what each request gets. */
export async function startModelServer() {
  const http = createServer(async (request, response) => {
    const body = await json(request);
    model.requests.push({ url: request.url, headers: request.headers, body });
    const reply = model.reply(body);
    if (reply === 'silence') return;

    response.setHeader('content-type', 'application/json');
    if ('status' in reply) {
      response.writeHead(reply.status, { 'retry-after-ms': '1' });
      return response.end(JSON.stringify({ error: { message: 'busy' } }));
    }
    const message = { role: 'assistant', content: reply.content };
    response.end(
      JSON.stringify({
        choices: [{ index: 0, message, finish_reason: reply.finishReason ?? 'stop' }],
      })
    );
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');

  const model = {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}/v1`,
    requests: [] as { url?: string; headers: object; body: unknown }[],
    reply: (_body: unknown): Reply => ({ status: 500 }),
    close() {
      http.closeAllConnections();
      http.close();
    },
  };
  return model;
}
