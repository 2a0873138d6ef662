import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import type { ShownListing } from '@/features/listings/detail/shown';
import { setAppliedElsewhere } from '@/features/saved/appliedAction';
import { openLink } from '@/utils/device/links';
import { useAction } from '@/utils/input/useAction';

const MAX_NAME_IN_BUTTON = 16;

interface ApplyElsewhereProps {
  listing: ShownListing;
}

/** Nobody here would read an application, so this sends the student on and then offers to keep track. */
const ApplyElsewhere = ({
  listing: { id, orgName, applyUrl, orgWebsite },
}: ApplyElsewhereProps): ReactElement => {
  const [asking, setAsking] = useState(false);
  const mark = useAction(() => setAppliedElsewhere(id, true));

  const link = applyUrl ?? orgWebsite;
  const start = (): void => {
    if (link) openLink(link);
    setAsking(true);
  };

  if (!asking) {
    return applyUrl === null ? (
      <Button
        label={`Apply directly with ${orgName.length > MAX_NAME_IN_BUTTON ? 'them' : orgName}`}
        icon={link ? 'open-outline' : undefined}
        onPress={start}
      />
    ) : (
      <Button label="Apply on their site" icon="open-outline" disabled={!applyUrl} onPress={start} />
    );
  }

  return (
    <View className="gap-2">
      <AppText variant="small" aria-live="polite">
        {link
          ? 'Did you apply? Mark it to keep track of it in Saved.'
          : 'This listing gives no address, so apply through their own website or office. Then mark it to keep track of it in Saved.'}
      </AppText>
      <View className="flex-row gap-2.5">
        <Button variant="secondary" label="Not yet" onPress={() => setAsking(false)} />
        <Button label="I applied" className="flex-1" busy={mark.busy} onPress={mark.run} />
      </View>
    </View>
  );
};

export default ApplyElsewhere;
