import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Activity } from '#core/moments/activities.ts';
import { POSTER_VIEWS, posterOf, skyAt } from '#core/moments/poster/poster.ts';
import { radius } from '@/ui/tokens';

interface Props {
  activity: Activity;
  /** The start at the place, such as `19:00`, which sets the sky. */
  time: string;
  height: number;
  /** Only the emblem, to lead a row. */
  square?: boolean;
  faded?: boolean;
}

export const Poster = memo(function Poster({ activity, time, height, square, faded }: Props) {
  return (
    <View
      aria-hidden
      style={{
        height,
        width: square ? height : '100%',
        borderRadius: square ? radius.card : radius.sheet,
        overflow: 'hidden',
        opacity: faded ? 0.45 : 1,
      }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={POSTER_VIEWS[square ? 'square' : 'wide']}
        preserveAspectRatio="xMidYMid slice"
      >
        {posterOf(activity, skyAt(time)).map((shape, layer) => (
          <Path key={layer} {...shape} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
    </View>
  );
});
