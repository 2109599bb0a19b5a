import type { ComponentRef, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref: Ref<ComponentRef<typeof View>>;
}

/** Holds one row of a FlashList. A phone's screen reader orders rows by where they are drawn. */
export const ListCell = ({ index: _index, ...view }: Props) => <View {...view} />;
