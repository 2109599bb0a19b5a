import { AwsClient } from 'aws4fetch';
import { SECOND } from '#core/time.ts';
import type { PhotoStore } from '#server/ports/photo-store.ts';

interface Bucket {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3PhotoStore({ url, ...credentials }: Bucket): PhotoStore {
  const s3 = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** The answer's body, or null if there is no such object. */
  async function request(method: string, name: string, bytes?: Uint8Array) {
    const response = await s3.fetch(`${url.replace(/\/$/, '')}/${encodeURIComponent(name)}`, {
      method,
      body: bytes as Uint8Array<ArrayBuffer> | undefined,
      signal: AbortSignal.timeout(15 * SECOND),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    const code = /<Code>(\w+)</.exec(body.toString())?.[1] ?? response.statusText;
    // A missing bucket is a 404 too, and must not pass for a missing photo.
    if (code === 'NoSuchKey') return null;
    throw new Error(`The photo store answered ${response.status} ${code}`);
  }

  return {
    get: (name) => request('GET', name),
    put: async (name, bytes) => void (await request('PUT', name, bytes)),
    delete: async (name) => void (await request('DELETE', name)),
  };
}
