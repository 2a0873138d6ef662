import { DELETE_WORD, deletionSchema } from '@student-career/contract/people/privacy';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { DELETED_MESSAGE, deleteAccount } from '@/api/privacy';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import KeyboardScreen from '@/common/form/KeyboardScreen';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { useSubmit } from '@/common/form/useSubmit';
import TitleBar from '@/common/frame/TitleBar';
import AppText from '@/common/text/AppText';
import { showToast } from '@/utils/overlays/toast';

const DeleteAccountScreen = (): ReactElement => {
  const { id, plan, verified } = useMe();
  const form = useSchemaForm(deletionSchema, { confirm: '' });
  const { submit, busy, failure } = useSubmit(form, async ({ confirm }) => {
    await deleteAccount(id, confirm);
    showToast(DELETED_MESSAGE);
  });

  const footer = (
    <>
      <FormError message={failure} />
      <Button variant="danger" label="Delete my account" busy={busy} onPress={submit} />
    </>
  );

  return (
    <KeyboardScreen header={<TitleBar title="Delete account" backTo="/settings" />} footer={footer}>
      <AppText>
        This removes your profile, coins, posts, comments, goals, saved items and files, and the text and
        images of your messages. It cannot be undone.
      </AppText>
      <AppText>Organisations keep a record that somebody applied, without your name, note or CV.</AppText>
      {verified && (
        <Notice tone="warn">
          Where you are an organisation’s only owner, its listings close and applicants are refunded.
        </Notice>
      )}
      {plan === 'premium' && (
        <Notice tone="warn">
          Your subscription’s page opens first. Cancel it there, or the store keeps charging you.
        </Notice>
      )}
      <TextField
        control={form.control}
        name="confirm"
        label={`Type ${DELETE_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </KeyboardScreen>
  );
};

export default DeleteAccountScreen;
