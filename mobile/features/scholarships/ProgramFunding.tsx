import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useScholarshipMatches } from '@/api/scholarships';
import Row from '@/common/content/Row';
import Section from '@/common/content/Section';
import Button from '@/common/controls/Button';
import RecommendationRow from '@/features/for-you/RecommendationRow';

const SHOWN_AT_FIRST = 3;

interface ProgramFundingProps {
  programId: string;
}

const ProgramFunding = ({ programId }: ProgramFundingProps): ReactElement | null => {
  const { data, items, loadMore } = useScholarshipMatches(programId);
  const [expanded, setExpanded] = useState(false);
  if (!data) return null;
  const shown = expanded ? items : items.slice(0, SHOWN_AT_FIRST);

  return (
    <Section title="Scholarships that could fund it">
      {shown.map((match) => (
        <RecommendationRow key={match.id} bleed match={match} />
      ))}
      {shown.length < data.total && (
        <Button
          small
          variant="plain"
          label="Show more"
          onPress={expanded ? loadMore : () => setExpanded(true)}
        />
      )}
      {items.length === 0 && (
        <Row
          bare
          chevron
          title="None found"
          detail="See your other matches"
          onPress={() => router.push('/scholarships')}
        />
      )}
    </Section>
  );
};

export default ProgramFunding;
