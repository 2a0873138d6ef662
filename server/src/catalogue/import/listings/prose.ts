import { importedMarkdown } from '../../markdown/imported';
import { tellingWordsOf } from '../columns/match';
import type { Cell, MappedRow } from '../columns/row';
import { oneLine } from '../text';

/** Columns whose names say nothing that would serve as a heading. */
const UNTITLED = /^(section|additional|lists content|descriptions .*|)$/;
const HEADINGS: Record<string, string> = { inclusion: 'What it covers' };

const headingOf = ({ column }: Cell): string => {
  const name = tellingWordsOf(column)
    .join(' ')
    .replace(/ text$/, '');
  return UNTITLED.test(name) ? '' : (HEADINGS[name] ?? name.charAt(0).toUpperCase() + name.slice(1));
};

/** A column such as Responsibilities holds one point a line. */
const asList = (markdown: string): string =>
  markdown.includes('\n') && !/\n\n|^(- |#|\d+\. )/m.test(markdown)
    ? markdown.replace(/^/gm, '- ')
    : markdown;

const section = (heading: string, source: string): string => {
  const body = asList(importedMarkdown(source));
  return body && heading ? `${importedMarkdown(`<h3>${heading}</h3>`)}\n\n${body}` : body;
};

const joined = (parts: string[]): string => parts.filter(Boolean).join('\n\n');

export const descriptionOf = (row: MappedRow): string => {
  const titles = row.cells('sectionTitle')[0];
  const parentOf = ({ column }: Cell): string => column.slice(0, column.lastIndexOf('.') + 1);
  const sections = row.cells('section').map((cell) => {
    const isTitled = titles && parentOf(titles) === parentOf(cell);
    const parts = isTitled
      ? cell.values.map((body, at) => section(oneLine(titles.values[at] ?? ''), body))
      : [section(headingOf(cell), cell.values.join('\n'))];
    return { text: joined(parts), closes: !isTitled && !headingOf(cell) };
  });
  return joined([
    importedMarkdown(row.cells('description')[0]?.values.join('\n\n') ?? ''),
    ...sections.sort((a, b) => Number(a.closes) - Number(b.closes)).map(({ text }) => text),
  ]);
};

/** Several columns of requirements each keep their name as a heading. */
export const requirementsOf = (row: MappedRow): string => {
  const cells = row.cells('requirements');
  const needsHeading = (cell: Cell): boolean => cells.length > 1 || /prefer/i.test(cell.column);
  return joined(
    cells.map((cell) => section(needsHeading(cell) ? headingOf(cell) : '', cell.values.join('\n'))),
  );
};
