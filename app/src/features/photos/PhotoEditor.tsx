import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LIMITS } from '#core/limits.ts';
import type { DemoTab } from '@/data/demo-tab';
import { useMe } from '@/data/me';
import { services } from '@/data/services';
import { openSettingsAction } from '@/features/settings/open-settings';
import { errorText } from '@/i18n/errors';
import { pickPhotos, type PhotoRequest } from '@/platform/photos';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/fields/Field';
import { Stack } from '@/ui/Stack';
import { toast } from '@/ui/toast';
import { PhotoSheet } from './PhotoSheet';
import { AddTile, Grid, PhotoTile, ProgressTile } from './tiles';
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
  const { upload, sending, failure } = useUploads();
  const [editing, setEditing] = useState<string>();
  const edited = photos.find(({ id }) => id === editing);
  const room = LIMITS.photo.perMember - photos.length;
  const canAdd = room > 0 && !sending;

  async function add(source: PhotoRequest['source'], replaces?: string) {
    const most = replaces ? 1 : room;
    const picked = await pickPhotos({ ...REDUCED, source, most });
    if (picked === 'denied') {
      return toast(t('photos.cameraDenied'), { failure: true, action: openSettingsAction() });
    }
    if (picked.length > most) toast(errorText('too_many_photos'), { failure: true });
    await upload(picked.slice(0, most), replaces);
  }

  return (
    <Stack>
      <Field
        label={t('photos.label')}
        hideLabel={photos.length === 0}
        tally={`${photos.length}/${LIMITS.photo.perMember}`}
        hint={t('photos.hint')}
        error={failure?.text ?? error}
      >
        {(described) => (
          <Grid>
            {photos.map(({ id, url }, index) =>
              sending?.replaces === id ? (
                <ProgressTile key={id} share={sending.share} />
              ) : (
                <PhotoTile
                  key={id}
                  url={url}
                  number={index + 1}
                  total={photos.length}
                  onPress={() => setEditing(id)}
                />
              ),
            )}
            {canAdd && (
              <AddTile {...described} alone={photos.length === 0} onPress={() => add('library')} />
            )}
            {room > 0 && sending && !sending.replaces && <ProgressTile share={sending.share} />}
          </Grid>
        )}
      </Field>
      {failure?.retry && (
        <Button kind="secondary" label={t('common.retry')} onPress={failure.retry} />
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
      {edited && (
        <PhotoSheet
          {...edited}
          ids={photos.map(({ id }) => id)}
          onReplace={sending ? undefined : () => add('library', edited.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Stack>
  );
}
