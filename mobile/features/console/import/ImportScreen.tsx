import { IMPORT_UPLOAD_LIMITS } from '@student-career/contract/catalogue/imports';
import type { ImportReport } from '@student-career/contract/catalogue/imports';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ImportReview from '@/features/console/import/ImportReview';
import ReportCards from '@/features/console/import/ReportCards';
import InWorkspace from '@/features/console/InWorkspace';
import { pickDocument } from '@/utils/files/pickFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { attempt } from '@/utils/input/useAction';
import { numeral } from '@/utils/wording/words';

const TITLE = 'Import listings';
const { bytes, rows } = IMPORT_UPLOAD_LIMITS;
const LIMITS = `${bytes / 2 ** 20} MB and ${numeral(rows)} rows`;

const ImportScreen = (): ReactElement => {
  const [file, setFile] = useState<PickedFile>();
  const [report, setReport] = useState<ImportReport>();

  const choose = (): void =>
    attempt(async () => {
      // Systems disagree on the types of CSV, TSV and feeds, so the server judges by the content.
      const picked = await pickDocument(['*/*']);
      if ((picked?.bytes ?? 0) > bytes) throw new Error(`A file can have up to ${LIMITS}`);
      if (picked) setFile(picked);
    });

  return (
    <InWorkspace title={TITLE}>
      {({ id, name }) => {
        const header = <TitleBar title={TITLE} subtitle={name} backTo="/console" />;
        if (report) {
          const footer = <Button label="See listings" onPress={() => router.replace('/console/listings')} />;
          return (
            <Screen scroll ground="canvas" className="gap-2.5" header={header} footer={footer}>
              <ReportCards title="Imported" report={report} />
            </Screen>
          );
        }
        if (file) {
          return (
            <ImportReview
              key={file.uri}
              header={header}
              orgId={id}
              file={file}
              onChooseAnother={choose}
              onImported={setReport}
            />
          );
        }
        return (
          <Screen scroll header={header}>
            <EmptyState
              icon="cloud-upload-outline"
              title="Bring the file you already have"
              message={`CSV, Excel, JSON or an XML job feed, up to ${LIMITS}. You see a preview before anything is saved.`}
              action={{ label: 'Choose a file', onPress: choose }}
            />
          </Screen>
        );
      }}
    </InWorkspace>
  );
};

export default ImportScreen;
