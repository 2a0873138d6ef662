import { moneyInSentence, totalText } from '@student-career/contract/catalogue/costs';
import type { Listing } from '@student-career/contract/catalogue/listings';
import type { ReactElement } from 'react';

import { useProgramCosts } from '@/api/listings';
import Avatar from '@/common/content/Avatar';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Section from '@/common/content/Section';
import Skeleton from '@/common/states/Skeleton';
import AppText from '@/common/text/AppText';
import { addressText, rankedText } from '@/features/universities/wording';
import { openOrganisation } from '@/utils/navigation/routes';
import { messageOf } from '@/utils/network/errors';
import { dotted } from '@/utils/wording/words';

interface ProgramCostsProps {
  listing: Listing;
}

const ProgramCosts = ({ listing: { id, orgId, orgName, orgLogoUrl } }: ProgramCostsProps): ReactElement => {
  const { data, error } = useProgramCosts(id);

  return (
    <>
      <Section title="Tuition and living">
        {data ? (
          <Card ground="fill" className="gap-1.5">
            <AppText selectable variant="control">
              {data.total ? totalText(data.total) : 'Too little is known for a total'}
            </AppText>
            {data.converted && (
              <AppText variant="small">
                ≈ {moneyInSentence({ ...data.converted, period: null })} in your currency
              </AppText>
            )}
            {data.steps.map((step) => (
              <AppText key={step} selectable variant="detail" color="muted">
                {step}
              </AppText>
            ))}
          </Card>
        ) : error ? (
          <AppText color="muted">{messageOf(error)}</AppText>
        ) : (
          <Skeleton bare shape="cards" count={1} />
        )}
      </Section>
      <Section title="The university">
        <Row
          bare
          chevron
          leading={<Avatar square name={orgName} url={orgLogoUrl} />}
          title={orgName}
          detail={data && dotted(rankedText(data.university), addressText(data.university))}
          onPress={() => openOrganisation(orgId)}
        />
      </Section>
    </>
  );
};

export default ProgramCosts;
