import type { ReactNode } from 'react';
import type { Read } from '@/data/read';
import { Unloaded } from './Unloaded';

interface Props<Answer> {
  read: Read<Answer>;
  children: (answer: Answer) => ReactNode;
}

export function Loaded<Answer>({ read, children }: Props<Answer>) {
  if (read.data === undefined) return <Unloaded error={read.error} retry={read.refetch} />;
  return children(read.data);
}
