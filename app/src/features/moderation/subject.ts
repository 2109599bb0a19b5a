import type { ReportReason } from '#core/moderation/reports.ts';
import { act } from '@/data/act';
import { services } from '@/data/services';

const PATHS = {
  person: 'people',
  message: 'messages',
  moment: 'moments',
  acquaintance: 'acquaintances',
  block: 'blocks',
} as const;

/** What a member blocks or reports. */
export interface Subject {
  kind: Exclude<keyof typeof PATHS, 'block'>;
  id: string;
  /** The member behind it, as the viewer knows them. */
  name?: string;
}

/** An entry of the blocked list can only be reported. */
export type Reportable = Omit<Subject, 'kind'> & { kind: keyof typeof PATHS };

export const report = ({ kind, id }: Reportable, body: { reason: ReportReason; note: string }) =>
  services.data.call(`POST /${PATHS[kind]}/:id/report`, { params: { id }, body });

export const blockBehind = ({ kind, id }: Subject) =>
  act(`PUT /${PATHS[kind]}/:id/block`, { params: { id } });
