import type { Application } from '@student-career/contract/applying/applications';
import type { ReactElement } from 'react';

import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import ApplicationTags from '@/features/applications/ApplicationTags';
import { relativeDay } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

interface ApplicationRowProps {
  application: Application;
  bare?: boolean;
  onPress: () => void;
}

const ApplicationRow = ({ application, bare, onPress }: ApplicationRowProps): ReactElement => {
  const { title, orgName, orgLogoUrl } = application.listing;
  return (
    <Row
      chevron
      bare={bare}
      leading={<Avatar square name={orgName} url={orgLogoUrl} />}
      title={title}
      detail={dotted(orgName, `Applied ${relativeDay(application.createdAt)}`)}
      onPress={onPress}
    >
      <ApplicationTags application={application} />
    </Row>
  );
};

export default ApplicationRow;
