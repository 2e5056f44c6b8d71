import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

export type Answer = (response: ServerResponse) => void;

export type Loopback = {
  url: string;
  /** The requests for weather, oldest first. */
  requests: IncomingMessage[];
  /** How the next requests for weather are answered. */
  answer: Answer;
  close: () => Promise<void>;
};

export const json =
  (body: unknown, status = 200): Answer =>
  (response) => {
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  };

export const unreachable: Answer = (response) => response.destroy();

/** A real HTTP server that is the weather endpoint at /forecast, and serves `files` elsewhere. */
export async function startLoopback(files?: RequestListener): Promise<Loopback> {
  const server = createServer((request, response) => {
    if (files && !request.url?.startsWith('/forecast')) return files(request, response);
    loopback.requests.push(request);
    loopback.answer(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const loopback: Loopback = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    answer: unreachable,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
  return loopback;
}
