import { DomHandler, DomUtils, ElementType, parseDocument, Parser } from 'htmlparser2';
import { jsonrepair } from 'jsonrepair';

import { FileProblem } from '../problems';
import { checkDepth, jobPostingsIn, LONG_LIST, recordsIn, rowsOfRecords } from './records';
import type { Reading, SourceRow } from './table';

type XmlElement = ReturnType<typeof DomUtils.findAll>[number];
type XmlParent = Pick<XmlElement, 'children'>;

const HTML_ELEMENT = /^(p|div|br|ul|ol|h\d|b|strong|em|span)$/;

const elementsOf = ({ children }: XmlParent): XmlElement[] =>
  children.filter((node): node is XmlElement => node.type === ElementType.Tag);

/** An element as plain data: its text, or its attributes and children by name, repeats as lists. */
const dataOf = (element: XmlElement, depth: number): unknown => {
  checkDepth(depth);
  const children = elementsOf(element);
  if (children.some(({ name }) => HTML_ELEMENT.test(name))) return DomUtils.getInnerHTML(element);
  if (children.length === 0) return DomUtils.textContent(element) || (element.attribs.href ?? '');

  const fields = new Map(Object.entries(element.attribs).map(([name, value]) => [name, [value as unknown]]));
  for (const child of children) {
    const values = fields.get(child.name) ?? [];
    values.push(dataOf(child, depth + 1));
    fields.set(child.name, values);
  }
  return Object.fromEntries(
    [...fields].map(([name, values]) => [name, values.length > 1 ? values : values[0]]),
  );
};

/** Once a long run of elements proves to be the document's records, they are taken out of it as they close. */
async function* recordsOf(text: AsyncIterable<string>, { score, notes }: Reading): AsyncGenerator<unknown> {
  const recordsLeft = (): unknown[] =>
    elementsOf(handler.root).flatMap((root) => recordsIn(dataOf(root, 0), score));
  const closed: XmlElement[] = [];
  const counts = new WeakMap<XmlParent, number>();
  let list: Pick<XmlElement, 'parent' | 'name'> | undefined;
  const handler: DomHandler = new DomHandler(null, { xmlMode: true }, (element) => {
    const { parent, name } = element;
    if (list?.parent === parent && list.name === name) closed.push(element);
    if (list || !parent) return;
    counts.set(parent, (counts.get(parent) ?? 0) + 1);
    if (counts.get(parent) !== LONG_LIST) return;
    const run = elementsOf(parent).filter((each) => each.name === name);
    if (recordsLeft().length !== run.length) return;
    list = { parent, name };
    closed.push(...run);
  });

  const parser = new Parser(handler, { xmlMode: true });
  let end = '';
  for await (const piece of text) {
    parser.write(piece);
    end = (end + piece).slice(-1000);
    for (const element of closed.splice(0)) {
      DomUtils.removeElement(element);
      yield dataOf(element, 0);
    }
  }
  const [root] = elementsOf(handler.root);
  if (!root || !end.includes(`</${root.name}`)) {
    throw new FileProblem('The XML is cut short: its outermost element is never closed.');
  }
  const publisher = elementsOf(root).find(({ name }) => name === 'publisher');
  notes.publisher = publisher && DomUtils.textContent(publisher).trim();
  if (!list) yield* recordsLeft();
}

/** Job feeds, RSS and Atom. The parser reads no DTD, so no entity can expand or point outside the file. */
export const readXml = (text: AsyncIterable<string>, reading: Reading): AsyncIterable<SourceRow> =>
  rowsOfRecords(recordsOf(text, reading));

/** Sites publish these blocks with raw line breaks and stray backslashes in them. */
const parseLinkedData = (json: string): unknown => {
  try {
    return JSON.parse(jsonrepair(json));
  } catch {
    return null;
  }
};

export const readSavedPage = (html: string): AsyncIterable<SourceRow> => {
  const postings = jobPostingsIn(
    DomUtils.findAll(
      ({ attribs }) => attribs.type === 'application/ld+json',
      parseDocument(html).children,
    ).map((script) => parseLinkedData(DomUtils.textContent(script))),
  );
  if (postings.length === 0) throw new FileProblem('The page holds no readable schema.org JobPosting.');
  return rowsOfRecords(postings);
};
