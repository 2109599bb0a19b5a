import type { ReportReason } from '#core/moderation/reports.ts';
import { act } from '@/data/act';
import { services } from '@/data/services';

const PATHS = { person: 'people', message: 'messages', moment: 'moments' } as const;

/** What a member blocks or reports. */
export interface Subject {
  kind: keyof typeof PATHS;
  id: string;
  /** The member behind it, as the viewer knows them. */
  name?: string;
}

export const report = ({ kind, id }: Subject, body: { reason: ReportReason; note: string }) =>
  services.data.call(`POST /${PATHS[kind]}/:id/report`, { params: { id }, body });

export const blockBehind = ({ kind, id }: Subject) =>
  act(`PUT /${PATHS[kind]}/:id/block`, { params: { id } });
