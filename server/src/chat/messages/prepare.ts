import type { Interview, NewMessage, Proposal } from '@student-career/contract/chat/messages';

import { readSummaries } from '../../catalogue/listings/summaries';
import type { Context } from '../../platform/context';
import { notFound, Refusal } from '../../platform/refusal';
import { readSharedApplications } from '../conversations/applications';
import { sharesImage } from '../images';
import type { Content } from '../log';
import { isReadableBy } from './select';

export interface Sender {
  conversationId: string;
  authorId: string;
}

export type PreparedMessage = Sender & Content;

const attachImage = async (ctx: Context, { authorId }: Sender, url: string): Promise<Content> => {
  const image = await ctx.db
    .selectFrom('media')
    .select(['ownerId', 'isPublic', 'width', 'height'])
    .where((eb) => eb.and({ url, type: 'image' }))
    .executeTakeFirst();
  // Not every image that they can read: a CV that they were sent is not theirs to pass on.
  if (!image || !(image.ownerId === authorId || image.isPublic || (await sharesImage(ctx, authorId, url)))) {
    throw new Refusal('INVALID_INPUT', 'Attach an image that you have uploaded or were sent.');
  }
  const { width, height } = image;
  return { imageUrl: url, imageSize: width && height ? { width, height } : null };
};

const attachListing = async (ctx: Context, { authorId }: Sender, id: string): Promise<Content['listing']> => {
  const listing = (await readSummaries(ctx, authorId, [id])).get(id);
  if (!listing) throw notFound('listing')();
  return { id, title: listing.title, orgName: listing.orgName };
};

const proposeInterview = async (ctx: Context, sender: Sender, proposal: Proposal): Promise<Interview> => {
  const application = (await readSharedApplications(ctx, sender.authorId, [sender.conversationId])).find(
    ({ id, applicantId, status }) =>
      id === proposal.applicationId && applicantId !== sender.authorId && status !== 'withdrawn',
  );
  if (!application) throw new Refusal('FORBIDDEN', 'You can propose an interview only to your applicant.');
  const slots = [...new Set(proposal.slots.map((slot) => new Date(slot).toJSON()))].sort();
  if (!slots.every((slot) => new Date(slot) > ctx.now())) {
    throw new Refusal('INVALID_INPUT', 'Offer times that are still to come.');
  }
  return { ...proposal, slots, title: application.title, orgName: application.orgName, picked: null };
};

const findOriginal = async (
  ctx: Context,
  { conversationId, authorId }: Sender,
  id: string,
): Promise<number> => {
  const { seq } = await ctx.db
    .selectFrom('messages')
    .select('seq')
    .where((eb) => eb.and({ id, conversationId }))
    .where('line', 'is', null)
    .where(isReadableBy(authorId))
    .executeTakeFirstOrThrow(notFound('message'));
  return seq;
};

export const membersAmong = async (
  ctx: Context,
  conversationId: string,
  ids: string[] = [],
): Promise<string[]> => {
  if (ids.length === 0) return [];
  const members = await ctx.db
    .selectFrom('members')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', ids)
    .execute();
  return members.map((member) => member.userId);
};

export const emptyMessage = (): Refusal => new Refusal('INVALID_INPUT', 'Write a message first.');

/** Checks what a message refers to. Plain text needs no query. Membership is checked when it is stored. */
export const prepareMessage = async (
  ctx: Context,
  sender: Sender,
  given: NewMessage,
): Promise<PreparedMessage> => {
  const { text, imageUrl, listingId, interview, replyToId, clientId, forwarded } = given;
  if (!text && !imageUrl && !listingId && !interview) throw emptyMessage();
  return {
    conversationId: sender.conversationId,
    authorId: sender.authorId,
    clientId,
    forwarded,
    text: text ?? '',
    mentions: await membersAmong(ctx, sender.conversationId, given.mentions),
    ...(imageUrl && (await attachImage(ctx, sender, imageUrl))),
    ...(listingId && { listing: await attachListing(ctx, sender, listingId) }),
    ...(interview && { interview: await proposeInterview(ctx, sender, interview) }),
    ...(replyToId && { replyToSeq: await findOriginal(ctx, sender, replyToId) }),
  };
};
