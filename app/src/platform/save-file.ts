import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface NamedFile {
  bytes: Uint8Array<ArrayBuffer>;
  name: string;
  type: string;
}

/** Hands a file to the share sheet, from which the member saves it or opens it in another app. */
export async function saveFile({ bytes, name, type }: NamedFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}
