import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useUniversitiesNamed } from '@/api/universities';
import Row from '@/common/content/Row';
import TextField from '@/common/form/TextField';
import type { ProfileControl } from '@/features/account/profileForm';
import { addressText } from '@/features/universities/wording';
import { useDebounced } from '@/utils/input/useDebounced';

/** Takes any name. Known ones are offered, so that classmates spell theirs alike and find each other. */
const UniversityField = ({ control }: ProfileControl): ReactElement => {
  const { field } = useController({ control, name: 'university' });
  const [isTyping, setTyping] = useState(false);
  const known = useUniversitiesNamed(useDebounced(isTyping ? field.value.trim() : ''));

  const change = (name: string, typing: boolean): void => {
    field.onChange(name);
    setTyping(typing);
  };

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="university"
        label="University"
        autoCapitalize="words"
        onChangeText={(text) => change(text, true)}
      />
      {isTyping &&
        known.map((university) => (
          <Row
            key={university.id}
            bare
            icon="school-outline"
            title={university.name}
            detail={addressText(university)}
            onPress={() => change(university.name, false)}
          />
        ))}
    </View>
  );
};

export default UniversityField;
