import type { Upload } from '#core/contract/types.ts';

const HEADER_LINE = /^([^:]+): (.*)$/gm;

/**
 * A `fetch` for one upload that reports its progress. Fetch itself does so only for streamed
 * bodies, which React Native lacks and browsers send only over HTTP/2.
 */
export const fetchWithProgress = (file: Upload) => (request: Request) =>
  new Promise<Response>((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.upload.onprogress = ({ loaded, total }) => file.onProgress?.(total ? loaded / total : 0);
    xhr.onerror = xhr.onabort = () => reject(new Error('The upload was cut short.'));
    xhr.onload = () => {
      const headers = new Headers();
      for (const [, name = '', value = ''] of xhr.getAllResponseHeaders().matchAll(HEADER_LINE)) {
        headers.append(name.trim(), value);
      }
      resolve(new Response(xhr.responseText, { status: xhr.status, headers }));
    };
    xhr.send(file.bytes);
  });
