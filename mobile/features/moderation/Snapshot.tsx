import type { ReportCase } from '@student-career/contract/console/moderation';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openPrivateFile } from '@/api/media';
import Card from '@/common/content/Card';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { attempt } from '@/utils/input/useAction';

const EXCERPT_LENGTH = 240;

interface SnapshotProps {
  snapshot: ReportCase['versions'][number];
}

/** What a reporter saw, as plain text, so that nothing in it can be tapped by mistake. */
const Snapshot = ({ snapshot: { title, text, mediaUrls, link } }: SnapshotProps): ReactElement => {
  const [whole, setWhole] = useState(false);
  const isCut = !whole && text.length > EXCERPT_LENGTH;

  return (
    <Card ground="fill" className="gap-1">
      <AppText variant="label">{title}</AppText>
      {text ? (
        <AppText selectable variant="small" color="muted">
          {isCut ? `${text.slice(0, EXCERPT_LENGTH)}…` : text}
        </AppText>
      ) : null}
      <View className="-mx-4 flex-row flex-wrap">
        {isCut && <Button small variant="plain" label="Read all" onPress={() => setWhole(true)} />}
        {link ? <Button small variant="plain" label="Open" onPress={() => router.push(link)} /> : null}
        {mediaUrls.map((url, index) => (
          <Button
            key={url}
            small
            variant="plain"
            icon="attach"
            label={`Attachment ${index + 1}`}
            onPress={() => attempt(() => openPrivateFile(url))}
          />
        ))}
      </View>
    </Card>
  );
};

export default Snapshot;
