import { EVIDENCE_MIME_TYPES } from '@student-career/contract/console/claims';
import type { ClaimForm } from '@student-career/contract/console/claims';
import type { Role } from '@student-career/contract/people/accounts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { useUniversitiesNamed } from '@/api/universities';
import Icon from '@/common/content/Icon';
import Row from '@/common/content/Row';
import FileField from '@/common/form/FileField';
import TextField from '@/common/form/TextField';
import { addressText } from '@/features/universities/wording';
import { useDebounced } from '@/utils/input/useDebounced';

interface ClaimFieldsProps<Values extends ClaimForm> {
  control: Control<Values>;
  role: Role;
}

/** Known universities are offered, since another spelling would start a second page, and some share a name. */
const ClaimFields = <Values extends ClaimForm>(props: ClaimFieldsProps<Values>): ReactElement => {
  const control = props.control as unknown as Control<ClaimForm>;
  const isEducator = props.role === 'educator';
  const name = useController({ control, name: 'orgName' }).field;
  const chosen = useController({ control, name: 'orgId' }).field;
  const known = useUniversitiesNamed(useDebounced(isEducator ? name.value.trim() : ''));
  const offered = chosen.value ? known.filter(({ id }) => id === chosen.value) : known;

  return (
    <>
      <View className="gap-1">
        <TextField
          control={control}
          name="orgName"
          onChangeText={(typed) => {
            name.onChange(typed);
            chosen.onChange(null);
          }}
          label={isEducator ? 'University' : 'Organisation'}
          hint="Its full name. A moderator checks that you speak for it. If it has no page yet, you can draft one and its listings while you wait."
        />
        {offered.map((university) => (
          <Row
            key={university.id}
            bare
            icon="school-outline"
            title={university.name}
            detail={addressText(university)}
            role="radio"
            aria-checked={university.id === chosen.value}
            trailing={university.id === chosen.value && <Icon name="checkmark" color="info" />}
            onPress={() => {
              name.onChange(university.name);
              chosen.onChange(university.id);
            }}
          />
        ))}
      </View>
      <FileField
        control={control}
        name="evidenceUrl"
        label="Evidence (optional)"
        hint="A staff card or a letter. Only moderators see it."
        mimeTypes={EVIDENCE_MIME_TYPES}
      />
    </>
  );
};

export default ClaimFields;
