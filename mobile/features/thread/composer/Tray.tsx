import { ofKind, rulesOf } from '@student-career/contract/chat/attachments/kinds';
import type { Attachment } from '@student-career/contract/chat/attachments/kinds';
import type { Member } from '@student-career/contract/chat/conversations';
import { MAX_MESSAGE_LENGTH } from '@student-career/contract/chat/messages';
import type { Message } from '@student-career/contract/chat/messages';
import { previewOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { chatEngine } from '@/api/chatEngine';
import Avatar from '@/common/content/Avatar';
import Icon from '@/common/content/Icon';
import MediaImage from '@/common/content/MediaImage';
import Notice from '@/common/content/Notice';
import Row from '@/common/content/Row';
import Touchable from '@/common/controls/Touchable';
import { viewOf } from '@/features/thread/attachments/kinds';
import TrayItem from '@/features/thread/composer/TrayItem';
import type { Composition } from '@/features/thread/composer/useComposition';
import type { MentionPicker } from '@/features/thread/composer/useMentionPicker';
import { useThreadScope } from '@/features/thread/threadContext';
import { fileDetail } from '@/features/thread/wording';
import { dotted, numeral, plural } from '@/utils/wording/words';

const detailOf = (attachment: Attachment): string =>
  attachment.kind === 'file'
    ? fileDetail(attachment)
    : rulesOf(attachment).texts(attachment).slice(1).join(', ');

interface TrayProps {
  composition: Composition;
  edited: Message | null;
  mentions: MentionPicker;
  onRemove: (attachment: Attachment) => void;
}

/** Everything that the composer shows above its input. */
const Tray = ({ composition, edited, mentions, onRemove }: TrayProps): ReactElement => {
  const { attachments, replyTo, cancel, excess } = composition;
  const { conversationId, viewerId } = useThreadScope();
  const photos = ofKind(attachments, 'image');
  const others = attachments.filter(({ kind }) => kind !== 'image');

  /** Members who share a name are told apart by what they last wrote. */
  const namesakeHint = ({ id, name }: Member): string | undefined => {
    if (!mentions.suggestions.some((other) => other.name === name && other.id !== id)) return undefined;
    const written = chatEngine().getSnapshot().threads[conversationId]?.messages ?? [];
    const last = written.filter(({ authorId, line }) => authorId === id && !line).at(-1);
    return last ? `Last wrote: ${previewOf(last)}` : 'Has not written lately';
  };

  return (
    <>
      {mentions.suggestions.length > 0 && (
        <View className="px-2">
          {mentions.suggestions.map((member) => (
            <Row
              key={member.id}
              bare
              title={member.name}
              detail={namesakeHint(member)}
              aria-label={dotted(`Mention ${member.name}`, namesakeHint(member))}
              leading={<Avatar name={member.name} url={member.avatarUrl} size={30} />}
              selected={member === mentions.active}
              onPress={() => mentions.pick(member)}
            />
          ))}
        </View>
      )}
      {edited && (
        <TrayItem
          icon="pencil"
          title="Editing"
          detail={previewOf(edited)}
          removeLabel="Cancel editing"
          onRemove={cancel}
        />
      )}
      {replyTo && (
        <TrayItem
          icon="arrow-undo"
          title={`Replying to ${replyTo.authorId === viewerId ? 'yourself' : replyTo.authorName}`}
          detail={replyTo.preview}
          removeLabel="Cancel reply"
          onRemove={cancel}
        />
      )}
      {others.length > 0 && (
        <ScrollView className="max-h-28" keyboardShouldPersistTaps="handled">
          {others.map((attachment, index) => (
            <TrayItem
              key={index}
              icon={viewOf(attachment.kind).icon}
              title={rulesOf(attachment).texts(attachment)[0] ?? ''}
              detail={detailOf(attachment)}
              removeLabel={`Remove ${attachment.kind}`}
              onRemove={() => onRemove(attachment)}
            />
          ))}
        </ScrollView>
      )}
      {photos.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-2">
          {photos.map((photo, index) => (
            <Touchable key={index} aria-label={`Remove photo ${index + 1}`} onPress={() => onRemove(photo)}>
              <MediaImage url={photo.url} style={{ width: 64, height: 64, borderRadius: 12 }} />
              <View className="absolute right-1 top-1 h-5 w-5 items-center justify-center rounded-full bg-black/70">
                <Icon name="close" size={14} color="white" />
              </View>
            </Touchable>
          ))}
        </ScrollView>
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
