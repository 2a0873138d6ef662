import { countriesOpenTo } from '@student-career/contract/catalogue/fit/work-rights';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import Notice from '@/common/content/Notice';
import CountryField from '@/common/form/CountryField';
import FormSection from '@/common/form/FormSection';
import TextField from '@/common/form/TextField';
import type { ProfileControl } from '@/features/account/profileForm';

const RightsFields = ({ control }: ProfileControl): ReactElement => {
  const [country, nationalities] = useWatch({ control, name: ['country', 'nationalities'] });
  const { value: workRights, onChange: setWorkRights } = useController({ control, name: 'workRights' }).field;
  const open = countriesOpenTo({ nationalities, workRights });

  return (
    <FormSection title="Where you can work and study" detail="Shows what is open to you. Only you see it.">
      <CountryField
        multiple
        control={control}
        name="nationalities"
        label="Nationality"
        placeholder="Choose one or more"
      />
      <CountryField
        multiple
        control={control}
        name="workRights"
        label="Other countries where you need no sponsor"
        placeholder="None"
        hint="Through a residence permit, for example. Your nationality and free movement, as in the EU, already count."
      />
      {open.length > 0 && !open.includes(country) && (
        <Notice
          tone="info"
          action={{ label: 'No, I don’t', onPress: () => setWorkRights([...workRights, country]) }}
        >
          Do you need a sponsor to work where you live? Your matches assume so.
        </Notice>
      )}
      <TextField
        control={control}
        name="city"
        label="Town or city where you live"
        autoCapitalize="words"
        hint="For distances. Add the state if several share the name."
      />
    </FormSection>
  );
};

export default RightsFields;
