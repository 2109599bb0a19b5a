import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function asAdmin(server: string, statement: string) {
  const client = new pg.Client(server);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on a PostgreSQL server. */
export async function createDatabase(server: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await asAdmin(server, `create database ${name}`);
  const url = Object.assign(new URL(server), { pathname: name }).href;
  return { url, drop: () => asAdmin(server, `drop database ${name} with (force)`) };
}
