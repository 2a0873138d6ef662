import type { Person } from '@student-career/contract/people/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import PremiumBadge from '@/common/content/PremiumBadge';
import VerifiedBadge from '@/common/content/VerifiedBadge';
import AppText from '@/common/text/AppText';
import type { TextVariant } from '@/constants/typography';

interface PersonNameProps {
  person: Pick<Person, 'name' | 'verified' | 'plan'>;
  variant?: TextVariant;
  /** Wraps the name, which is otherwise cut to one line. */
  whole?: boolean;
}

/** A name with its badges. */
const PersonName = ({ person, variant = 'label', whole }: PersonNameProps): ReactElement => (
  <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
    <AppText variant={variant} numberOfLines={whole ? undefined : 1} className="max-w-full">
      {person.name}
    </AppText>
    {person.verified && <VerifiedBadge />}
    {person.plan === 'premium' && <PremiumBadge />}
  </View>
);

export default PersonName;
