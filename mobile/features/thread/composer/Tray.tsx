import { MAX_MESSAGE_LENGTH } from '@student-career/contract/chat/messages';
import { previewOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import Icon from '@/common/content/Icon';
import MediaImage from '@/common/content/MediaImage';
import Notice from '@/common/content/Notice';
import Row from '@/common/content/Row';
import Touchable from '@/common/controls/Touchable';
import Attachment from '@/features/thread/composer/Attachment';
import type { Composition } from '@/features/thread/composer/useComposition';
import type { MentionPicker } from '@/features/thread/composer/useMentionPicker';
import { useThreadScope } from '@/features/thread/threadContext';
import type { Subject } from '@/features/thread/threadContext';
import { numeral, plural } from '@/utils/wording/words';

interface TrayProps {
  composition: Composition;
  subject: Subject | null;
  mentions: MentionPicker;
}

/** Everything that the composer shows above its input. */
const Tray = ({ composition, subject, mentions }: TrayProps): ReactElement => {
  const { photos, listing, excess } = composition;
  const { viewerId, compose } = useThreadScope();
  const editing = subject?.kind === 'edit';
  const answered = subject?.message.authorId === viewerId ? 'yourself' : subject?.message.authorName;

  return (
    <>
      {mentions.suggestions.length > 0 && (
        <View className="px-2">
          {mentions.suggestions.map((member) => (
            <Row
              key={member.id}
              bare
              title={member.name}
              aria-label={`Mention ${member.name}`}
              leading={<Avatar name={member.name} url={member.avatarUrl} size={30} />}
              selected={member === mentions.active}
              onPress={() => mentions.pick(member)}
            />
          ))}
        </View>
      )}
      {subject && (
        <Attachment
          icon={editing ? 'pencil' : 'arrow-undo'}
          title={editing ? 'Editing' : `Replying to ${answered}`}
          detail={previewOf(subject.message)}
          removeLabel={editing ? 'Cancel editing' : 'Cancel reply'}
          onRemove={() => compose(null)}
        />
      )}
      {listing && (
        <Attachment
          icon="briefcase"
          title={listing.title}
          detail={listing.orgName}
          removeLabel="Remove listing"
          onRemove={composition.removeListing}
        />
      )}
      {photos.length > 0 && (
        <View className="flex-row gap-2 px-2">
          {photos.map((photo, index) => (
            <Touchable
              key={index}
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => composition.removePhoto(photo)}
            >
              <MediaImage url={photo.uri} style={{ width: 64, height: 64, borderRadius: 12 }} />
              <View className="absolute right-1 top-1 h-5 w-5 items-center justify-center rounded-full bg-black/70">
                <Icon name="close" size={14} color="white" />
              </View>
            </Touchable>
          ))}
        </View>
      )}
      {excess > 0 && (
        <Notice tone="danger">
          {plural(excess, 'character')} over the limit of {numeral(MAX_MESSAGE_LENGTH)}.
        </Notice>
      )}
    </>
  );
};

export default Tray;
