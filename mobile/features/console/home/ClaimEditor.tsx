import { claimFormSchema } from '@student-career/contract/console/claims';
import type { Claim, ClaimForm } from '@student-career/contract/console/claims';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { claimOrganisation, useMe } from '@/api/account';
import SwitchRow from '@/common/controls/SwitchRow';
import FormScreen from '@/common/form/FormScreen';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import TitleBar from '@/common/frame/TitleBar';
import ClaimFields from '@/features/account/ClaimFields';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

const send = async (form: ClaimForm): Promise<void> => {
  const { status, orgName } = await claimOrganisation(form);
  showToast(status === 'approved' ? `Your drafts are now in ${orgName}` : 'Sent to the moderators');
  goBack('/console');
};

interface ClaimEditorProps {
  values: ClaimForm;
  /** An earlier claim whose drafts this one may bring along. */
  drafted: Claim | undefined;
}

const ClaimEditor = ({ values, drafted }: ClaimEditorProps): ReactElement => {
  const { role } = useMe();
  const form = useSchemaForm(claimFormSchema, values);
  const draft = useController({ control: form.control, name: 'draftId' }).field;

  return (
    <FormScreen
      header={<TitleBar title="Claim" backTo="/console" />}
      form={form}
      submitLabel="Send claim"
      onSubmit={send}
    >
      <ClaimFields control={form.control} role={role} />
      {drafted?.draftId ? (
        <SwitchRow
          label="Bring my drafts along"
          hint={`The page and listings that you drafted for “${drafted.orgName}” go with this claim.`}
          value={!!draft.value}
          onChange={(bring) => draft.onChange(bring ? drafted.draftId : null)}
        />
      ) : null}
    </FormScreen>
  );
};

export default ClaimEditor;
