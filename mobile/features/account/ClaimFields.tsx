import { EVIDENCE_MIME_TYPES } from '@student-career/contract/console/claims';
import type { ClaimForm } from '@student-career/contract/console/claims';
import type { Role } from '@student-career/contract/people/accounts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { useUniversitiesNamed } from '@/api/universities';
import Row from '@/common/content/Row';
import FileField from '@/common/form/FileField';
import TextField from '@/common/form/TextField';
import { addressText } from '@/features/universities/wording';
import { useDebounced } from '@/utils/input/useDebounced';

interface ClaimFieldsProps<Values extends ClaimForm> {
  control: Control<Values>;
  role: Role;
}

/** Known universities are offered, since another spelling would start a second page. */
const ClaimFields = <Values extends ClaimForm>(props: ClaimFieldsProps<Values>): ReactElement => {
  const control = props.control as unknown as Control<ClaimForm>;
  const isEducator = props.role === 'educator';
  const { value, onChange } = useController({ control, name: 'orgName' }).field;
  const typed = useDebounced(isEducator ? value.trim() : '');
  const known = useUniversitiesNamed(typed);
  const offered = known.some(({ name }) => name === value) ? [] : known;

  return (
    <>
      <View className="gap-1">
        <TextField
          control={control}
          name="orgName"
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
            onPress={() => onChange(university.name)}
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
