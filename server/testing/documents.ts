import { deflateSync } from 'node:zlib';

import { strToU8, zipSync } from 'fflate';

/** A PDF whose pages all have this compressed content. It has no index, which readers then rebuild. */
export const pdfWithContent = (deflated: Buffer, pages = 1): File => {
  const page =
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 600 800]/Contents 3 0 R/Resources<</Font<</F 4 0 R>>>>>>';
  const numbers = Array.from({ length: pages }, (_, at) => at + 5);
  const start = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count ${pages}/Kids[${numbers.map((number) => `${number} 0 R`).join(' ')}]>> endobj
3 0 obj <</Filter/FlateDecode/Length ${deflated.length}>> stream\n`;
  const end = `\nendstream endobj
4 0 obj <</Type/Font/Subtype/Type1/BaseFont/Helvetica>> endobj
${numbers.map((number) => `${number} 0 obj ${page} endobj`).join('\n')}
trailer <</Root 1 0 R>>
%%EOF\n`;
  return new File([start, new Uint8Array(deflated), end], 'cv.pdf');
};

export const pdfOf = (lines: string[], pages = 1): File =>
  pdfWithContent(
    deflateSync(`BT /F 11 Tf 16 TL 40 760 Td ${lines.map((line) => `(${line})'`).join(' ')} ET`),
    pages,
  );

export const docxOf = (lines: string[]): File => {
  const type = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml';
  const body = lines.map((line) => `<w:p><w:r><w:t>${line}</w:t></w:r></w:p>`).join('');
  const parts = {
    '[Content_Types].xml': strToU8(
      `<Types><Override PartName="/word/document.xml" ContentType="${type}"/></Types>`,
    ),
    'word/document.xml': strToU8(`<w:document><w:body>${body}</w:body></w:document>`),
  };
  return new File([new Uint8Array(zipSync(parts))], 'cv.docx');
};

export const CV_LINES = [
  'Ravi Menon',
  'Education',
  'Alder University',
  'MSc Data Science, 2026 - 2040',
  'Skills',
  'Python, SQL, Beekeeping',
];
