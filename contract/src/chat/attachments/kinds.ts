import { lazy, object } from 'yup';
import type { ISchema, Schema } from 'yup';

import { choice } from '../../platform/fields';
import { file } from './file';
import { image } from './image';
import { listing } from './listing';
import { meeting } from './meeting';
import { poll } from './poll';
import type { AttachmentRules } from './rules';

/** Every kind of attachment. The server and the app each have a table that the compiler holds to this one. */
const KINDS = { image, listing, file, meeting, poll };

export type AttachmentKind = keyof typeof KINDS;
export type Attachment<Kind extends AttachmentKind = AttachmentKind> = Parameters<
  (typeof KINDS)[Kind]['toRequest']
>[0];
export type AttachmentRequest<Kind extends AttachmentKind = AttachmentKind> = ReturnType<
  (typeof KINDS)[Kind]['toRequest']
>;
export type Upload = Extract<Attachment, { url: string }>;
export type Ballot = Extract<Attachment, { options: unknown }>;

export const rulesOf = ({ kind }: { kind: AttachmentKind }): AttachmentRules<Attachment, AttachmentRequest> =>
  KINDS[kind];

const unknownKind = object({ kind: choice(Object.keys(KINDS)) });

const unionOf = <T>(part: 'schema' | 'requestSchema'): ISchema<T> =>
  lazy((value?: { kind?: unknown } | null): Schema => {
    const found = Object.entries(KINDS).find(([kind]) => kind === value?.kind);
    return found ? found[1][part] : unknownKind;
  });

export const attachmentSchema = unionOf<Attachment>('schema');
export const attachmentRequestSchema = unionOf<AttachmentRequest>('requestSchema');

export const ofKind = <Kind extends AttachmentKind>(
  attachments: Attachment[],
  kind: Kind,
): Attachment<Kind>[] => attachments.filter((attachment) => attachment.kind === kind);

export const isUpload = (attachment: Attachment): attachment is Upload => 'url' in attachment;

export const isBallot = (attachment: Attachment): attachment is Ballot => 'options' in attachment;

export const uploadUrls = (attachments: Attachment[]): string[] =>
  attachments.filter(isUpload).map(({ url }) => url);

export const textsOf = (attachments: Attachment[]): string[] =>
  attachments.flatMap((attachment) => rulesOf(attachment).texts(attachment)).filter(Boolean);

/** What forwarding a message sends, or null if it holds something that cannot be forwarded. */
export const forwardedCopies = (attachments: Attachment[]): Attachment[] | null => {
  const copies = attachments.map((attachment) => {
    const rules = rulesOf(attachment);
    return rules.forward ? rules.forward(attachment) : attachment;
  });
  return copies.every((copy) => copy !== null) ? copies : null;
};

/** Shares attachments out, in order, among as few messages as can hold them. */
export const splitIntoMessages = (attachments: Attachment[]): Attachment[][] => {
  const messages: Attachment[][] = [];
  for (const attachment of attachments) {
    const last = messages.at(-1);
    if (last && ofKind(last, attachment.kind).length < rulesOf(attachment).maxPerMessage)
      last.push(attachment);
    else messages.push([attachment]);
  }
  return messages;
};

/** The ballot with one member's choices replaced. */
export const withVote = <Voted extends Ballot>(ballot: Voted, userId: string, chosen: number[]): Voted => ({
  ...ballot,
  options: ballot.options.map((option, index) => {
    if (option.userIds.includes(userId) === chosen.includes(index)) return option;
    const others = option.userIds.filter((id) => id !== userId);
    return { ...option, userIds: chosen.includes(index) ? [...others, userId] : others };
  }),
});
