import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!('share' in navigator)) {
    await setStringAsync(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // The member closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
