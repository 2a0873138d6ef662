import type { CvReading } from '@student-career/contract/people/cv';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { suggestFromCv } from '@/api/account';
import { useUpload } from '@/api/useUpload';
import Card from '@/common/content/Card';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import UploadStatus from '@/common/form/UploadStatus';
import AppText from '@/common/text/AppText';
import CvSheet from '@/features/account/CvSheet';
import { applySuggestions, newSuggestions } from '@/features/account/cvSuggestions';
import type { Suggestion } from '@/features/account/cvSuggestions';
import type { ProfileValues } from '@/features/account/profileForm';
import { pickDocument } from '@/utils/files/pickFiles';
import { attempt, useAction } from '@/utils/input/useAction';
import { isRetryable, messageOf } from '@/utils/network/errors';

const whyNone = ({ skills, ...studies }: CvReading): string =>
  skills.length > 0 || Object.values(studies).some(Boolean)
    ? 'Your profile already has all that was found in this CV.'
    : 'No skills or studies were found in this file. You can type them below.';

interface CvCardProps {
  form: UseFormReturn<ProfileValues>;
}

const CvCard = ({ form }: CvCardProps): ReactElement => {
  const [cvUrl, setCvUrl] = useState<string>();
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  const [outcome, setOutcome] = useState<string>();

  const suggest = async (url: string): Promise<void> => {
    setCvUrl(url);
    const found = await suggestFromCv(url);
    const fresh = newSuggestions(found, form.getValues());
    setSuggestions(fresh);
    if (fresh.length === 0) setOutcome(whyNone(found));
  };
  const reading = useAction(suggest, { inline: true });
  const upload = useUpload(({ url }) => reading.run(url));

  const choose = async (): Promise<void> => {
    const file = await pickDocument();
    if (!file) return;
    setCvUrl(undefined);
    setOutcome(undefined);
    upload.start(file);
  };

  const accept = (chosen: Suggestion[]): void => {
    applySuggestions(form, chosen);
    setSuggestions([]);
    setOutcome('Filled in below. Check it, then save.');
  };

  return (
    <Card ground="fill" title="Start from your CV" className="gap-2">
      <AppText variant="detail" color="muted" className="-mt-2 mb-1">
        It suggests your skills and studies for you to confirm. Nobody else sees the file.
      </AppText>
      <Button
        small
        variant="tinted"
        icon="document-text-outline"
        label={reading.busy ? 'Reading your CV' : 'Choose your CV'}
        busy={upload.busy || reading.busy}
        onPress={() => attempt(choose)}
      />
      <UploadStatus upload={upload} />
      {cvUrl && reading.error ? (
        <Notice
          tone="danger"
          action={
            isRetryable(reading.error) ? { label: 'Retry', onPress: () => reading.run(cvUrl) } : undefined
          }
        >
          {messageOf(reading.error)}
        </Notice>
      ) : null}
      {outcome ? (
        <AppText role="status" variant="small">
          {outcome}
        </AppText>
      ) : null}
      {suggestions.length > 0 && (
        <CvSheet suggestions={suggestions} onAccept={accept} onClose={() => setSuggestions([])} />
      )}
    </Card>
  );
};

export default CvCard;
