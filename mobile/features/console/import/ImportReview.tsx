import { ENCODING_LABELS } from '@student-career/contract/catalogue/imports';
import type { ImportPreview, ImportReport } from '@student-career/contract/catalogue/imports';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { importFile, useImportPreview } from '@/api/imports';
import type { ImportRequest } from '@/api/imports';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import { optionsFrom } from '@/common/controls/options';
import FormError from '@/common/form/FormError';
import Screen from '@/common/frame/Screen';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import PreviewCards from '@/features/console/import/PreviewCards';
import OptionChip from '@/features/console/OptionChip';
import { KIND_LABELS } from '@/features/listings/labels';
import type { PickedFile } from '@/utils/files/pickFiles';
import { useAction } from '@/utils/input/useAction';
import { messageOf } from '@/utils/network/errors';
import { plural } from '@/utils/wording/words';

const SETTINGS = [
  { name: 'kind', label: 'Kind', options: optionsFrom(KIND_LABELS) },
  { name: 'dateOrder', label: 'Date order', options: optionsFrom({ dmy: 'Day first', mdy: 'Month first' }) },
  { name: 'encoding', label: 'Encoding', options: optionsFrom(ENCODING_LABELS) },
] as const;

const commitLabel = ({ created, updated, asDrafts }: ImportPreview): string =>
  `Import ${plural(created + updated, asDrafts ? 'draft' : 'listing')}`;

interface ImportReviewProps {
  header: ReactNode;
  orgId: string;
  file: PickedFile;
  onChooseAnother: () => void;
  onImported: (report: ImportReport) => void;
}

const ImportReview = ({
  header,
  orgId,
  file,
  onChooseAnother,
  onImported,
}: ImportReviewProps): ReactElement => {
  const [settings, setSettings] = useState<Omit<ImportRequest['query'], 'map'>>({});
  const [matches, setMatches] = useState<Record<string, string | undefined>>({});
  const map = Object.entries(matches).flatMap(([column, field]) => (field ? `${column}=${field}` : []));
  const upload = { orgId, file, query: { ...settings, map } };
  const preview = useImportPreview(upload);
  const commit = useAction(() => importFile(upload).then(onImported), { inline: true });

  const footer = preview.data && (
    <>
      <FormError message={commit.error ? messageOf(commit.error) : undefined} />
      <Button
        label={commitLabel(preview.data)}
        busy={commit.busy || preview.busy}
        disabled={preview.data.created + preview.data.updated === 0}
        onPress={commit.run}
      />
    </>
  );

  return (
    <Screen scroll ground="canvas" className="gap-2.5" header={header} footer={footer}>
      <Card className="py-2">
        <Row
          bare
          icon="document-outline"
          title={file.name}
          action={
            <Button
              small
              variant="secondary"
              label="Change"
              accessibilityLabel="Choose another file"
              onPress={onChooseAnother}
            />
          }
        />
        <View className="flex-row flex-wrap gap-x-2">
          {SETTINGS.map(({ name, label, options }) => (
            <OptionChip
              key={name}
              label={label}
              options={options}
              value={settings[name]}
              onChange={(value) => setSettings({ ...settings, [name]: value })}
            />
          ))}
        </View>
      </Card>
      <ReadView read={preview} skeleton={<Skeleton bare shape="cards" count={3} />}>
        {(data) => (
          <PreviewCards
            preview={data}
            onMatch={(column, field) => setMatches({ ...matches, [column]: field })}
          />
        )}
      </ReadView>
    </Screen>
  );
};

export default ImportReview;
