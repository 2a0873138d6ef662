import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import AppText from '@/common/AppText';
import Button from '@/common/Button';
import { useOpenQuestion } from '@/utils/confirm';

/** Shows `confirm`'s question in a browser. Phones use the system's alert. */
const ConfirmDialog = (): ReactElement | null => {
  const question = useOpenQuestion((state) => state.open);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive } = question;
  const answer = (yes: boolean): void => {
    useOpenQuestion.setState({ open: null });
    question.answer(yes);
  };

  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <View className="w-full max-w-[360px] gap-2 rounded-[20px] border border-line bg-surface p-5">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? <AppText color="muted">{message}</AppText> : null}
          <View className="mt-3 flex-row gap-2">
            <Button
              small
              className="flex-1"
              variant="secondary"
              label={cancelLabel}
              onPress={() => answer(false)}
            />
            <Button
              small
              className="flex-1"
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

export default ConfirmDialog;
