import { MAX_ALBUM_SIZE } from '@student-career/contract/chat/attachments/image';
import { attachFile } from '@student-career/contract/chat/attachments/file';
import type { Conversation } from '@student-career/contract/chat/conversations';
import { DOCUMENT_MIME_TYPES, FILE_MIME_TYPES } from '@student-career/contract/platform/media';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { chatEngine } from '@/api/chatEngine';
import { useLastCv } from '@/api/messages';
import IconButton from '@/common/controls/IconButton';
import { ATTACHMENT_FORMS } from '@/features/thread/attachments/kinds';
import InterviewSheet from '@/features/thread/attachments/meeting/InterviewSheet';
import { interviewable } from '@/features/thread/attachments/meeting/proposalForm';
import type { Attaching } from '@/features/thread/composer/useAttaching';
import { useThreadScope } from '@/features/thread/threadContext';
import { pickDocument } from '@/utils/files/pickFiles';
import type { usePhotoLibrary } from '@/utils/files/usePhotoLibrary';
import { useMenu } from '@/utils/overlays/useMenu';
import { dotted } from '@/utils/wording/words';

interface AttachButtonsProps {
  conversation: Conversation;
  library: ReturnType<typeof usePhotoLibrary>;
  onPick: Attaching['add'];
}

const AttachButtons = ({ conversation, library, onPick }: AttachButtonsProps): ReactElement => {
  const { viewerId, show, reveal } = useThreadScope();
  const showMenu = useMenu();
  const cv = useLastCv();

  const pickFile = (mimeTypes: string[]): void =>
    onPick(pickDocument(mimeTypes).then((file) => (file ? [file] : [])));

  const sendCv = (): void => {
    if (!cv) return pickFile(DOCUMENT_MIME_TYPES);
    chatEngine().send(conversation.id, { attachments: [attachFile(cv)] });
    reveal();
  };

  const openMenu = (): void => {
    Keyboard.dismiss();
    showMenu([
      { label: 'File', onPress: () => pickFile(FILE_MIME_TYPES) },
      !library.refused && { label: 'Video', onPress: () => onPick(library.pickVideo()) },
      { label: dotted('Send my CV', cv?.name), onPress: sendCv },
      ...ATTACHMENT_FORMS.map(({ label, Sheet }) => ({
        label,
        onPress: () => show({ kind: 'form', Sheet }),
      })),
    ]);
  };

  return (
    <>
      <IconButton icon="add" label="Add to message" color="muted" onPress={openMenu} />
      {!library.refused && (
        <IconButton
          icon="image-outline"
          label="Attach photos"
          color="muted"
          className="-ml-1"
          onPress={() => onPick(library.pickImages(MAX_ALBUM_SIZE))}
        />
      )}
      {interviewable(conversation, viewerId).length > 0 && (
        <IconButton
          icon="calendar-outline"
          label="Propose interview times"
          color="muted"
          className="-ml-1"
          onPress={() => show({ kind: 'form', Sheet: InterviewSheet })}
        />
      )}
    </>
  );
};

export default AttachButtons;
