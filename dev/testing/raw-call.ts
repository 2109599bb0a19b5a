import type { RouteKey } from '#core/contract/types.ts';

/** Like a route's input, but with nothing checked. A `file` is sent as it is. */
export interface RawInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: { bytes: Uint8Array<ArrayBuffer> | string; type: string };
}

const asText = (value: unknown) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value ?? null);

/** Calls a route with no client between, and gives whatever comes back. */
export async function rawCall(
  url: string,
  token: string | undefined,
  route: RouteKey,
  input: RawInput = {},
) {
  const { params = {}, query = {}, body } = input;
  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(asText(params[name])),
  );
  const search = new URLSearchParams();
  for (const [name, values] of Object.entries(query)) {
    for (const value of [values].flat())
      if (value !== undefined) search.append(name, asText(value));
  }
  const file =
    input.file ??
    (body === undefined ? undefined : { bytes: JSON.stringify(body), type: 'application/json' });
  const response = await fetch(`${url}/api${path}?${search}`, {
    method,
    body: file?.bytes,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(file && { 'content-type': file.type }),
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { ok: response.ok, status: response.status, headers: response.headers, bytes };
}

export type RawAnswer = Awaited<ReturnType<typeof rawCall>>;
