import ScreeningFields from '@/features/applications/ScreeningFields';
import { useScreening } from '@/features/applications/useScreening';
import { MAX_COVER_NOTE_LENGTH, sharedBy } from '@student-career/contract/applying/applications';
import { applicationCost, BOOST_COST, coinsShortMessage } from '@student-career/contract/applying/economy';
import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useMe } from '@/api/account';
import { submitApplication, useApplyContext } from '@/api/applications';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import FileField from '@/common/form/FileField';
import FormError from '@/common/form/FormError';
import SwitchField from '@/common/form/SwitchField';
import TextField from '@/common/form/TextField';
import { useSubmit } from '@/common/form/useSubmit';
import Sheet from '@/common/overlays/Sheet';
import AppText from '@/common/text/AppText';
import DailyLimitNotice from '@/features/applications/DailyLimitNotice';
import { useApplyForm } from '@/features/applications/useApplyForm';
import { applicationsLeft, whatIsShared } from '@/features/applications/wording';
import { successFeedback } from '@/utils/device/haptics';
import { showToast } from '@/utils/overlays/toast';
import { dotted, plural } from '@/utils/wording/words';

interface ApplySheetProps {
  listing: ListingSummary;
  onClose: () => void;
}

const ApplySheet = ({ listing, onClose }: ApplySheetProps): ReactElement => {
  const me = useMe();
  const { coins = me.coins, allowance, lastCv } = useApplyContext().data ?? {};
  const { form, cvName, onCvUploaded, discardDraft } = useApplyForm(listing.id, lastCv);
  const { control } = form;
  const screening = useScreening(listing.id);

  const cost = applicationCost(!!useWatch({ control, name: 'boosted' }));
  const atLimit = allowance?.left === 0;
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    await submitApplication({
      ...values,
      opportunityId: listing.id,
      answers: screening.answers.filter(({ answer }) => answer),
      sharesNeed: sharedBy(listing).includes('need'),
    });
    discardDraft();
    screening.discardDraft();
    successFeedback();
    onClose();
    router.push('/applications');
    showToast('Application sent');
  });

  const footer = (
    <>
      {atLimit ? (
        <DailyLimitNotice allowance={allowance} cost={cost} coins={coins} />
      ) : (
        <FormError message={failure} />
      )}
      {coins < cost && !atLimit && (
        <Notice tone="warn" action={{ label: 'Earn coins in Learn', onPress: () => router.push('/learn') }}>
          {coinsShortMessage(cost - coins)}
        </Notice>
      )}
      <AppText variant="detail" color="muted" className="text-center">
        {dotted(
          `You have ${plural(coins, 'coin')}`,
          allowance &&
            (allowance.limit === null
              ? 'No daily limit'
              : `${applicationsLeft(allowance)} applications left today`),
        )}
      </AppText>
      <Button
        label={`Submit · ${cost} coins`}
        disabled={atLimit || coins < cost}
        busy={busy}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet open title={`Apply: ${listing.title}`} onClose={onClose} footer={footer}>
      <TextField
        multiline
        control={control}
        name="coverNote"
        label="Cover note"
        placeholder="Why this one, and why you?"
        limit={MAX_COVER_NOTE_LENGTH}
      />
      <ScreeningFields screening={screening} />
      <FileField control={control} name="cvUrl" label="CV" fileName={cvName} onUploaded={onCvUploaded} />
      <SwitchField
        control={control}
        name="boosted"
        label={`Boost for ${BOOST_COST} coins`}
        hint="The organisation sees it first."
      />
      <AppText variant="detail" color="muted">
        {whatIsShared(listing)} You earn coins by learning. They come back if you withdraw, or if the listing
        closes before your application is reviewed.
      </AppText>
    </Sheet>
  );
};

export default ApplySheet;
