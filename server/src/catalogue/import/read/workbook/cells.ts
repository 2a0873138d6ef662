import { DAY_MS } from '@student-career/contract/platform/time';

import { childOf, elementsIn } from './parts';
import type { Element, Parts } from './parts';

type NumberFormat = (value: number) => string;

/** The formats that a workbook may use without defining them, and that are dates (ECMA-376, 18.8.30). */
const BUILT_IN_DATE = /^(1[4-7]|22|2[7-9]|3[016]|5[0-478])$/;
/** What a format shows beside the figures: a currency as in [$€-2], quoted or escaped text, or a bare symbol. */
const LITERAL = /\[\$([^\]-]*)[^\]]*\]|\[[^\]]*\]|"([^"]*)"|\\(.)|[_*].|(\p{Sc})/gu;

/** As a spreadsheet shows it, so 0.1 + 0.2 is 0.3. */
const plain: NumberFormat = (value) =>
  String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));

const asDate =
  (epoch: number): NumberFormat =>
  (days) => {
    const date = new Date(epoch + Math.round((days * DAY_MS) / 1000) * 1000);
    return Number.isNaN(date.getTime()) ? plain(days) : date.toISOString().replace('T00:00:00.000Z', '');
  };

/** An amount keeps the words of its format, which are often all that names its currency or period. */
const formatOf = (id: string, code: string, epoch: number): NumberFormat => {
  const [positive = ''] = code.slice(0, 255).split(';');
  const figures = positive.replace(LITERAL, '');
  if (code ? /[dy]/i.test(figures) : BUILT_IN_DATE.test(id)) return asDate(epoch);
  if (figures.includes('%')) return (value) => `${plain(value * 100)}%`;

  const shown = positive.replace(
    new RegExp(`${LITERAL.source}|General|([#0?.,]+)`, 'giu'),
    (_all, currency?: string, quoted?: string, escaped?: string, symbol?: string, digits?: string) =>
      digits ? '\0' : (currency ?? quoted ?? escaped ?? symbol ?? ''),
  );
  if (!/[\p{L}\p{Sc}]/u.test(shown)) return plain;
  const [before = '', ...after] = shown.split('\0');
  return (value) => `${before}${plain(Number(value.toFixed(2)))}${after.join('')}`.trim();
};

const readFormats = (parts: Parts): NumberFormat[] => {
  const [properties] = elementsIn(parts['xl/workbook.xml'], 'workbookPr');
  const isFrom1904 = /^(1|true)$/.test(properties?.attributes.date1904 ?? '');
  const epoch = isFrom1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const [defined] = elementsIn(parts['xl/styles.xml'], 'numFmts');
  const codes = new Map(
    defined?.children.map(({ attributes }) => [attributes.numFmtId, attributes.formatCode]),
  );
  const [styles] = elementsIn(parts['xl/styles.xml'], 'cellXfs');
  return (styles?.children ?? []).map(({ attributes: { numFmtId = '0' } }) =>
    formatOf(numFmtId, codes.get(numFmtId) ?? '', epoch),
  );
};

/** Joins the runs of a string, without the guides to pronouncing them. */
const stringOf = ({ children }: Element): string =>
  children
    .map((child) => (child.name === 'r' ? childOf(child, 't') : child))
    .map((child) => (child?.name === 't' ? child.text : ''))
    .join('')
    .replace(/_x([\dA-F]{4})_/g, (_all, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Gives the function that reads a cell of this workbook as text. */
export const cellReader = (parts: Parts): ((cell: Element) => string) => {
  const strings = Array.from(elementsIn(parts['xl/sharedStrings.xml'], 'si'), stringOf);
  const formats = readFormats(parts);
  return (cell) => {
    const { t: type = 'n', s: style = 0 } = cell.attributes;
    const inline = childOf(cell, 'is');
    if (inline) return stringOf(inline);
    const value = childOf(cell, 'v')?.text;
    if (!value || type === 'e') return '';
    if (type === 's') return strings[Number(value)] ?? '';
    if (type === 'b') return String(value === '1');
    return type === 'n' ? (formats[Number(style)] ?? plain)(Number(value)) : value;
  };
};
