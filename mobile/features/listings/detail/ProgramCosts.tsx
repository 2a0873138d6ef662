import { totalText } from '@student-career/contract/costs';
import { countryName } from '@student-career/contract/countries';
import type { Listing } from '@student-career/contract/listings';
import type { ReactElement } from 'react';

import { useProgramCosts } from '@/api/listings';
import AppText from '@/common/AppText';
import Avatar from '@/common/Avatar';
import Card from '@/common/Card';
import Row from '@/common/Row';
import Section from '@/common/Section';
import Skeleton from '@/common/Skeleton';
import { messageOf } from '@/utils/errors';
import { openOrganisation } from '@/utils/navigation';
import { dotted } from '@/utils/words';

interface ProgramCostsProps {
  listing: Listing;
}

const ProgramCosts = ({ listing: { id, orgId, orgName, orgLogoUrl } }: ProgramCostsProps): ReactElement => {
  const { data, error } = useProgramCosts(id);
  const { ranking, city, country } = data?.university ?? {};

  return (
    <>
      <Section title="Whole cost with living">
        {data ? (
          <Card ground="fill" className="gap-1.5">
            <AppText selectable variant="control">
              {data.total ? totalText(data.total) : 'Too little is stated for a total'}
            </AppText>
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
          detail={dotted(!!ranking && `Ranked ${ranking}`, city, country && countryName(country))}
          onPress={() => openOrganisation(orgId)}
        />
      </Section>
    </>
  );
};

export default ProgramCosts;
