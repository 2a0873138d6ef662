import type { ListedPerson } from '@student-career/contract/people/relations';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { usePeopleSearch } from '@/api/people';
import SearchField from '@/common/controls/SearchField';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { useDebounced } from '@/utils/input/useDebounced';

interface PeopleSearchProps {
  /** Between the field and the rows. */
  header?: ReactNode;
  renderPerson: (person: ListedPerson) => ReactNode;
}

const PeopleSearch = ({ header, renderPerson }: PeopleSearchProps): ReactElement => {
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  const empty = query
    ? { title: 'Nobody by that name', message: 'Check the spelling, or try only a first name.' }
    : { title: 'Find people', message: 'Search by name. Those you follow appear here first.' };

  return (
    <>
      <SearchField
        label="Search people"
        maxLength={100}
        value={text}
        onChangeText={setText}
        className="mx-5"
      />
      {header}
      <PagedList
        list={usePeopleSearch(query)}
        renderItem={renderPerson}
        empty={<EmptyState icon="people-outline" {...empty} />}
      />
    </>
  );
};

export default PeopleSearch;
