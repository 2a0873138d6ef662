import type { ReactElement } from 'react';

import { usePostsBy } from '@/api/community';
import { usePerson } from '@/api/people';
import Avatar from '@/common/content/Avatar';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import AppText from '@/common/text/AppText';
import { openPerson } from '@/utils/navigation/routes';
import { dotted } from '@/utils/wording/words';

interface OwnerCardProps {
  id: string;
}

/** Somebody who speaks for the organisation, with their latest post. It leads to Follow and Message. */
const OwnerCard = ({ id }: OwnerCardProps): ReactElement | null => {
  const person = usePerson(id).data;
  const latest = usePostsBy(id).items.find(({ text, hidden }) => text && !hidden);
  // An owner whom an import made has no name until they sign in.
  if (!person?.name) return null;

  return (
    <Card ground="fill" className="py-2">
      <Row
        bare
        chevron
        leading={<Avatar name={person.name} url={person.avatarUrl} />}
        title={person.name}
        detail={dotted('Runs this page', person.isSample && 'Sample')}
        onPress={() => openPerson(id)}
      >
        {latest && (
          <AppText variant="small" numberOfLines={3} className="mt-1">
            {latest.text}
          </AppText>
        )}
      </Row>
    </Card>
  );
};

export default OwnerCard;
