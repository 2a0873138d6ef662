import type { OrganisationSummary } from '@student-career/contract/discovery/organisations';
import type { ReactElement } from 'react';

import type { UniversityResults } from '@/api/universities';
import PagedList from '@/common/states/PagedList';
import NoMatches from '@/features/search/NoMatches';
import ResultLine from '@/features/search/ResultLine';
import { searchKey } from '@/features/search/search';
import type { SearchControl } from '@/features/search/useSearch';
import CompareBar from '@/features/universities/CompareBar';
import UniversityRow from '@/features/universities/UniversityRow';
import { plural } from '@/utils/wording/words';

interface UniversityListProps {
  control: SearchControl;
  results: UniversityResults;
  selectedId?: string;
  onOpen: (university: OrganisationSummary) => void;
}

const UniversityList = ({ control, results, selectedId, onOpen }: UniversityListProps): ReactElement => {
  const { search } = control;
  const { data } = results;

  return (
    <>
      <ResultLine
        control={control}
        outdated={results.outdated}
        count={data && plural(data.total ?? 0, 'university', 'universities')}
        query={data?.correctedQuery ?? search.q}
      />
      <PagedList
        list={results}
        resetKey={searchKey(search) + search.sort}
        renderItem={(row) => (
          <UniversityRow university={row} selected={row.id === selectedId} onOpen={onOpen} />
        )}
        estimatedItemSize={100}
        empty={<NoMatches control={control} drop={data?.dropFilter} />}
      />
      <CompareBar />
    </>
  );
};

export default UniversityList;
