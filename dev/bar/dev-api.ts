const KEY = 'demo.key';

// Off loopback the demo prints a link with its key. Every tab of this browser then shares it.
const linked = new URLSearchParams(location.search).get('key');
if (linked) localStorage.setItem(KEY, linked);

/** Calls a route that only the demo has. A refusal throws its code. */
export async function callDemo(path: string, body?: object): Promise<Response> {
  const response = await fetch(`/api/dev/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', 'x-demo-key': localStorage.getItem(KEY) ?? '' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(((await response.json()) as { code: string }).code);
  return response;
}

export const askDemo = async <Answer>(path: string, body?: object) =>
  (await (await callDemo(path, body)).json()) as Answer;
