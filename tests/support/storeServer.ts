import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

interface RecordedRequest {
  method?: string;
  url?: string;
  authorization?: string;
  body: string;
}

/** `timeout` leaves the request unanswered. */
export type StoreReply = {status: number; body: unknown} | 'timeout';

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** A loopback HTTP server that sends `replies` in order and records each request. */
export async function startStoreServer(...replies: StoreReply[]) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const {method, url, headers} = request;
    requests.push({method, url, authorization: headers.authorization, body: await text(request)});
    const reply = replies.shift() ?? {status: 501, body: {}};
    if (reply !== 'timeout') {
      response.writeHead(reply.status).end(JSON.stringify(reply.body));
    }
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests};
}

export function createSigningKeys(algorithm: 'ES256' | 'RS256') {
  const {publicKey, privateKey} =
    algorithm === 'ES256'
      ? generateKeyPairSync('ec', {namedCurve: 'P-256'})
      : generateKeyPairSync('rsa', {modulusLength: 2048});
  return {publicKey, privateKey: privateKey.export({type: 'pkcs8', format: 'pem'}).toString()};
}
