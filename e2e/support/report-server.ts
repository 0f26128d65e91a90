import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, test as base } from '@playwright/test';
import { Client } from 'pg';

import { APP_ORIGIN, ROOT_DIRECTORY } from './base-config';

const SERVER_PORT = '8393';

interface ReportServer {
  url: string;
  database: Client;
}

/** Adds a `reportServer` fixture: the real Go server on its own PostgreSQL schema. */
export const test = base.extend<{ reportServer: ReportServer }>({
  async reportServer({ request }, runTest, testInfo) {
    if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set; run npm run test:e2e');
    const schemaName = `e2e_${Date.now()}`;
    const database = new Client(process.env.DATABASE_URL);
    await database.connect();
    await database.query(`CREATE SCHEMA ${schemaName}; SET search_path TO ${schemaName}`);

    const databaseUrl = new URL(process.env.DATABASE_URL);
    databaseUrl.searchParams.set('search_path', schemaName);
    const executablePath = testInfo.outputPath('server');
    execFileSync('go', ['-C', 'server', 'build', '-o', executablePath, './cmd/server'], { cwd: ROOT_DIRECTORY });
    const env = { ...process.env, DATABASE_URL: databaseUrl.href, PORT: SERVER_PORT, CORS_ALLOWED_ORIGINS: APP_ORIGIN };
    const server = spawn(executablePath, { env, stdio: 'inherit' });
    const serverExit = once(server, 'exit');
    const url = `http://localhost:${SERVER_PORT}`;

    try {
      await expect(() => request.get(`${url}/healthz`, { failOnStatusCode: true })).toPass({ timeout: 15_000 });
      await runTest({ url, database });
    } finally {
      server.kill();
      await serverExit;
      await database.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await database.end();
    }
  },
});
