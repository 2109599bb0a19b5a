import { MINUTE } from '#core/time.ts';
import type { NamedFile } from './save-file.ts';

export async function saveFile({ bytes, name, type }: NamedFile) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the file only once the member has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
