import { DomUtils, ElementType, parseDocument } from 'htmlparser2';
import { jsonrepair } from 'jsonrepair';

import { FileProblem } from '../problems';
import { checkDepth, jobPostingsIn, tableOfDocument } from './records';
import type { Limits, SourceTable } from './table';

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

/** Job feeds, RSS and Atom. The parser reads no DTD, so no entity can expand or point outside the file. */
export const readXml = (text: string, limits: Limits): SourceTable => {
  const [root] = elementsOf(parseDocument(text, { xmlMode: true }));
  if (!root || !text.slice(-1000).includes(`</${root.name}`)) {
    throw new FileProblem('The XML is cut short: its outermost element is never closed.');
  }
  const publisher = elementsOf(root).find(({ name }) => name === 'publisher');
  return {
    ...tableOfDocument(dataOf(root, 0), limits),
    publisher: publisher && DomUtils.textContent(publisher).trim(),
  };
};

/** Sites publish these blocks with raw line breaks and stray backslashes in them. */
const parseLinkedData = (json: string): unknown => {
  try {
    return JSON.parse(jsonrepair(json));
  } catch {
    return null;
  }
};

export const readSavedPage = (html: string, limits: Limits): SourceTable => {
  const postings = jobPostingsIn(
    DomUtils.findAll(
      ({ attribs }) => attribs.type === 'application/ld+json',
      parseDocument(html).children,
    ).map((script) => parseLinkedData(DomUtils.textContent(script))),
  );
  if (postings.length === 0) throw new FileProblem('The page holds no readable schema.org JobPosting.');
  return tableOfDocument(postings, limits);
};
