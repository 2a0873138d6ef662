import { SUBJECT_LABELS } from '@student-career/contract/catalogue/subjects';
import type { Candidate, ProspectFilter } from '@student-career/contract/console/applicants';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useProspects } from '@/api/applicants';
import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import ChipStrip from '@/common/controls/ChipStrip';
import IconButton from '@/common/controls/IconButton';
import { optionsFrom } from '@/common/controls/options';
import SearchField from '@/common/controls/SearchField';
import { COUNTRY_OPTIONS } from '@/common/form/CountryField';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import { EDUCATION_LEVEL_LABELS } from '@/constants/labels';
import OptionChip from '@/features/console/OptionChip';
import { backgroundOf, interestsOf } from '@/features/console/wording';
import { useDebounced } from '@/utils/input/useDebounced';
import { openPerson } from '@/utils/navigation/routes';

const FILTERS = [
  { name: 'country', label: 'Country', options: COUNTRY_OPTIONS },
  { name: 'educationLevel', label: 'Level', options: optionsFrom(EDUCATION_LEVEL_LABELS) },
  { name: 'interest', label: 'Interest', options: optionsFrom(SUBJECT_LABELS) },
] as const;

const drawRow = (student: Candidate): ReactElement => (
  <Row
    leading={<Avatar name={student.name} url={student.avatarUrl} />}
    title={student.name}
    detail={backgroundOf(student)}
    onPress={() => openPerson(student.id)}
    action={
      <IconButton
        icon="chatbubble-outline"
        label={`Message ${student.name}`}
        onPress={() => router.push(`/messages/new?to=${student.id}`)}
      />
    }
  >
    {student.interests.length > 0 && (
      <AppText variant="detail" color="muted" numberOfLines={1}>
        {interestsOf(student)}
      </AppText>
    )}
  </Row>
);

const ProspectsScreen = (): ReactElement => {
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<ProspectFilter>({});
  const list = useProspects({ ...filter, q: useDebounced(typed) });

  return (
    <Screen header={<TitleBar title="Find students" backTo="/console" />}>
      <SearchField label="Search by name" value={typed} onChangeText={setTyped} className="mx-5" />
      <ChipStrip>
        {FILTERS.map(({ name, label, options }) => (
          <OptionChip
            key={name}
            label={label}
            options={options}
            value={filter[name]}
            onChange={(value) => setFilter({ ...filter, [name]: value })}
          />
        ))}
      </ChipStrip>
      <PagedList
        list={list}
        renderItem={drawRow}
        empty={
          <EmptyState
            icon="school-outline"
            title="No students found"
            message="Only those who turned on “Let universities contact me” are listed. Try fewer filters."
          />
        }
      />
    </Screen>
  );
};

export default ProspectsScreen;
