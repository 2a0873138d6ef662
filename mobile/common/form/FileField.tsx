import type { Media } from '@student-career/contract/platform/media';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import { openPrivateFile } from '@/api/media';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import IconButton from '@/common/controls/IconButton';
import FieldFrame from '@/common/form/FieldFrame';
import UploadStatus from '@/common/form/UploadStatus';
import { useFieldUpload } from '@/common/form/useFieldUpload';
import type { FieldProps } from '@/common/form/useSchemaForm';
import { pickDocument } from '@/utils/files/pickFiles';
import { attempt } from '@/utils/input/useAction';

interface FileFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Left out: PDF, Word and OpenDocument. */
  mimeTypes?: string[];
  /** The name of a file that the form starts with. */
  fileName?: string;
  onUploaded?: (media: Media) => void;
}

/** Uploads a document as soon as it is picked. Holds its /media path, or null. */
const FileField = <Values extends FieldValues>(props: FileFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, mimeTypes, fileName = 'Attached file', onUploaded } = props;
  const { field, fieldState } = useController({ control, name });
  const [uploadedName, setUploadedName] = useState<string>();
  const url = field.value as string | null | undefined;

  const upload = useFieldUpload(control, (media) => {
    setUploadedName(media.name);
    field.onChange(media.url);
    onUploaded?.(media);
  });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      {url ? (
        <Row
          bare
          icon="document-text-outline"
          title={uploadedName ?? fileName}
          onPress={() => attempt(() => openPrivateFile(url))}
          action={
            <IconButton icon="close" label="Remove file" color="muted" onPress={() => field.onChange(null)} />
          }
        />
      ) : (
        <Button
          small
          variant="secondary"
          icon="attach"
          label="Attach a file"
          busy={upload.busy}
          onPress={() => upload.choose(() => pickDocument(mimeTypes))}
        />
      )}
      <UploadStatus upload={upload} />
    </FieldFrame>
  );
};

export default FileField;
