import { useEffect, useState } from 'react';
import type { PictureProps } from './Picture';

const cover = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** An `img` sends cookies but no headers, so a picture that needs some is fetched first. */
function useAddress(source: PictureProps['source']) {
  const [fetched, setFetched] = useState<{ source: object; address: string }>();

  useEffect(() => {
    if (!source.headers) return;
    const leaving = new AbortController();
    const { signal } = leaving;
    fetch(source.uri, { headers: source.headers, signal })
      .then(async (response) => {
        const address = URL.createObjectURL(await response.blob());
        signal.addEventListener('abort', () => URL.revokeObjectURL(address));
        setFetched({ source, address });
      })
      // What lies under the picture stands in for it.
      .catch(() => {});
    return () => leaving.abort();
  }, [source]);

  if (!source.headers) return source.uri;
  return fetched?.source === source ? fetched.address : undefined;
}

export function Picture({ source, label }: PictureProps) {
  const address = useAddress(source);
  const [broken, setBroken] = useState<string>();
  if (!address || address === broken) return null;
  // Keyed, or a reused row would show its last face until the next has loaded.
  return (
    <img key={address} src={address} alt={label} style={cover} onError={() => setBroken(address)} />
  );
}

/** The server has browsers ask again for each photo. */
export const forgetPictures = () => Promise.resolve();
