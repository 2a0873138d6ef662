import type { ListingKind } from '@student-career/contract/catalogue/listings';
import { SUBJECT_LABELS } from '@student-career/contract/catalogue/subjects';
import { kindHas } from '@student-career/contract/console/listings';
import type { ListingForm, ManagedListing } from '@student-career/contract/console/listings';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useWatch } from 'react-hook-form';

import { useMe } from '@/api/account';
import { optionsFrom } from '@/common/controls/options';
import ChoiceField from '@/common/form/ChoiceField';
import DateField from '@/common/form/DateField';
import FormScreen from '@/common/form/FormScreen';
import FormSection from '@/common/form/FormSection';
import NumberField from '@/common/form/NumberField';
import SelectField from '@/common/form/SelectField';
import SwitchField from '@/common/form/SwitchField';
import TextField from '@/common/form/TextField';
import TitleBar from '@/common/frame/TitleBar';
import { ADDRESS_INPUT, PROSE_INPUT } from '@/features/console/inputs';
import MoneyFields from '@/features/console/listings/MoneyFields';
import PlaceFields from '@/features/console/listings/PlaceFields';
import TermsFields, { fromTextHint } from '@/features/console/listings/TermsFields';
import { KIND_NAMES } from '@/features/console/wording';
import { today } from '@/utils/wording/dates';

const SUBJECT_OPTIONS = optionsFrom(SUBJECT_LABELS);

interface ListingEditorProps {
  title: string;
  submitLabel: string;
  form: UseFormReturn<ListingForm>;
  notice?: ReactNode;
  /** Left out for a new listing. */
  saved?: ManagedListing;
  onSave: (form: ListingForm) => Promise<void>;
}

const ListingEditor = ({
  title,
  submitLabel,
  form,
  notice,
  saved,
  onSave,
}: ListingEditorProps): ReactElement => {
  const { role, timeZone } = useMe();
  const [firstKind] = useState(() => form.getValues('kind'));
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  const usual: ListingKind[] = role === 'educator' ? ['program', 'scholarship'] : ['job', 'internship'];
  const kinds = optionsFrom(KIND_NAMES).filter(({ value }) => usual.includes(value) || value === firstKind);
  const subjectHint = fromTextHint(!saved?.form.subject && saved?.subject && SUBJECT_LABELS[saved.subject]);

  return (
    <FormScreen
      header={<TitleBar title={title} backTo="/console/listings" />}
      form={form}
      submitLabel={submitLabel}
      onSubmit={onSave}
      notice={notice}
    >
      {!saved?.hasApplications && <ChoiceField control={control} name="kind" label="Kind" options={kinds} />}
      <TextField
        control={control}
        name="title"
        label="Title"
        hint="The rest is optional. What you leave out is read from your text."
      />
      <TextField control={control} name="description" label="Description" {...PROSE_INPUT} />
      <TextField multiline control={control} name="requirements" label="Requirements" />
      <SelectField
        clearable
        control={control}
        name="subject"
        label="Field"
        options={SUBJECT_OPTIONS}
        hint={subjectHint}
      />
      <TermsFields control={control} kind={kind} saved={saved} />
      <PlaceFields control={control} kind={kind} />
      <MoneyFields control={control} kind={kind} />
      <FormSection title="Dates">
        <DateField
          control={control}
          name="deadline"
          label="Deadline"
          minDate={today()}
          hint={`A new deadline lasts to the end of its day in your time zone, ${timeZone}.`}
        />
        {kindHas(kind, 'deadlineRecurs') && (
          <SwitchField control={control} name="deadlineRecurs" label="Usually this date every year" />
        )}
        <TextField control={control} name="deadlineNote" label="Note on the deadline" />
        <DateField control={control} name="startsOn" label="Start date" />
        <NumberField decimal control={control} name="durationMonths" label="Duration in months" />
      </FormSection>
      <TextField control={control} name="applyUrl" label="Its page on your own site" {...ADDRESS_INPUT} />
    </FormScreen>
  );
};

export default ListingEditor;
