import { kindHas } from '@student-career/contract/console/listings';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import IconButton from '@/common/controls/IconButton';
import { optionsFrom } from '@/common/controls/options';
import ChoiceField from '@/common/form/ChoiceField';
import CountryField from '@/common/form/CountryField';
import FormSection from '@/common/form/FormSection';
import SwitchField from '@/common/form/SwitchField';
import TextField from '@/common/form/TextField';
import type { SectionProps } from '@/features/console/listings/sectionProps';
import { WORK_MODE_LABELS } from '@/features/listings/labels';

const PlaceFields = ({ control, kind }: SectionProps): ReactElement => {
  const { fields, append, remove } = useFieldArray({ control, name: 'locations' });
  const isRemote = useWatch({ control, name: 'workMode' }) === 'remote';

  return (
    <FormSection title="Place">
      {kindHas(kind, 'workMode') && (
        <>
          <ChoiceField
            clearable
            control={control}
            name="workMode"
            label="Attendance"
            options={optionsFrom(WORK_MODE_LABELS)}
          />
          {isRemote && <SwitchField control={control} name="remoteAnywhere" label="From any country" />}
        </>
      )}
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3 rounded-2xl border border-line p-3">
          <View className="flex-row gap-3">
            <View className="flex-1">
              <TextField control={control} name={`locations.${index}.city`} label="City" />
            </View>
            <View className="flex-1">
              <TextField control={control} name={`locations.${index}.region`} label="State or region" />
            </View>
          </View>
          <View className="flex-row items-end gap-2">
            <View className="flex-1">
              <CountryField clearable control={control} name={`locations.${index}.country`} label="Country" />
            </View>
            <IconButton
              icon="trash-outline"
              label={`Remove place ${index + 1}`}
              color="muted"
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      <Button
        small
        variant="secondary"
        icon="add"
        label="Add a place"
        onPress={() => append({ city: null, country: null })}
      />
    </FormSection>
  );
};

export default PlaceFields;
