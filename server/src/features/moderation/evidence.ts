import { refusal } from '#core/contract/errors.ts';
import type { Evidence, Report } from '#core/moderation/contract.ts';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { toInstant } from '#core/time.ts';
import { glimpsePhotoId, loadGlimpses } from '#server/access/glimpses.ts';
import { loadPeople, requirePerson } from '#server/access/people.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { messageEvidence } from '#server/features/chat/messages.ts';
import { momentEvidence } from '#server/features/moments/safety.ts';
import { findBlock } from '#server/features/people/blocks.ts';

/** What a report is about, taken through the gate as the reporter: a moderator sees no more. */
export interface Reported {
  about: Report['about'];
  targetKey: number;
  momentKey?: number;
  evidence: Evidence;
  /** The ids, clear or blurred, of the photos that the reporter could see. */
  photoIds: string[];
}

type Gather = (ctx: Context, viewer: Viewer, id: string) => Promise<Reported>;

const profileOf = (person: Person) => ({
  evidence: { name: nameOf(person), bio: person.bio },
  photoIds: person.photos.map(({ url }) => url.slice(url.lastIndexOf('/') + 1)),
});

export const reportedPerson: Gather = async (ctx, viewer, id) => {
  // Blocking first must not cost a member their right to report.
  const block = await findBlock(ctx, viewer, id);
  if (block)
    return {
      about: 'person',
      targetKey: block.blockedKey,
      evidence: { name: block.label },
      photoIds: [],
    };
  const { key, person } = await requirePerson(ctx, viewer, id);
  return { about: 'person', targetKey: key, ...profileOf(person) };
};

export const reportedMessage: Gather = async (ctx, viewer, id) => {
  const { senderKey, body, sentAt } = await messageEvidence(ctx, viewer, id);
  const sender = (await loadPeople(ctx, viewer.key, [senderKey])).get(senderKey);
  const evidence = { name: sender && nameOf(sender), message: { body, sentAt: toInstant(sentAt) } };
  return { about: 'message', targetKey: senderKey, evidence, photoIds: [] };
};

export const reportedMoment: Gather = async (ctx, viewer, id) => {
  const { key, hostKey, title, placeName } = await momentEvidence(ctx, viewer, id);
  const [found] = await loadGlimpses(ctx, viewer.key, [hostKey]);
  if (!found) throw refusal('not_found');
  const [targetKey, { firstName }] = found;
  const photoId = await glimpsePhotoId(ctx, viewer.key, targetKey);
  const evidence = { name: firstName, moment: { title, placeName } };
  return {
    about: 'moment',
    targetKey,
    momentKey: key,
    evidence,
    photoIds: photoId ? [photoId] : [],
  };
};
