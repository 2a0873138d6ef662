import { claimFormSchema } from '@student-career/contract/console/claims';
import type { ClaimForm } from '@student-career/contract/console/claims';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { claimOrganisation, useMe } from '@/api/account';
import FormScreen from '@/common/form/FormScreen';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import TitleBar from '@/common/frame/TitleBar';
import ClaimFields from '@/features/account/ClaimFields';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

const send = async (claim: ClaimForm): Promise<void> => {
  await claimOrganisation(claim);
  showToast('Sent to the moderators');
  goBack('/console');
};

const ClaimScreen = (): ReactElement => {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const { role } = useMe();
  const form = useSchemaForm(claimFormSchema, { orgName: name, evidenceUrl: null });

  return (
    <FormScreen
      header={<TitleBar title="Claim" backTo="/console" />}
      form={form}
      submitLabel="Send claim"
      onSubmit={send}
    >
      <ClaimFields control={form.control} role={role} />
    </FormScreen>
  );
};

export default ClaimScreen;
