import type { Conversation, Member } from '@student-career/contract/chat/conversations';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { TextInput } from 'react-native';

import BareInput from '@/common/controls/BareInput';
import IconButton from '@/common/controls/IconButton';
import PhotoAccessNote from '@/common/states/PhotoAccessNote';
import { keepPhoto } from '@/features/thread/composer/keepPhoto';
import Tray from '@/features/thread/composer/Tray';
import { MAX_PHOTOS_AT_ONCE, useComposition } from '@/features/thread/composer/useComposition';
import { useDesktopInput } from '@/features/thread/composer/useDesktopInput';
import { useMentionPicker } from '@/features/thread/composer/useMentionPicker';
import { interviewable } from '@/features/thread/interview/proposalForm';
import { useThreadScope } from '@/features/thread/threadContext';
import type { Subject } from '@/features/thread/threadContext';
import { shrinkImage } from '@/utils/files/pickFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { usePhotoLibrary } from '@/utils/files/usePhotoLibrary';
import { showToast } from '@/utils/overlays/toast';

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
  const { viewerId, show, compose } = useThreadScope();
  const input = useRef<TextInput>(null);
  const library = usePhotoLibrary();
  const composition = useComposition(conversation, subject, aboutListingId);
  const { text, setText, photos, ready } = composition;
  const mentions = useMentionPicker(conversation, text, setText);
  const editing = subject?.kind === 'edit';

  // After the sheet that chose the subject has closed, since that hands the focus back.
  useEffect(() => {
    if (!subject) return;
    const timer = setTimeout(() => input.current?.focus());
    return () => clearTimeout(timer);
  }, [subject]);

  const attach = (picking: Promise<PickedFile[]>): void =>
    void picking
      .then((files) => Promise.all(files.map(keepPhoto)))
      .then(composition.addPhotos, () => showToast('That picture could not be read'));

  const mention = (member: Member): void => {
    mentions.pick(member);
    input.current?.focus();
  };
  const submit = (): void => {
    composition.submit();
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
    : { Enter: submit, Escape: () => compose(null) };

  useDesktopInput(input, {
    text,
    keys,
    onPasteImage: (uri, mimeType) => attach(Promise.all([shrinkImage(uri, mimeType)])),
  });

  return (
    <View className="gap-2 border-t border-line px-2 py-3">
      {library.refused && <PhotoAccessNote />}
      <Tray composition={composition} subject={subject} mentions={{ ...mentions, pick: mention }} />
      <View className="flex-row items-end gap-1">
        {!library.refused && !editing && (
          <IconButton
            icon="image-outline"
            label="Attach photos"
            color="muted"
            onPress={() => attach(library.pickImages(MAX_PHOTOS_AT_ONCE))}
          />
        )}
        {!editing && interviewable(conversation, viewerId).length > 0 && (
          <IconButton
            icon="calendar-outline"
            label="Propose interview times"
            color="muted"
            className="-ml-1"
            onPress={() => show({ kind: 'interview' })}
          />
        )}
        <View className="flex-1 overflow-hidden rounded-[22px] bg-fill">
          <BareInput
            ref={input}
            multiline
            aria-label="Message"
            placeholder={photos.length > 0 ? 'Add a caption' : 'Message'}
            value={text}
            onChangeText={setText}
            onSelectionChange={({ nativeEvent }) => mentions.setCaret(nativeEvent.selection.end)}
            style={INPUT}
          />
        </View>
        <IconButton
          icon={editing ? 'checkmark-circle' : 'arrow-up-circle'}
          label={editing ? 'Save changes' : 'Send'}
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
