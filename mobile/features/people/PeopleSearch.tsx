import type { ListedPerson } from '@student-career/contract/people';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { usePeopleSearch } from '@/api/people';
import EmptyState from '@/common/EmptyState';
import PagedList from '@/common/PagedList';
import SearchField from '@/common/SearchField';
import { useDebounced } from '@/utils/useDebounced';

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
