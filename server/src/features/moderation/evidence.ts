import { refusal } from '#core/contract/errors.ts';
import type { Evidence, QuotedMessage, Report } from '#core/moderation/contract.ts';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { freeTexts } from '#core/profile/about.ts';
import { toInstant } from '#core/time.ts';
import { glimpsePhotoId } from '#server/access/glimpses.ts';
import { requirePerson } from '#server/access/people.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { lastHeard, leadUpTo, type Heard } from '#server/features/chat/evidence.ts';
import { requireAcquaintance, requireHost, requireSender } from '#server/features/people/behind.ts';
import { findBlock } from '#server/features/people/blocks.ts';

/** What a report is about, taken through the gate as the reporter: a moderator sees no more. */
export interface Reported {
  about: Report['about'];
  targetKey: number;
  momentKey?: number;
  evidence: Evidence;
  conversation?: QuotedMessage[];
  /** The ids, clear or blurred, of the photos that the reporter could see. */
  photoIds: string[];
}

export type Gather = (ctx: Context, viewer: Viewer, id: string) => Promise<Reported>;

/** A member as the reporter knows them: by a profile or only by a name, and perhaps from one chat. */
interface Known {
  key: number;
  name: string;
  person?: Person;
  threadKey?: number;
}

async function quote(ctx: Context, viewer: Viewer, heard: Heard | undefined) {
  if (!heard) return {};
  return {
    message: { body: heard.body, sentAt: toInstant(heard.sentAt) },
    conversation: await leadUpTo(ctx, viewer, heard),
  };
}

async function aboutMember(ctx: Context, viewer: Viewer, known: Known): Promise<Reported> {
  const { key, name, person } = known;
  const { message, conversation } = await quote(ctx, viewer, await lastHeard(ctx, viewer, known));
  return {
    about: 'person',
    targetKey: key,
    evidence: { name, ...(person && freeTexts(person)), message },
    conversation,
    photoIds: person?.photos.map(({ url }) => url.slice(url.lastIndexOf('/') + 1)) ?? [],
  };
}

export const reportedPerson: Gather = async (ctx, viewer, id) => {
  // Blocking first must not cost a member their right to report.
  const block = await findBlock(ctx, viewer, 'members.id', id);
  if (block) return reportedBlocked(ctx, viewer, block.id);
  const { key, person } = await requirePerson(ctx, viewer, id);
  return aboutMember(ctx, viewer, { key, name: nameOf(person), person });
};

export const reportedBlocked: Gather = async (ctx, viewer, id) => {
  const block = await findBlock(ctx, viewer, 'blocks.id', id);
  if (!block) throw refusal('not_found');
  return aboutMember(ctx, viewer, { key: block.blockedKey, name: block.label });
};

export const reportedAcquaintance: Gather = async (ctx, viewer, id) =>
  aboutMember(ctx, viewer, await requireAcquaintance(ctx, viewer, id));

export const reportedMessage: Gather = async (ctx, viewer, id) => {
  const { key: targetKey, name, heard } = await requireSender(ctx, viewer, id);
  const { message, conversation } = await quote(ctx, viewer, heard);
  return { about: 'message', targetKey, evidence: { name, message }, conversation, photoIds: [] };
};

export const reportedMoment: Gather = async (ctx, viewer, id) => {
  const { key: targetKey, name, momentKey, moment } = await requireHost(ctx, viewer, id);
  const photoId = await glimpsePhotoId(ctx, viewer.key, targetKey);
  const photoIds = photoId ? [photoId] : [];
  return { about: 'moment', targetKey, momentKey, evidence: { name, moment }, photoIds };
};
