import { CLIENT_FRAMES } from '@student-career/contract/chat/frames';
import type { ClientFrame } from '@student-career/contract/chat/frames';

import { queryParser } from '../../platform/http/input';
import { Refusal } from '../../platform/refusal';

export type Unchecked = Record<string, unknown> | null;

export const readJson = (text: string): Unchecked => {
  try {
    return JSON.parse(text) as Unchecked;
  } catch {
    return null;
  }
};

const PARSERS = new Map(Object.entries(CLIENT_FRAMES).map(([type, schema]) => [type, queryParser(schema)]));

export const parseFrame = (input: Unchecked): ClientFrame => {
  const parse = typeof input?.type === 'string' && PARSERS.get(input.type);
  if (!input || !parse) {
    const types = [...PARSERS.keys()].join(', ');
    throw new Refusal('INVALID_INPUT', `A frame is a JSON object whose type is one of: ${types}.`);
  }
  return parse(input) as ClientFrame;
};
