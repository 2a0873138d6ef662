import type { Answer, ApplicationStatus } from '@student-career/contract/applying/applications';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setStatuses } from '@/api/applicants';
import Button from '@/common/controls/Button';
import { useAction } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';
import { dotted, plural } from '@/utils/wording/words';

const CHOICES = [
  { status: 'rejected', label: 'Reject', variant: 'danger' },
  { status: 'reviewed', label: 'Mark reviewed', variant: 'tinted' },
  { status: 'accepted', label: 'Accept', variant: 'primary' },
] as const;

const outcomeOf = (status: Answer, asked: number, withdrawn: number): string => {
  const skipped = `${plural(withdrawn, 'applicant')} had withdrawn`;
  if (withdrawn === asked) return `Nothing changed: ${skipped}`;
  return dotted(`${plural(asked - withdrawn, 'application')} ${status}`, withdrawn > 0 && skipped);
};

interface AnswerButtonsProps {
  ids: string[];
  current?: ApplicationStatus;
  onAnswered?: () => void;
}

const AnswerButtons = ({ ids, current, onAnswered }: AnswerButtonsProps): ReactElement => {
  const { run, busy } = useAction(async (status: Answer, label: string) => {
    const applications = plural(ids.length, 'application');
    const question = {
      title: `${label} ${applications}?`,
      message: 'They are told at once.',
      confirmLabel: label,
      destructive: status === 'rejected',
    };
    if (status !== 'reviewed' && !(await confirm(question))) return;
    showToast(outcomeOf(status, ids.length, await setStatuses(ids, status)));
    onAnswered?.();
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      {CHOICES.map(({ status, label, variant }) => (
        <Button
          key={status}
          small
          className="grow"
          label={label}
          variant={variant}
          disabled={busy || ids.length === 0 || status === current}
          onPress={() => run(status, label)}
        />
      ))}
    </View>
  );
};

export default AnswerButtons;
