import { commitImport, previewImport } from '@student-career/contract/catalogue/imports';
import type { ImportPreview, ImportReport } from '@student-career/contract/catalogue/imports';
import { fillPath } from '@student-career/contract/platform/endpoint';
import type { Endpoint, QueryOf } from '@student-career/contract/platform/endpoint';
import useSWR from 'swr';

import { invalidateAll } from '@/api/invalidate';
import { postFile } from '@/api/media';
import { SWR_OPTIONS } from '@/api/readState';
import type { ReadState } from '@/api/readState';
import type { PickedFile } from '@/utils/files/pickFiles';
import type { ApiError } from '@/utils/network/errors';
import { client } from '@/utils/network/http';

export interface ImportRequest {
  orgId: string;
  file: PickedFile;
  query: QueryOf<typeof previewImport>;
}

const pathOf = ({ path }: Endpoint, { orgId, query }: ImportRequest): string =>
  client.getUri({ baseURL: '', url: fillPath(path, { id: orgId }), params: query });

/** The server keeps nothing between previews, so each change of a setting sends the file again. */
export const useImportPreview = (upload: ImportRequest): ReadState<ImportPreview> & { busy: boolean } => {
  const path = pathOf(previewImport, upload);
  const { data, error, isValidating, mutate } = useSWR<ImportPreview, ApiError>(
    [path, upload.file.uri],
    () => postFile(path, upload.file) as Promise<ImportPreview>,
    { ...SWR_OPTIONS, keepPreviousData: true },
  );
  return {
    data: error ? undefined : data,
    error,
    savedAt: undefined,
    busy: isValidating,
    refresh: () => mutate(),
  };
};

export const importFile = (upload: ImportRequest): Promise<ImportReport> =>
  postFile(pathOf(commitImport, upload), upload.file).finally(invalidateAll) as Promise<ImportReport>;
