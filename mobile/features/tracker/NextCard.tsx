import { STAGE_MODULES } from '@student-career/contract/tracker/coming-up';
import { progressSchema } from '@student-career/contract/tracker/tracked';
import type { Entry } from '@student-career/contract/tracker/tracked';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { changeEntry } from '@/api/tracker';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import DateField from '@/common/form/DateField';
import SwitchField from '@/common/form/SwitchField';
import TextField from '@/common/form/TextField';
import { openConversation } from '@/features/messages/openConversation';
import EntrySheet from '@/features/tracker/EntrySheet';
import { interviewLabel, MODULE_LABELS } from '@/features/tracker/wording';
import { askToNotify } from '@/utils/device/notifications';
import { useAction } from '@/utils/input/useAction';
import { longDate } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

const stepSchema = progressSchema.pick(['nextStep', 'nextStepOn', 'remind']);

interface NextCardProps {
  entry: Entry;
}

const NextCard = ({ entry }: NextCardProps): ReactElement => {
  const { id, stage, interviews, nextStep, nextStepOn, remind } = entry;
  const [editing, setEditing] = useState(false);
  const finish = useAction(() => changeEntry(id, { nextStep: '', nextStepOn: null }));
  const hasStep = !!nextStep || !!nextStepOn;
  const module = STAGE_MODULES[stage];

  return (
    <Card title="What’s next" className="pb-2">
      {interviews.map(({ id: interviewId, conversationId, startsAt, minutes, place }) => (
        <Row
          key={interviewId}
          bare
          chevron
          icon="calendar-outline"
          title={interviewLabel(startsAt)}
          detail={dotted(`${minutes} minutes`, place)}
          onPress={() => openConversation(conversationId)}
        />
      ))}
      <Row
        bare
        chevron={!hasStep}
        icon="flag-outline"
        title={hasStep ? nextStep || 'Next step' : 'Add a next step'}
        detail={nextStepOn && dotted(longDate(nextStepOn), remind && 'Reminder on')}
        onPress={() => setEditing(true)}
        action={
          hasStep && <Button small variant="tinted" label="Done" busy={finish.busy} onPress={finish.run} />
        }
      />
      <Row
        bare
        chevron
        icon="school-outline"
        title={MODULE_LABELS[module]}
        onPress={() => router.push(`/learn/${module}`)}
      />
      {editing && (
        <EntrySheet
          id={id}
          title="Next step"
          schema={stepSchema}
          values={{ nextStep, nextStepOn, remind }}
          onSaved={(step) => void (step.remind && step.nextStepOn && askToNotify())}
          onClose={() => setEditing(false)}
        >
          {(control) => (
            <>
              <TextField
                control={control}
                name="nextStep"
                label="What to do"
                placeholder="Finish the online test"
              />
              <DateField control={control} name="nextStepOn" label="Date" />
              <SwitchField control={control} name="remind" label="Remind me" hint="At 9:00 on that day." />
            </>
          )}
        </EntrySheet>
      )}
    </Card>
  );
};

export default NextCard;
