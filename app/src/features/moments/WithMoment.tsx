import type { ReactNode } from 'react';
import type { Moment } from '#core/moments/contract.ts';
import { Screen } from '@/ui/Screen';
import { Unloaded } from '@/ui/Unloaded';
import { useMoment } from './use-moment';

interface Props {
  /** Of the screen that shows until the Moment is there. */
  title: string;
  children: (moment: Moment) => ReactNode;
}

export function WithMoment({ title, children }: Props) {
  const { data, error, refetch } = useMoment();
  if (data) return children(data);
  return (
    <Screen title={title} back="/moments">
      <Unloaded error={error} retry={refetch} />
    </Screen>
  );
}
