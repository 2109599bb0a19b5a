import ky, { type Options } from 'ky';
import type { Transport } from '#core/clients.ts';
import type { Upload } from '#core/contract/types.ts';
import { MINUTE, SECOND } from '#core/time.ts';
import { headersFor, type Credential, type Credentials } from './credentials.ts';
import { toApiError } from './failures.ts';
import type { ClientOptions } from './options.ts';
import type { ServerClock } from './server-clock.ts';
import { fetchWithProgress } from './upload.ts';
import { watched } from './watched.ts';

const TIMEOUT_MS = 10 * SECOND;
const UPLOAD_TIMEOUT_MS = 2 * MINUTE;

/** A limit or a fault is for the caller to show; only a passing outage is worth another try. */
const RETRY = { statusCodes: [502, 503, 504], maxRetryAfter: 2 * SECOND, jitter: true };

interface Input {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  file?: Upload;
  signal?: AbortSignal;
}

type Fetch = NonNullable<Options['fetch']>;

/** Expo's fetch fails with a plain Error, which ky would not retry. */
const withNetworkErrors =
  (send: Fetch): Fetch =>
  (request, init) =>
    send(request, init).catch((cause: unknown) => {
      throw request.signal.aborted ? cause : new TypeError('Network request failed', { cause });
    });

async function readBody(response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;
  const type = response.headers.get('Content-Type') ?? '';
  if (type.startsWith('application/json')) return response.json();
  if (type.startsWith('text/html')) throw new Error('A Wi-Fi sign-in page answered instead.');
  return new Uint8Array(await response.arrayBuffer());
}

export type Http = ReturnType<typeof createHttp>;

export function createHttp(credentials: Credentials, clock: ServerClock, options: ClientOptions) {
  const { baseUrl, fetch: plainFetch = fetch } = options;
  const online = watched(true);

  function noteAnswer(response: Response) {
    const serverTime = Number(response.headers.get('X-Server-Time'));
    if (!serverTime) return;
    clock.hear(serverTime);
    online.set(true);
  }

  async function request(route: string, input: Input, credential: Credential | null) {
    const { params, query, body, file, signal } = input;
    const [method, pattern = ''] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params?.[name] ?? ''),
    );
    const send: Fetch = file?.onProgress ? fetchWithProgress(file) : plainFetch;
    let answer: unknown;
    await ky(`${baseUrl}/api${path}`, {
      method,
      searchParams: query,
      headers: { ...headersFor(credential), ...(file && { 'Content-Type': file.type }) },
      ...(file ? { body: file.bytes } : { json: body }),
      signal,
      retry: RETRY,
      timeout: false,
      totalTimeout: file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      fetch: withNetworkErrors(async (...outgoing) => {
        const response = await send(...outgoing);
        noteAnswer(response);
        // Read here, so that a body that stalls or breaks off is timed out and retried too.
        if (response.ok) answer = await readBody(response);
        return response;
      }),
    });
    return answer;
  }

  async function call(route: string, input: Input = {}) {
    let credential: Credential | null = null;
    try {
      credential = await credentials.current();
      return await request(route, input, credential);
    } catch (cause) {
      const error = toApiError(cause);
      const unanswered = [0, 502, 504].includes(error.status);
      if (unanswered && !input.signal?.aborted) online.set(false);
      const refused = error.code === 'signed_out' || error.code === 'suspended';
      if (refused && credential) await credentials.end(credential, error.body);
      throw error;
    }
  }

  return { call: call as Transport['call'], request, online, clock };
}
