import type { ListingKind } from '@student-career/contract/catalogue/listings';
import type { ListingForm } from '@student-career/contract/console/listings';
import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

/** What each group of the listing editor's fields takes. */
export interface SectionProps {
  control: Control<ListingForm>;
  kind: ListingKind;
}

interface FormSectionProps {
  title: string;
  children: ReactNode;
}

const FormSection = ({ title, children }: FormSectionProps): ReactElement => (
  <View className="gap-5 border-t border-line pt-5">
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </View>
);

export default FormSection;
