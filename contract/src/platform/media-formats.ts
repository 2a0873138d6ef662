export const UPLOAD_KINDS = ['image', 'video', 'document', 'file'] as const;

/** A document serves as a CV or as evidence. A file is anything that people work on, documents included. */
export type UploadKind = (typeof UPLOAD_KINDS)[number];

export interface Format {
  kind: UploadKind;
  label: string;
  mimeType: string;
  /** The first is given to a file whose name has none of them. */
  extensions: [string, ...string[]];
}

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

const format = (
  kind: UploadKind,
  label: string,
  mimeType: string,
  ...extensions: Format['extensions']
): Format => ({ kind, label, mimeType, extensions });

export const FORMATS: readonly Format[] = [
  format('document', 'PDF', 'application/pdf', 'pdf'),
  format('document', 'DOCX', `${OFFICE}.wordprocessingml.document`, 'docx'),
  format('document', 'ODT', `${OPEN_DOCUMENT}.text`, 'odt'),
  format('file', 'DOC', 'application/msword', 'doc'),
  format('file', 'PPTX', `${OFFICE}.presentationml.presentation`, 'pptx'),
  format('file', 'PPT', 'application/vnd.ms-powerpoint', 'ppt'),
  format('file', 'ODP', `${OPEN_DOCUMENT}.presentation`, 'odp'),
  format('file', 'XLSX', `${OFFICE}.spreadsheetml.sheet`, 'xlsx'),
  format('file', 'XLS', 'application/vnd.ms-excel', 'xls'),
  format('file', 'ODS', `${OPEN_DOCUMENT}.spreadsheet`, 'ods'),
  format('file', 'CSV', 'text/csv', 'csv'),
  format('file', 'TXT', 'text/plain', 'txt'),
  format('file', 'Markdown', 'text/markdown', 'md'),
  format('image', 'JPEG', 'image/jpeg', 'jpg', 'jpeg'),
  format('image', 'PNG', 'image/png', 'png'),
  format('image', 'WebP', 'image/webp', 'webp'),
  format('image', 'GIF', 'image/gif', 'gif'),
  format('video', 'MP4', 'video/mp4', 'mp4'),
  format('video', 'MOV', 'video/quicktime', 'mov'),
  format('video', 'WebM', 'video/webm', 'webm'),
];

export const formatsOf = (...kinds: UploadKind[]): Format[] =>
  FORMATS.filter(({ kind }) => kinds.includes(kind) || (kind === 'document' && kinds.includes('file')));

/** Such as "PDF, DOCX or ODT". */
export const nameFormats = (...kinds: UploadKind[]): string =>
  formatsOf(...kinds)
    .map(({ label }) => label)
    .join(', ')
    .replace(/, (\w+)$/, ' or $1');
