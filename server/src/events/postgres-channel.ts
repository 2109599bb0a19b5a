import pg from 'pg';
import { SECOND } from '#core/time.ts';

/** NOTIFY takes under 8,000 bytes, and one UTF-16 unit is at most 3 of them. */
const PART = /.{1,2600}/gs;
const TIMEOUT = 10 * SECOND;

export interface Channel {
  send(text: string): Promise<void>;
  close(): Promise<void>;
}

/** One LISTEN connection, which carries texts of any length to the other nodes, in order. */
export async function openChannel(
  connectionString: string,
  onText: (text: string) => void,
  onLost: (error: Error) => void,
): Promise<Channel> {
  const client = new pg.Client({
    connectionString,
    application_name: 'proximity events',
    connectionTimeoutMillis: TIMEOUT,
    query_timeout: TIMEOUT,
  });
  client.on('error', onLost);

  try {
    await client.connect();
    // Towns that share a database, each in its own schema, must not hear each other.
    const { rows } = await client.query<{ name: string; pid: number }>(
      "select 'proximity_' || md5(current_schema()) as name, pg_backend_pid() as pid",
    );
    const { name, pid } = rows[0]!;

    let received = '';
    client.on('notification', ({ processId, payload = '' }) => {
      if (processId === pid) return;
      // A part starts with how many follow it. One statement's parts arrive with none between them.
      received += payload.slice(payload.indexOf(' ') + 1);
      if (!payload.startsWith('0 ')) return;
      const text = received;
      received = '';
      onText(text);
    });
    await client.query(`listen ${pg.escapeIdentifier(name)}`);

    return {
      async send(text) {
        const parts = text.match(PART) ?? [];
        await client.query('select pg_notify($1, part) from unnest($2::text[]) as part', [
          name,
          parts.map((part, index) => `${parts.length - 1 - index} ${part}`),
        ]);
      },
      close: () => client.end(),
    };
  } catch (error) {
    await client.end();
    throw error;
  }
}
