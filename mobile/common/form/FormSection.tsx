import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface FormSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

/** A titled group of fields in a long form. */
const FormSection = ({ title, detail, children }: FormSectionProps): ReactElement => (
  <View className="gap-5 border-t border-line pt-5">
    <View className="gap-0.5">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="detail" color="muted">
          {detail}
        </AppText>
      ) : null}
    </View>
    {children}
  </View>
);

export default FormSection;
