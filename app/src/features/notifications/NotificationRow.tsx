import type { Notification } from '#core/notifications/contract.ts';
import { BadgedAvatar } from '@/ui/BadgedAvatar';
import { IconTile } from '@/ui/Icon';
import { Row, type RowProps } from '@/ui/Row';
import { lookOf } from './looks';

type Props = { notification: Notification } & Partial<RowProps>;

export function NotificationRow({ notification: { title, body, data, photoUrl }, ...row }: Props) {
  const look = { ...lookOf(data.kind), size: 48 };
  const leading = photoUrl ? <BadgedAvatar url={photoUrl} {...look} /> : <IconTile {...look} />;
  return <Row leading={leading} title={title} subtitle={body} {...row} />;
}
