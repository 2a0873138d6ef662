import type { Schema } from 'yup';

/** What the server and the app both need to know about one kind of attachment. */
export interface AttachmentRules<Attachment, Request> {
  /** As it is stored and shown. A `url` names an upload, and `options` are what members vote on. */
  schema: Schema<Attachment>;
  /** As it is sent. The server fills in the rest. */
  requestSchema: Schema<Request>;
  maxPerMessage: number;
  toRequest(attachment: Attachment): Request;
  /** A few words for the inbox, a quote or an alert. `count` is how many of its kind the message has. */
  preview(attachment: Attachment, count: number): string;
  /** What search finds it by, and what a moderator reads when it is reported. */
  texts(attachment: Attachment): string[];
  /** What forwarding sends, or null if it cannot be forwarded. Left out, it is forwarded as it is. */
  forward?(attachment: Attachment): Attachment | null;
}
