import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '#core/api-error.ts';
import { act } from '@/data/act';
import { failureText } from '@/i18n/errors';
import type { PickedPhoto } from '@/platform/photos';

interface Failure {
  text: string;
  /** The photos that another try may get through. */
  unsent: PickedPhoto[];
}

const mayPass = (error: unknown) =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);

/** Sends photos one after another. `progress` is that of the one under way, from 0 to 1. */
export function useUploads() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<Failure>();

  /** Gives the ids of those that arrived. */
  async function upload(photos: PickedPhoto[]) {
    const added: string[] = [];
    setFailure(undefined);
    for (const [index, prepare] of photos.entries()) {
      setProgress(0);
      try {
        const file = { ...(await prepare()), onProgress: setProgress };
        added.push((await act('POST /me/photos', { file })).id);
      } catch (error) {
        const text = error instanceof ApiError ? failureText(error) : t('photos.unreadable');
        setFailure({ text, unsent: mayPass(error) ? photos.slice(index) : [] });
        if (mayPass(error)) break;
      }
    }
    setProgress(undefined);
    return added;
  }

  return { upload, progress, failure };
}
