import { VISA_TERMS } from '@student-career/contract/catalogue/listings';
import { kindHas } from '@student-career/contract/console/listings';
import type { ManagedListing } from '@student-career/contract/console/listings';
import type { ReactElement } from 'react';

import { optionsFrom } from '@/common/controls/options';
import ChoiceField from '@/common/form/ChoiceField';
import CountryField from '@/common/form/CountryField';
import FormSection from '@/common/form/FormSection';
import NumberField from '@/common/form/NumberField';
import WordsField from '@/common/form/WordsField';
import type { SectionProps } from '@/features/console/listings/sectionProps';
import IntakesField from '@/features/console/listings/IntakesField';
import {
  BASIS_LABELS,
  DEGREE_LEVEL_LABELS,
  EMPLOYMENT_TYPE_LABELS,
  LEVEL_LABELS,
  STUDY_MODE_LABELS,
} from '@/features/listings/labels';
import { VISA_TAGS } from '@/features/listings/tags';

const VISA_OPTIONS = VISA_TERMS.map((value) => ({ value, label: VISA_TAGS[value].label }));

export const fromTextHint = (found: string | number | false | null | undefined): string =>
  `Left empty, it is read from your text${found || found === 0 ? `, which gave: ${found}` : ''}.`;

interface TermsFieldsProps extends SectionProps {
  saved?: ManagedListing;
}

/** What the listing is, and whom it is for. */
const TermsFields = ({ control, kind, saved }: TermsFieldsProps): ReactElement => {
  const fromText = <Name extends 'minYears' | 'minGpa' | 'visa' | 'level'>(
    name: Name,
  ): ManagedListing[Name] | null => (saved?.form[name] === null ? saved[name] : null);
  const visa = fromText('visa');
  const level = fromText('level');

  return (
    <FormSection title="Details">
      <ChoiceField
        clearable
        control={control}
        name="degreeLevel"
        label="Degree level"
        options={optionsFrom(DEGREE_LEVEL_LABELS)}
      />
      {kindHas(kind, 'employmentType') && (
        <>
          <ChoiceField
            clearable
            control={control}
            name="employmentType"
            label="Hours"
            options={optionsFrom(EMPLOYMENT_TYPE_LABELS)}
          />
          <ChoiceField
            clearable
            control={control}
            name="level"
            label="Level"
            options={optionsFrom(LEVEL_LABELS)}
            hint={fromTextHint(level && LEVEL_LABELS[level])}
          />
          <NumberField
            decimal
            control={control}
            name="minYears"
            label="Years of experience"
            hint={fromTextHint(fromText('minYears'))}
          />
          <ChoiceField
            clearable
            control={control}
            name="visa"
            label="Visa"
            options={VISA_OPTIONS}
            hint={fromTextHint(visa && VISA_TAGS[visa].label)}
          />
        </>
      )}
      {kind === 'program' && (
        <>
          <ChoiceField
            multiple
            control={control}
            name="studyModes"
            label="Study modes"
            options={optionsFrom(STUDY_MODE_LABELS)}
          />
          <IntakesField control={control} />
          <WordsField
            control={control}
            name="languages"
            label="Teaching languages"
            placeholder="English, German"
          />
          <WordsField control={control} name="modules" label="Modules" placeholder="Statistics, Databases" />
        </>
      )}
      {kind === 'scholarship' && (
        <>
          <ChoiceField
            clearable
            control={control}
            name="basis"
            label="Basis"
            options={optionsFrom(BASIS_LABELS)}
          />
          <CountryField
            multiple
            control={control}
            name="countries"
            label="Open to nationals of"
            placeholder="Any country"
          />
        </>
      )}
      <NumberField
        decimal
        control={control}
        name="minGpa"
        label="Minimum GPA, out of 4"
        hint={kindHas(kind, 'employmentType') ? undefined : fromTextHint(fromText('minGpa'))}
      />
    </FormSection>
  );
};

export default TermsFields;
