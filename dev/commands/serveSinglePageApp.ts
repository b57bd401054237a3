import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer, type IncomingMessage, type Server, type ServerResponse} from 'node:http';
import path from 'node:path';

import {HOST} from '@dev/backend/endpoints';

/** The types that a browser does not infer from the content. */
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.js': 'text/javascript',
};

async function sendFile(
  directory: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const pathname = path.posix.normalize(
    decodeURIComponent(new URL(request.url ?? '/', `http://${HOST}`).pathname),
  );
  const file = path.join(directory, path.extname(pathname) ? pathname : 'index.html');
  const content = await readFile(file);
  response.setHeader(
    'content-type',
    CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
  );
  response.end(content);
}

/** Answers a deep link's path with index.html, where `expo serve` answers 404. */
export async function serveSinglePageApp(directory: string, port: number): Promise<Server> {
  const server = createServer((request, response) => {
    sendFile(directory, request, response).catch(() => response.writeHead(404).end());
  });
  await once(server.listen(port, HOST), 'listening');
  return server;
}
