import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { LIMITS } from '#core/limits.ts';
import { act } from '@/data/act';
import type { DemoTab } from '@/data/demo-tab';
import { useMe } from '@/data/me';
import { services } from '@/data/services';
import { errorText } from '@/i18n/errors';
import { pickPhotos, type PhotoRequest } from '@/platform/photos';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/fields/Field';
import { Stack } from '@/ui/Stack';
import { toast } from '@/ui/toast';
import { PhotoSheet } from './PhotoSheet';
import { AddTile, FreeTile, Grid, PhotoTile, ProgressTile } from './tiles';
import { useUploads } from './use-uploads';

const REDUCED = { longestSide: 1600, quality: 0.85 };

const sampleFrom = (demo: DemoTab) => async () => {
  const bytes = await demo.samplePhoto();
  return { bytes, type: bytes.type };
};

/** The member's own photos. Each change is saved at once. */
export function PhotoEditor({ error }: { error?: string }) {
  const { t } = useTranslation();
  const { demo } = services;
  const { photos } = useMe();
  const { upload, progress, failure } = useUploads();
  const [editing, setEditing] = useState<string>();
  const ids = photos.map(({ id }) => id);
  const room = LIMITS.photo.perMember - photos.length;
  const canAdd = room > 0 && progress === undefined;

  async function add(source: PhotoRequest['source'], most = room) {
    const picked = await pickPhotos({ ...REDUCED, source, most });
    if (picked === 'denied') {
      const action = { label: t('presence.openSettings'), onPress: () => Linking.openSettings() };
      toast(t('photos.cameraDenied'), { failure: true, action });
      return [];
    }
    if (picked.length > most) toast(errorText('too_many_photos'), { failure: true });
    return upload(picked.slice(0, most));
  }

  /** The old photo goes last, so that a failure on the way loses nothing. */
  async function replace(old: string) {
    const [added] = await add('library', 1);
    if (!added) return;
    const order = [...ids.map((id) => (id === old ? added : id)), old];
    await services.data.call('PUT /me/photos/order', { body: { ids: order } });
    await act('DELETE /me/photos/:id', { params: { id: old } });
  }

  return (
    <Stack>
      <Field label={t('photos.label')} hint={t('photos.hint')} error={failure?.text ?? error}>
        <Grid>
          {photos.map(({ id, url }, index) => (
            <PhotoTile
              key={id}
              url={url}
              number={index + 1}
              total={photos.length}
              onPress={() => setEditing(id)}
            />
          ))}
          {canAdd && <AddTile onPress={() => add('library')} />}
          {room > 0 && progress !== undefined && <ProgressTile share={progress} />}
          {Array.from({ length: room - 1 }, (_, index) => (
            <FreeTile key={index} />
          ))}
        </Grid>
      </Field>
      {canAdd && !!failure?.unsent.length && (
        <Button kind="secondary" label={t('common.retry')} onPress={() => upload(failure.unsent)} />
      )}
      {canAdd && Platform.OS !== 'web' && (
        <Button
          kind="secondary"
          icon={Camera}
          label={t('photos.take')}
          onPress={() => add('camera')}
        />
      )}
      {canAdd && demo && (
        <Button
          kind="secondary"
          icon={Sparkles}
          label={t('photos.sample')}
          onPress={() => upload([sampleFrom(demo)])}
        />
      )}
      {editing !== undefined && ids.includes(editing) && (
        <PhotoSheet
          id={editing}
          ids={ids}
          onReplace={canAdd ? () => replace(editing) : undefined}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Stack>
  );
}
