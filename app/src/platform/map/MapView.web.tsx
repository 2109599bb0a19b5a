import { lazy, Suspense } from 'react';
import { useTheme } from '@/ui/theme';
import { PlainMap } from './PlainMap';
import type { MapProps } from './types';

const hasWebGl = () => !!document.createElement('canvas').getContext('webgl2');

/** MapLibre is half the app's weight, so it is fetched with the first map. Offline, that can fail. */
const Engine = lazy(async () => {
  const libre = hasWebGl() ? await import('./LibreMap').catch(() => undefined) : undefined;
  return { default: libre?.LibreMap ?? PlainMap };
});

export function MapView(props: MapProps) {
  const { colors } = useTheme();
  const { lat, lng } = props.camera.centre;
  return (
    <div
      data-centre={`${lat},${lng}`}
      style={{ position: 'absolute', inset: 0, background: colors.land }}
    >
      <Suspense fallback={<div aria-busy style={{ height: '100%' }} />}>
        <Engine {...props} />
      </Suspense>
    </div>
  );
}
