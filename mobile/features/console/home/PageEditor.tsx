import { pageFormSchema } from '@student-career/contract/console/workspace';
import type { PageForm, Workspace } from '@student-career/contract/console/workspace';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { fetchPage, savePage } from '@/api/console';
import ConflictNotice from '@/common/form/ConflictNotice';
import CountryField from '@/common/form/CountryField';
import FormScreen from '@/common/form/FormScreen';
import NumberField from '@/common/form/NumberField';
import PictureField from '@/common/form/PictureField';
import TextField from '@/common/form/TextField';
import { useEditForm } from '@/common/form/useEditForm';
import TitleBar from '@/common/frame/TitleBar';
import { ADDRESS_INPUT, CURRENCY_INPUT, PROSE_INPUT } from '@/features/console/inputs';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

const LINKED: (keyof PageForm)[][] = [
  ['tuitionPerYear', 'currency'],
  ['livingCostPerYear', 'currency'],
  ['city', 'country'],
];
const LABELS = {
  logoUrl: 'logo',
  coverUrl: 'cover',
  tuitionPerYear: 'tuition',
  livingCostPerYear: 'living cost',
};

interface PageEditorProps {
  workspace: Workspace;
}

const PageEditor = ({ workspace }: PageEditorProps): ReactElement => {
  // Another device may switch the console meanwhile, and these values must not be saved to that page.
  const [opened] = useState(workspace);
  const { id, name, type, page } = workspace.id === opened.id ? workspace : opened;
  const { form, save, conflict } = useEditForm(pageFormSchema, {
    saved: page,
    send: (changes) => savePage(id, changes),
    reload: () => fetchPage(id),
    linked: LINKED,
  });
  const { control } = form;

  const saveAndLeave = async (values: PageForm): Promise<void> => {
    await save(values);
    showToast('Page saved');
    goBack('/console');
  };

  return (
    <FormScreen
      header={<TitleBar title="Edit page" subtitle={name} backTo="/console" />}
      form={form}
      submitLabel="Save"
      onSubmit={saveAndLeave}
      notice={<ConflictNotice conflict={conflict} labels={LABELS} />}
    >
      <PictureField square control={control} name="logoUrl" label="Logo" monogram={name} />
      <PictureField
        control={control}
        name="coverUrl"
        label="Cover"
        hint="A wide picture for the top of the page."
      />
      <TextField control={control} name="about" label="About" {...PROSE_INPUT} />
      <TextField control={control} name="city" label="City" />
      <CountryField clearable control={control} name="country" label="Country" />
      <TextField control={control} name="website" label="Website" {...ADDRESS_INPUT} />
      {type === 'university' && (
        <>
          <NumberField control={control} name="ranking" label="World ranking" />
          <NumberField money control={control} name="tuitionPerYear" label="Tuition a year" />
          <NumberField money control={control} name="livingCostPerYear" label="Living cost a year" />
          <TextField control={control} name="currency" label="Currency of both" {...CURRENCY_INPUT} />
          <TextField
            control={control}
            name="requirements"
            label="Application requirements"
            {...PROSE_INPUT}
          />
        </>
      )}
    </FormScreen>
  );
};

export default PageEditor;
