import { useState } from 'react';
import type { ReactElement } from 'react';

import { useComingUp } from '@/api/tracker';
import Card from '@/common/content/Card';
import Button from '@/common/controls/Button';
import UpcomingRow from '@/features/tracker/UpcomingRow';

const SHOWN_AT_FIRST = 4;

const ComingUpCard = (): ReactElement | null => {
  const items = useComingUp()?.items ?? [];
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0) return null;
  const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);

  return (
    <Card title="Coming up" className="pb-2">
      {shown.map((item) => (
        <UpcomingRow key={`${item.kind} ${item.id} ${item.startsAt ?? ''}`} item={item} />
      ))}
      {shown.length < items.length && (
        <Button
          small
          variant="plain"
          label={`Show ${items.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
};

export default ComingUpCard;
