import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import Button from '@/common/controls/Button';
import ModalLayer from '@/common/overlays/ModalLayer';
import AppText from '@/common/text/AppText';
import { useDialogs } from '@/stores/dialogs';

/** Shows `confirm`'s question in a browser. Phones use the system's alert. */
const ConfirmDialog = (): ReactElement | null => {
  const question = useDialogs((state) => state.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, destructive } = question;
  const answer = (yes: boolean): void => {
    useDialogs.setState({ question: null });
    question.answer(yes);
  };

  return (
    <ModalLayer label={title} onClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <View className="max-h-full w-full max-w-[360px] gap-2 rounded-[20px] border border-line bg-surface p-5">
          <ScrollView contentContainerClassName="gap-2">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="muted">{message}</AppText> : null}
          </ScrollView>
          <View className="mt-3 flex-row flex-wrap gap-2">
            <Button
              small
              className="grow"
              variant="secondary"
              label={cancelLabel}
              onPress={() => answer(false)}
            />
            <Button
              small
              className="grow"
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </ModalLayer>
  );
};

export default ConfirmDialog;
