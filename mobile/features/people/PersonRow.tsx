import type { Contact, ListedPerson } from '@student-career/contract/people/relations';
import type { ComponentProps, ReactElement } from 'react';

import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import VerifiedBadge from '@/common/content/VerifiedBadge';
import { ROLE_LABELS } from '@/constants/labels';
import { dotted } from '@/utils/wording/words';

interface PersonRowProps extends Omit<ComponentProps<typeof Row>, 'title' | 'detail' | 'leading'> {
  person: Contact & Partial<ListedPerson>;
}

const PersonRow = ({ person, ...row }: PersonRowProps): ReactElement => (
  <Row
    leading={<Avatar name={person.name} url={person.avatarUrl} />}
    title={
      <>
        {person.name} {person.verified && <VerifiedBadge />}
      </>
    }
    detail={dotted(
      person.orgName ?? ROLE_LABELS[person.role],
      person.fieldOfStudy,
      person.university !== person.orgName && person.university,
      person.following && 'Following',
      person.isSample && 'Sample',
    )}
    {...row}
  />
);

export default PersonRow;
