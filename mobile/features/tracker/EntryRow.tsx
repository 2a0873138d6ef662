import type { Entry } from '@student-career/contract/tracker/tracked';
import type { ReactElement } from 'react';

import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import EntryTags from '@/features/tracker/EntryTags';
import { relativeDay } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

interface EntryRowProps {
  entry: Entry;
  bare?: boolean;
  onPress?: () => void;
}

const EntryRow = ({ entry, bare, onPress }: EntryRowProps): ReactElement => (
  <Row
    bare={bare}
    whole={bare}
    chevron={!!onPress}
    leading={<Avatar square name={entry.organisation} url={entry.logoUrl} />}
    title={entry.title}
    detail={dotted(entry.organisation, `Applied ${relativeDay(entry.appliedAt)}`)}
    onPress={onPress}
  >
    <EntryTags entry={entry} />
  </Row>
);

export default EntryRow;
