import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import Chip from '@/common/controls/Chip';
import FieldFrame from '@/common/form/FieldFrame';
import InputBox from '@/common/form/InputBox';
import type { FieldProps } from '@/common/form/useSchemaForm';

interface WordsFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder?: string;
}

/** A list of short texts, typed with commas between them. */
const WordsField = <Values extends FieldValues>(props: WordsFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, placeholder } = props;
  const { field, fieldState } = useController({ control, name });
  const words = (field.value as string[] | undefined) ?? [];
  // The word being typed is already the value's last, so saving never loses it.
  const [typed, setTyping] = useState('');
  // The list can also be set from outside, as by a CV's suggestions.
  const typing = typed.trim() === words.at(-1) ? typed : '';
  const settled = typing.trim() ? words.slice(0, -1) : words;

  const update = (kept: string[], text: string): void => {
    const parts = text.split(',');
    const rest = parts.pop()?.trimStart() ?? '';
    const finished = new Set([...kept, ...parts.map((part) => part.trim())]);
    setTyping(rest);
    field.onChange([...finished, rest.trim()].filter(Boolean));
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <InputBox
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        placeholder={placeholder}
        value={typing}
        submitBehavior="submit"
        onChangeText={(text) => update(settled, text)}
        onSubmitEditing={() => update(settled, `${typing},`)}
      />
      {settled.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {settled.map((word) => (
            <Chip
              key={word}
              label={word}
              accessibilityLabel={`Remove ${word}`}
              trailingIcon="close"
              onPress={() =>
                update(
                  settled.filter((other) => other !== word),
                  typing,
                )
              }
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
};

export default WordsField;
