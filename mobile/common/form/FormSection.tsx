import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Section from '@/common/content/Section';
import AppText from '@/common/text/AppText';

interface FormSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

/** A titled group of fields in a long form. */
const FormSection = ({ title, detail, children }: FormSectionProps): ReactElement => (
  <View className="pt-3">
    <Section title={title}>
      {detail ? (
        <AppText variant="detail" color="muted" className="-mt-2 mb-4">
          {detail}
        </AppText>
      ) : null}
      <View className="gap-5">{children}</View>
    </Section>
  </View>
);

export default FormSection;
