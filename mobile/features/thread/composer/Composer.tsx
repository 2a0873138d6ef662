import { isUpload } from '@student-career/contract/chat/attachments/kinds';
import type { Conversation, Member } from '@student-career/contract/chat/conversations';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { TextInput } from 'react-native';

import Notice from '@/common/content/Notice';
import BareInput from '@/common/controls/BareInput';
import IconButton from '@/common/controls/IconButton';
import PhotoAccessNote from '@/common/states/PhotoAccessNote';
import AttachButtons from '@/features/thread/composer/AttachButtons';
import { readBrowserFiles } from '@/features/thread/composer/browserFiles';
import Tray from '@/features/thread/composer/Tray';
import { useAttaching } from '@/features/thread/composer/useAttaching';
import { useComposition } from '@/features/thread/composer/useComposition';
import { useDesktopInput } from '@/features/thread/composer/useDesktopInput';
import { useFileDrop } from '@/features/thread/composer/useFileDrop';
import { useMentionPicker } from '@/features/thread/composer/useMentionPicker';
import type { Subject } from '@/features/thread/threadContext';
import { usePhotoLibrary } from '@/utils/files/usePhotoLibrary';

const INPUT = {
  maxHeight: 132,
  paddingHorizontal: 14,
  paddingTop: 11,
  paddingBottom: 11,
  lineHeight: Platform.select({ web: 22 }),
};

interface ComposerProps {
  conversation: Conversation;
  subject: Subject | null;
  aboutListingId: string | undefined;
}

const Composer = ({ conversation, subject, aboutListingId }: ComposerProps): ReactElement => {
  const edited = subject?.kind === 'edit' ? subject.message : null;
  const input = useRef<TextInput>(null);
  const library = usePhotoLibrary();
  const composition = useComposition(conversation, edited, aboutListingId);
  const { text, setText, attachments } = composition;
  const mentions = useMentionPicker(conversation, text, setText);
  const attaching = useAttaching(conversation.id);
  const attachFiles = (files: File[]): void => attaching.add(readBrowserFiles(files));
  const dragging = useFileDrop(attachFiles);
  const ready = composition.ready && !attaching.busy;

  // After the sheet that chose the subject has closed, since that hands the focus back.
  useEffect(() => {
    if (!subject) return;
    const timer = setTimeout(() => input.current?.focus());
    return () => clearTimeout(timer);
  }, [subject]);

  const mention = (member: Member): void => {
    mentions.pick(member);
    input.current?.focus();
  };
  const submit = (): void => {
    if (ready) composition.submit();
    input.current?.focus();
  };

  const { active } = mentions;
  const keys: Partial<Record<string, () => void>> = active
    ? {
        Enter: () => mention(active),
        Tab: () => mention(active),
        ArrowDown: () => mentions.move(1),
        ArrowUp: () => mentions.move(-1),
        Escape: () => mentions.setCaret(0),
      }
    : { Enter: submit, Escape: composition.cancel };

  useDesktopInput(input, { text, keys, onPasteFiles: attachFiles });

  return (
    <View className="gap-2 border-t border-line px-2 py-3">
      {library.refused && <PhotoAccessNote />}
      {dragging && <Notice tone="info">Drop to attach</Notice>}
      <Tray
        composition={composition}
        edited={edited}
        mentions={{ ...mentions, pick: mention }}
        onRemove={attaching.remove}
      />
      <View className="flex-row items-end gap-1">
        {!edited && <AttachButtons conversation={conversation} library={library} onPick={attaching.add} />}
        <View className="flex-1 overflow-hidden rounded-[22px] bg-fill">
          <BareInput
            ref={input}
            multiline
            aria-label="Message"
            placeholder={attachments.some(isUpload) ? 'Add a caption' : 'Message'}
            value={text}
            onChangeText={(typed) => setText(typed)}
            onSelectionChange={({ nativeEvent }) => mentions.setCaret(nativeEvent.selection.end)}
            style={INPUT}
          />
        </View>
        <IconButton
          icon={edited ? 'checkmark-circle' : 'arrow-up-circle'}
          label={edited ? 'Save changes' : 'Send'}
          color="button"
          size={36}
          disabled={!ready}
          onPress={submit}
        />
      </View>
    </View>
  );
};

export default Composer;
