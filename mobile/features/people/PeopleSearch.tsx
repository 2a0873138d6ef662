import { findsStrangers, MAX_STRANGERS_FOUND } from '@student-career/contract/people/relations';
import type { ListedPerson } from '@student-career/contract/people/relations';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { usePeopleSearch } from '@/api/people';
import SearchField from '@/common/controls/SearchField';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import { useDebounced } from '@/utils/input/useDebounced';

interface PeopleSearchProps {
  /** Between the field and the rows. */
  header?: ReactNode;
  renderPerson: (person: ListedPerson) => ReactNode;
}

const PeopleSearch = ({ header, renderPerson }: PeopleSearchProps): ReactElement => {
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  const people = usePeopleSearch(query);
  const isCutShort = people.items.filter(({ following }) => !following).length >= MAX_STRANGERS_FOUND;
  const empty = findsStrangers(query)
    ? {
        title: 'Nobody found',
        message: 'Check the spelling, or try fewer words. Only some people show their university and field.',
      }
    : {
        title: 'Find people',
        message: 'Type a name, university, organisation or field. Those you follow come first.',
      };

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
      {isCutShort && (
        <AppText variant="detail" color="muted" className="px-5 py-2">
          There may be more. Add a name, university or field to find them.
        </AppText>
      )}
      <PagedList
        list={people}
        renderItem={renderPerson}
        empty={<EmptyState icon="people-outline" {...empty} />}
      />
    </>
  );
};

export default PeopleSearch;
