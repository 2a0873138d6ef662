import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import FormSection from '@/common/form/FormSection';
import NumberField from '@/common/form/NumberField';
import SwitchField from '@/common/form/SwitchField';
import TextField from '@/common/form/TextField';
import WordsField from '@/common/form/WordsField';
import type { ProfileControl } from '@/features/account/profileForm';
import UniversityField from '@/features/account/UniversityField';

const StudyFields = ({ control }: ProfileControl): ReactElement => {
  const isEducator = useWatch({ control, name: 'role' }) === 'educator';
  return (
    <FormSection
      title={isEducator ? 'Your field' : 'Studies and skills'}
      detail={isEducator ? undefined : 'These go with your applications.'}
    >
      <UniversityField control={control} />
      <TextField control={control} name="fieldOfStudy" label="Field of study" autoCapitalize="words" />
      {!isEducator && (
        <>
          <NumberField control={control} name="graduationYear" label="Graduation year" />
          <WordsField
            control={control}
            name="skills"
            label="Skills"
            placeholder="SQL, Figma, German"
            hint="Listings show which of these they ask for."
          />
        </>
      )}
      <TextField control={control} name="headline" label="Headline" placeholder="One line about you" />
      <SwitchField
        control={control}
        name="showStudies"
        label="Let others find me by my studies"
        hint="Shows your university, field and headline on your profile."
      />
    </FormSection>
  );
};

export default StudyFields;
