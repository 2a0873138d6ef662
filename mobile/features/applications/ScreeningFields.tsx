import type { ReactElement } from 'react';

import FieldFrame from '@/common/form/FieldFrame';
import InputBox from '@/common/form/InputBox';
import { answerError } from '@/features/applications/useScreening';
import type { Screening } from '@/features/applications/useScreening';

interface ScreeningFieldsProps {
  screening: Screening;
}

const ScreeningFields = ({ screening: { answers, setAnswer } }: ScreeningFieldsProps): ReactElement => (
  <>
    {answers.map(({ question, answer }) => {
      const message = answerError(answer);
      return (
        <FieldFrame
          key={question}
          label={question}
          aside="Optional"
          error={message ? { type: 'max', message } : undefined}
        >
          <InputBox
            multiline
            label={question}
            invalid={!!message}
            value={answer}
            onChangeText={(text) => setAnswer(question, text)}
            style={{ minHeight: 68 }}
          />
        </FieldFrame>
      );
    })}
  </>
);

export default ScreeningFields;
