import { claimFormSchema, EVIDENCE_MIME_TYPES } from '@student-career/contract/claims';
import type { ClaimForm } from '@student-career/contract/claims';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { claimOrganisation } from '@/api/account';
import AppText from '@/common/AppText';
import FileField from '@/common/form/FileField';
import FormScreen from '@/common/form/FormScreen';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import TitleBar from '@/common/TitleBar';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

const send = async (claim: ClaimForm): Promise<void> => {
  await claimOrganisation(claim);
  showToast('Sent to the moderators');
  goBack('/console');
};

const ClaimScreen = (): ReactElement => {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const form = useSchemaForm(claimFormSchema, { orgName: name, evidenceUrl: null });

  return (
    <FormScreen
      header={<TitleBar title="Claim" backTo="/console" />}
      form={form}
      submitLabel="Send claim"
      onSubmit={send}
    >
      <AppText color="muted">
        A moderator checks that you speak for the organisation. If it has no page yet, you can draft the page
        and its listings while you wait.
      </AppText>
      <TextField
        control={form.control}
        name="orgName"
        label="Organisation"
        hint="Its full name, as on its page if it has one."
      />
      <FileField
        control={form.control}
        name="evidenceUrl"
        label="Evidence (optional)"
        hint="A staff card or a letter. Only moderators see it."
        mimeTypes={EVIDENCE_MIME_TYPES}
      />
    </FormScreen>
  );
};

export default ClaimScreen;
