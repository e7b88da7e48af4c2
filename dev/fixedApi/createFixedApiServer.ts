import { createServer, type Server, type ServerResponse } from 'node:http';

import articles from './articles.json';
import sources from './sources.json';

export interface FixedApiSwitches {
  delayMs: number;
  /** Closes each connection without a response. */
  isOffline: boolean;
  /** Answers each request with status 500. */
  isFailing: boolean;
}

const NEXT_SINCE = '2027-01-11T08:32:00.000Z';

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  const contentType = status < 400 ? 'application/json' : 'application/problem+json';
  response.writeHead(status, { 'Content-Type': contentType }).end(JSON.stringify(body));
}

/** All articles fit on one page. Only `ids` narrows it; the app applies other filters itself. */
function selectPage(params: URLSearchParams): unknown {
  const ids = params.get('ids')?.split(',');
  const selected = articles.filter(({ id }) => !ids || ids.includes(id));
  return { articles: selected, nextBefore: null, nextSince: NEXT_SINCE };
}

function routeRequest(method: string, url: URL, response: ServerResponse): void {
  const route = `${method} ${url.pathname}`;
  if (route === 'GET /v1/articles') sendJson(response, 200, selectPage(url.searchParams));
  else if (route === 'GET /v1/sources') sendJson(response, 200, sources);
  else if (route === 'POST /v1/feedback') response.writeHead(201).end();
  else sendJson(response, 404, { title: 'Not Found', status: 404, detail: `No route ${route}` });
}

export function createFixedApiServer(switches: FixedApiSwitches): Server {
  return createServer((request, response) => {
    if (switches.isOffline) {
      request.socket.destroy();
      return;
    }
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    setTimeout(() => {
      if (switches.isFailing) {
        sendJson(response, 500, { title: 'Server Error', status: 500, detail: '--fail is set' });
      } else {
        routeRequest(
          request.method ?? '',
          new URL(request.url ?? '', 'http://localhost'),
          response,
        );
      }
    }, switches.delayMs);
  });
}
