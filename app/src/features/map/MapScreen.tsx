import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Point } from '#core/geo.ts';
import { PARIS } from '#core/places/paris.ts';
import { SECOND } from '#core/time.ts';
import { useNow } from '@/data/now';
import { useRead } from '@/data/read';
import { ringsAround } from '@/features/places/distances';
import { TownMap } from '@/features/places/TownMap';
import { useBrowsePoint, usePosition } from '@/features/presence/use-position';
import { ZOOMS } from '@/platform/map/types';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { makeStyles, useWide } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { arrange } from './arrange';
import { ListBar } from './ListBar';
import { MapList } from './MapList';
import { MapControls, MapNotices } from './MapOverlay';
import { MapStatus } from './MapStatus';
import { dotMarker, ownMarker, pinMarker } from './markers';
import { NOTHING, type Nearby } from './nearby';
import { useCamera } from './use-camera';

/** No hint says that a dot has moved. */
const REFRESH_MS = 15 * SECOND;
/** A tap on a larger group zooms in on it instead of listing it. */
const MOST_LISTED = 10;

export function MapScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const now = useNow();
  const focused = useIsFocused();
  const { point, source } = usePosition();
  const home = point ?? PARIS;
  const located = source === 'device';
  const own = located ? point : null;
  const origin = { point: home, located };
  const view = useCamera(home);
  const { camera } = view;
  const around = useBrowsePoint(view.around) ?? view.around;
  const read = useRead(
    'GET /map',
    { query: around },
    { enabled: focused, keepPrevious: true, staleTime: 0, refetchInterval: REFRESH_MS },
  );

  const [sheet, setSheet] = useState<{ title: string; group?: Nearby }>();
  if (sheet && !focused) setSheet(undefined);

  const zoom = Math.floor(camera.zoom + 0.01);
  const { dots, pins } = useMemo(
    () => arrange(read.data ?? NOTHING, own, { centre: around, zoom }),
    [read.data, own, around, zoom],
  );
  const opener = (kind: keyof Nearby, group: { point: Point; items: unknown[] }) => () => {
    const count = group.items.length;
    if (count > MOST_LISTED && zoom + 2 <= ZOOMS.max)
      view.move({ centre: group.point, zoom: zoom + 2 });
    else
      setSheet({ title: t(`map.${kind}`, { count }), group: { ...NOTHING, [kind]: group.items } });
  };
  const markers = [
    ...pins.map((group) => pinMarker(group, now, opener('moments', group))),
    ...dots.map((group) => dotMarker(group, origin, opener('people', group))),
    ...(own ? [ownMarker(own)] : []),
  ];
  const list = <Loaded read={read}>{(nearby) => <MapList nearby={nearby} from={origin} />}</Loaded>;

  return (
    <Screen layout="bare" title={t('common.tabs.map')}>
      <View style={wide ? styles.beside : styles.below}>
        {wide ? (
          <ScrollView style={styles.aside}>
            <Text variant="display" level={2} style={styles.heading}>
              {t('map.list.title')}
            </Text>
            {list}
          </ScrollView>
        ) : (
          <ListBar nearby={read.data} onOpen={() => setSheet({ title: t('map.list.title') })} />
        )}
        <View style={styles.map}>
          <MapNotices brief={view.exploring}>
            <MapStatus read={read} />
          </MapNotices>
          <MapControls view={view} located={located} />
          <TownMap
            label={t('map.label')}
            camera={camera}
            onMove={view.move}
            markers={markers}
            rings={ringsAround(home, located ? 'walk' : 'distance')}
            namesAround={around}
          />
        </View>
      </View>
      {sheet && (
        <Sheet title={sheet.title} onClose={() => setSheet(undefined)}>
          <View style={styles.edgeToEdge}>
            {sheet.group ? <MapList untitled nearby={sheet.group} from={origin} /> : list}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  beside: { flex: 1, flexDirection: 'row' },
  // The keyboard and a screen reader come to the list before the map.
  below: { flex: 1, flexDirection: 'column-reverse' },
  aside: {
    flexGrow: 0,
    width: '42%',
    maxWidth: 380,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
  heading: { padding: space.lg, paddingTop: space.xl },
  map: { flex: 1, backgroundColor: colors.land },
  edgeToEdge: { marginHorizontal: -space.lg },
}));
