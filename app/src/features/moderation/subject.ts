import type { ReportReason } from '#core/moderation/reports.ts';
import { act } from '@/data/act';
import { services } from '@/data/services';

/** What a member blocks or reports. `name` is the member behind it, as the viewer knows them. */
export type Subject = { id: string; name?: string } & (
  | { kind: 'person' | 'moment' }
  /** With no `personId` the sender is out of sight, and can be reported but not blocked. */
  | { kind: 'message'; personId?: string | null }
);

const REPORT_ROUTES = {
  person: 'POST /people/:id/report',
  message: 'POST /messages/:id/report',
  moment: 'POST /moments/:id/report',
} as const;

export const report = ({ kind, id }: Subject, body: { reason: ReportReason; note: string }) =>
  services.data.call(REPORT_ROUTES[kind], { params: { id }, body });

/** How to block the member behind a subject, where that can be done. */
export function blockerOf(subject: Subject) {
  const id = subject.kind === 'message' ? subject.personId : subject.id;
  if (!id) return undefined;
  const route = subject.kind === 'moment' ? 'PUT /moments/:id/block' : 'PUT /people/:id/block';
  return () => act(route, { params: { id } });
}
