import { QUICK_REACTIONS } from '@student-career/contract/chat/messages';
import { previewOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setReaction } from '@/api/messages';
import ListRow from '@/common/content/Row';
import IconButton from '@/common/controls/IconButton';
import Touchable from '@/common/controls/Touchable';
import Sheet from '@/common/overlays/Sheet';
import AppText from '@/common/text/AppText';
import { actionsFor } from '@/features/thread/actions/messageActions';
import type { Row } from '@/features/thread/list/rows';
import { useIsStarred } from '@/features/thread/stars';
import { useThreadScope } from '@/features/thread/threadContext';
import { attempt } from '@/utils/input/useAction';

interface ActionsSheetProps {
  row: Row;
  canSend: boolean;
  onClose: () => void;
}

const ActionsSheet = ({ row, canSend, onClose }: ActionsSheetProps): ReactElement => {
  const { message, pending } = row;
  const scope = useThreadScope();
  const starred = useIsStarred(message.id);
  const chosen = message.reactions.find(({ userIds }) => userIds.includes(scope.viewerId))?.emoji;

  const closeAnd = (run: () => unknown) => (): void => {
    onClose();
    run();
  };

  return (
    <Sheet
      open
      title={message.authorId === scope.viewerId ? 'Your message' : message.authorName}
      onClose={onClose}
    >
      <AppText variant="detail" color="muted" numberOfLines={2} className="-mt-1">
        {previewOf(message)}
      </AppText>
      {canSend && !pending && (
        <View className="flex-row flex-wrap justify-between">
          {QUICK_REACTIONS.map((emoji) => (
            <Touchable
              key={emoji}
              role="checkbox"
              aria-checked={emoji === chosen}
              aria-label={`React with ${emoji}`}
              onPress={closeAnd(() =>
                attempt(() => setReaction(message.id, emoji === chosen ? null : emoji)),
              )}
              className={`h-11 w-11 items-center justify-center rounded-full border ${emoji === chosen ? 'border-accent bg-info-ground' : 'border-fill bg-fill'}`}
            >
              <AppText variant="title" maxFontSizeMultiplier={1}>
                {emoji}
              </AppText>
            </Touchable>
          ))}
          <IconButton
            icon="add"
            label="More reactions"
            className="bg-fill"
            onPress={() => scope.show({ kind: 'emoji', messageId: message.id })}
          />
        </View>
      )}
      <View>
        {actionsFor(row, scope, { canSend, starred }).map(({ run, ...action }) => (
          <ListRow key={action.title} bare {...action} aria-label={action.title} onPress={closeAnd(run)} />
        ))}
      </View>
    </Sheet>
  );
};

export default ActionsSheet;
