import { CLIENT_FRAMES } from '@student-career/contract/chat/frames';
import type { ClientFrame } from '@student-career/contract/chat/frames';
import {
  MAX_CLIENT_ID_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_POSITION,
} from '@student-career/contract/chat/messages';
import { UUID_PATTERN } from '@student-career/contract/platform/fields';

import { checkShape, parseInput } from '../../platform/http/input';
import { Refusal } from '../../platform/refusal';

export type Unchecked = Record<string, unknown> | null;

export const readJson = (text: string): Unchecked => {
  try {
    return JSON.parse(text) as Unchecked;
  } catch {
    return null;
  }
};

const isTidy = (value: unknown, limit: number): boolean =>
  typeof value === 'string' && value !== '' && value.length <= limit && value === value.trim();

/**
 * Nearly every frame is bare text or a receipt, which its schema would hand back unchanged, at a tenth of a busy
 * server's time. This recognises those. Whatever it is unsure of goes to the schema, and a test keeps the two alike.
 */
export const isPlainFrame = (input: Unchecked): input is ClientFrame => {
  const { type, conversationId: id, ...rest } = input ?? {};
  if (typeof id !== 'string' || !UUID_PATTERN.test(id) || id !== id.toLowerCase()) return false;
  if (type === 'send') {
    const { text, clientId, mentions = [], ...others } = rest;
    const isBare = Object.keys(others).length === 0 && Array.isArray(mentions) && mentions.length === 0;
    return isBare && isTidy(text, MAX_MESSAGE_LENGTH) && isTidy(clientId, MAX_CLIENT_ID_LENGTH);
  }
  const { seq, ...others } = rest;
  const isPosition = typeof seq === 'number' && Number.isInteger(seq) && seq >= 0 && seq <= MAX_POSITION;
  return (type === 'delivered' || type === 'read') && isPosition && Object.keys(others).length === 0;
};

export const parseFrame = (input: Unchecked): ClientFrame => {
  checkShape(input);
  if (isPlainFrame(input)) return input;
  const type = input?.type;
  if (typeof type !== 'string' || !Object.hasOwn(CLIENT_FRAMES, type)) {
    const types = Object.keys(CLIENT_FRAMES).join(', ');
    throw new Refusal('INVALID_INPUT', `A frame is a JSON object whose type is one of: ${types}.`);
  }
  return parseInput<ClientFrame>(CLIENT_FRAMES[type as ClientFrame['type']], input);
};
