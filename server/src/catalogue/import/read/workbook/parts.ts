import { unzipSync } from 'fflate';
import { Parser } from 'htmlparser2';

import { FileProblem } from '../../problems';
import { inChunks } from '../decode';
import { checkUnpackedSize } from '../table';
import type { Limits } from '../table';

/** A workbook's XML files, by their paths in it. */
export type Parts = Record<string, Uint8Array | undefined>;

export interface Element {
  /** Without its namespace's prefix, as are the attributes. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: Element[];
  text: string;
}

export const unreadable = (): FileProblem =>
  new FileProblem('This is not a readable .xlsx workbook. Save it again as .xlsx or CSV.');

export const unpack = (bytes: Uint8Array, limits: Limits): Parts => {
  let total = 0;
  try {
    return unzipSync(bytes, {
      filter: ({ name, size, originalSize }) => {
        const isXml = /\.(xml|rels)$/.test(name);
        if (isXml) checkUnpackedSize((total += Math.max(size, originalSize)), limits);
        return isXml;
      },
    });
  } catch (error) {
    throw error instanceof FileProblem ? error : unreadable();
  }
};

const unprefixed = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Streams the elements that have one of these names, so that a part is never held as one tree. */
export function* elementsIn(part: Uint8Array = new Uint8Array(), ...names: string[]): Generator<Element> {
  const open: Element[] = [];
  const closed: Element[] = [];
  const onopentag = (tag: string, attributes: Element['attributes']): void => {
    const element = { name: unprefixed(tag), attributes, children: [], text: '' };
    if (open.length === 0 && !names.includes(element.name)) return;
    for (const name in attributes) attributes[unprefixed(name)] ??= attributes[name];
    open.at(-1)?.children.push(element);
    open.push(element);
  };
  const ontext = (text: string): void => {
    const element = open.at(-1);
    if (element) element.text += text;
  };
  const onclosetag = (): void => {
    const element = open.pop();
    if (element && open.length === 0) closed.push(element);
  };
  const parser = new Parser({ onopentag, ontext, onclosetag }, { xmlMode: true });
  const decoder = new TextDecoder();
  for (const chunk of inChunks(part)) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield* closed.splice(0);
  }
}

export const childOf = ({ children }: Element, wanted: string): Element | undefined =>
  children.find(({ name }) => name === wanted);

/** What a part refers to, by id: other parts and web addresses. */
export const targetsOf = (parts: Parts, path: string): Map<string | undefined, string> =>
  new Map(
    Array.from(
      elementsIn(parts[path.replace(/[^/]+$/, '_rels/$&.rels')], 'Relationship'),
      ({ attributes }) => [attributes.Id, attributes.Target ?? ''],
    ),
  );
