import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

const Section = ({ title, children }: SectionProps): ReactElement => (
  <View>
    <AppText role="heading" aria-level={2} variant="heading" className="mb-2.5">
      {title}
    </AppText>
    {children}
  </View>
);

export default Section;
