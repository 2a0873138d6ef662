import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import MediaImage from '@/common/content/MediaImage';
import Button from '@/common/controls/Button';
import FieldFrame from '@/common/form/FieldFrame';
import UploadStatus from '@/common/form/UploadStatus';
import { useFieldUpload } from '@/common/form/useFieldUpload';
import type { FieldProps } from '@/common/form/useSchemaForm';
import PhotoAccessNote from '@/common/states/PhotoAccessNote';
import { usePhotoLibrary } from '@/utils/files/usePhotoLibrary';

const WIDE = { width: '100%', aspectRatio: 2.6, borderRadius: 16 } as const;

interface PictureFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The name whose initials stand in while there is no picture. Left out, the picture is a wide one. */
  monogram?: string;
  square?: boolean;
}

/** Uploads a picture as soon as it is picked. Holds its /media path, or null. */
const PictureField = <Values extends FieldValues>(props: PictureFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, monogram, square } = props;
  const { field, fieldState } = useController({ control, name });
  const url = field.value as string | null | undefined;
  const photos = usePhotoLibrary();
  const upload = useFieldUpload(control, (media) => field.onChange(media.url));
  const choose = (): void => upload.choose(async () => (await photos.pickImages())[0]);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View className="flex-row flex-wrap items-center gap-3">
        {monogram !== undefined && <Avatar name={monogram} url={url} size={64} square={square} />}
        {monogram === undefined && url ? <MediaImage url={url} alt={label} style={WIDE} /> : null}
        {!photos.refused && (
          <Button
            small
            variant="secondary"
            label="Choose"
            accessibilityLabel={`Choose ${label.toLowerCase()}`}
            busy={upload.busy}
            onPress={choose}
          />
        )}
        {url ? (
          <Button
            small
            variant="plain"
            label="Remove"
            accessibilityLabel={`Remove ${label.toLowerCase()}`}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </View>
      {photos.refused && <PhotoAccessNote />}
      <UploadStatus upload={upload} />
    </FieldFrame>
  );
};

export default PictureField;
