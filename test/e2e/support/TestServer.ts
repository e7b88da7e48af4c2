import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import type { Article, ArticlePage } from '@/api/generated/hortai.schemas';

import {
  DEV_SERVER_BINARY,
  isRunning,
  SERVER_DIRECTORY,
  waitForUrl,
} from '../../../scripts/dev/devServer';

const DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres?sslmode=disable';

interface ArticleDraft {
  title: string;
  summary?: string;
  bodyHtml?: string;
  pageHtml?: string;
  rubricId?: string;
  /** The guid of an earlier draft makes this draft a correction of it. */
  guid?: string;
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** The real Go server and collector on a temporary database, fed by the fictional outlets. */
export class TestServer {
  private constructor(
    readonly url: string,
    private readonly child: ChildProcess,
  ) {}

  static async start(extraArguments: string[] = []) {
    const address = `127.0.0.1:${await findFreePort()}`;
    const child = spawn(
      DEV_SERVER_BINARY,
      ['--address', address, '--temporary', '--no-arrivals', ...extraArguments],
      { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL, REDIS_URL: '' } },
    );
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => (output += chunk));
    }
    if (!(await waitForUrl(`http://${address}/dev/ready`, child))) {
      throw new Error(`The development server exited before it was ready:\n${output}`);
    }
    return new TestServer(`http://${address}`, child);
  }

  async stop() {
    if (!isRunning(this.child)) return;
    this.child.kill('SIGTERM');
    await once(this.child, 'exit');
  }

  async listArticles(parameters: Record<string, string> = {}): Promise<Article[]> {
    const response = await fetch(`${this.url}/v1/articles?${new URLSearchParams(parameters)}`);
    return ((await response.json()) as ArticlePage).articles;
  }

  /** Adds an item to an outlet's feed, and returns its id once the collector has listed it. */
  async publishArticle(draft: ArticleDraft): Promise<string> {
    const response = await fetch(`${this.url}/dev/articles`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(draft),
    });
    if (!response.ok) {
      throw new Error(`POST /dev/articles returned ${response.status}: ${await response.text()}`);
    }
    return (await response.json()).id;
  }
}
