import type { ScholarshipMatch } from '@student-career/contract/discovery/scholarships';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useScholarshipMatches } from '@/api/scholarships';
import ListHeading from '@/common/content/ListHeading';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import ProfileNotice from '@/features/for-you/ProfileNotice';
import RecommendationRow from '@/features/for-you/RecommendationRow';
import { numeral } from '@/utils/wording/words';

const ScholarshipsScreen = (): ReactElement => {
  const list = useScholarshipMatches();
  const { total = 0, fitting = 0 } = list.data ?? {};

  const headingOf = (fits: boolean): ReactElement =>
    fits ? (
      <ListHeading
        title={`Best fits · ${numeral(fitting)}`}
        detail="By your nationality, level, field and destination too. Read each one's terms."
      />
    ) : (
      <ListHeading
        title={`${fitting > 0 ? 'Other matches' : 'Matches'} · ${numeral(total - fitting)}`}
        detail="These may be for another nationality, level, field or place."
      />
    );
  const drawRow = (match: ScholarshipMatch, index: number): ReactElement => (
    <>
      {list.items[index - 1]?.fits !== match.fits && headingOf(match.fits)}
      <RecommendationRow match={match} />
    </>
  );

  return (
    <Screen header={<TitleBar title="Your scholarships" />}>
      <PagedList
        list={list}
        estimatedItemSize={150}
        header={<ProfileNotice>Matched on your country, GPA and financial need.</ProfileNotice>}
        renderItem={drawRow}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title="No matches yet"
            message="No open scholarship fits your profile. New ones appear here as they are posted."
            action={{
              label: 'Browse all scholarships',
              onPress: () => router.navigate('/search?tab=scholarship'),
            }}
          />
        }
      />
    </Screen>
  );
};

export default ScholarshipsScreen;
