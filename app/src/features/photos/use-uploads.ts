import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, isWorthRetrying } from '#core/api-error.ts';
import { act } from '@/data/act';
import { failureText } from '@/i18n/errors';
import type { PickedPhoto } from '@/platform/photos';

interface Sending {
  /** From 0 to 1. */
  share: number;
  replaces: string | undefined;
}

interface Failure {
  text: string;
  /** Sends what is left, if another try may get it through. */
  retry?: () => Promise<void>;
}

/** Sends photos one after another, or one in the place of the photo that it `replaces`. */
export function useUploads() {
  const { t } = useTranslation();
  const [sending, setSending] = useState<Sending>();
  const [failure, setFailure] = useState<Failure>();

  async function upload(photos: PickedPhoto[], replaces?: string) {
    const onProgress = (share: number) => setSending({ share, replaces });
    setFailure(undefined);
    for (const [index, prepare] of photos.entries()) {
      onProgress(0);
      try {
        const file = { ...(await prepare()), onProgress };
        await act('POST /me/photos', { file, query: { replaces } });
      } catch (error) {
        const text = error instanceof ApiError ? failureText(error) : t('photos.unreadable');
        const retry = isWorthRetrying(error)
          ? () => upload(photos.slice(index), replaces)
          : undefined;
        setFailure({ text, retry });
        if (retry) break;
      }
    }
    setSending(undefined);
  }

  return { upload, sending, failure };
}
