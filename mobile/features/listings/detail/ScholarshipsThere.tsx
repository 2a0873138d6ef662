import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useScholarshipMatches } from '@/api/scholarships';
import Row from '@/common/content/Row';
import Section from '@/common/content/Section';
import Button from '@/common/controls/Button';
import MatchRow from '@/features/scholarships/MatchRow';

interface ScholarshipsThereProps {
  orgId: string;
}

const ScholarshipsThere = ({ orgId }: ScholarshipsThereProps): ReactElement | null => {
  const { data, items, hasMore, loadMore } = useScholarshipMatches(orgId);
  if (!data) return null;

  return (
    <Section title="Scholarships there that you match">
      {items.map((match) => (
        <MatchRow key={match.id} bleed match={match} />
      ))}
      {hasMore && <Button small variant="plain" label="Show more" onPress={loadMore} />}
      {items.length === 0 && (
        <Row
          bare
          chevron
          title="None at the moment"
          detail="See your matches elsewhere"
          onPress={() => router.push('/scholarships')}
        />
      )}
    </Section>
  );
};

export default ScholarshipsThere;
