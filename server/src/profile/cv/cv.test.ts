import { constants, deflateRawSync } from 'node:zlib';

import { getMe } from '@student-career/contract/people/accounts';
import { readCv } from '@student-career/contract/people/cv';
import { MEGABYTE } from '@student-career/contract/platform/media';
import { expect, test } from 'vitest';

import { CV_LINES, docxOf, pdfOf, pdfWithContent } from '../../../testing/documents';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';

const server = useTestServer();

const read = async (student: Tester, file: File) => {
  const { url } = await student.upload(await file.bytes(), file.name);
  return student.call(readCv, { body: { cvUrl: url } });
};

/** Two gigabytes of spaces in two megabytes. */
const inflatingPdf = () => {
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  return pdfWithContent(Buffer.concat([Buffer.from('789c', 'hex'), ...Array<Buffer>(2048).fill(block)]));
};

test.each([pdfOf(CV_LINES), docxOf(CV_LINES)])(
  '$name gives suggestions, and changes nothing',
  async (file) => {
    const student = await server.signUp();
    const before = await student.call(getMe);
    expect(await read(student, file)).toEqual({
      skills: ['Python', 'SQL', 'Beekeeping'],
      degree: 'MSc',
      educationLevel: 'postgrad',
      fieldOfStudy: 'Data Science',
      university: 'Alder University',
      graduationYear: 2040,
    });
    expect(await student.call(getMe)).toEqual(before);
  },
);

test.each([
  ['probably a scan', 'UNSUPPORTED_MEDIA', pdfOf(['Scanned with a phone'], 3)],
  ['damaged', 'UNSUPPORTED_MEDIA', new File(['%PDF-1.4\nand no more'], 'cv.pdf')],
  ['too long', 'TOO_LARGE', pdfOf(CV_LINES, 21)],
  ['too large or too complex', 'TOO_LARGE', inflatingPdf()],
])('a file that is %s is refused as that', async (words, code, file) => {
  const refusal = { code, message: expect.stringContaining(words) };
  await expect(read(await server.signUp(), file)).rejects.toMatchObject(refusal);
});
