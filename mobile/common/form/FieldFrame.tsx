import type { ReactElement, ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { View } from 'react-native';

import FormError from '@/common/form/FormError';
import AppText from '@/common/text/AppText';

/** A list's error sits on the item that caused it. */
const messageIn = (error: FieldError | FieldError[] | undefined): string | undefined =>
  Array.isArray(error) ? error.find(Boolean)?.message : error?.message;

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: FieldError;
  /** Shown opposite the label, such as a counter. */
  aside?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
const FieldFrame = ({ label, hint, error, aside, children }: FieldFrameProps): ReactElement => (
  <View className="gap-1.5">
    <View className="flex-row items-end justify-between gap-3">
      <AppText variant="small" weight="semibold" className="shrink">
        {label}
      </AppText>
      {aside ? (
        <AppText variant="caption" color="muted" className="shrink-0">
          {aside}
        </AppText>
      ) : null}
    </View>
    {children}
    <FormError message={messageIn(error)} />
    {hint && !error ? (
      <AppText variant="detail" color="muted">
        {hint}
      </AppText>
    ) : null}
  </View>
);

export default FieldFrame;
