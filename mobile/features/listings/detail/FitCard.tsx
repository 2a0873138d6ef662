import { howYouFit } from '@student-career/contract/catalogue/fit';
import type { Listing } from '@student-career/contract/catalogue/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import Card from '@/common/content/Card';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import FitLines from '@/features/listings/detail/FitLines';

interface FitCardProps {
  listing: Listing;
}

const FitCard = ({ listing }: FitCardProps): ReactElement => {
  const lines = howYouFit(listing, useMe());
  return (
    <Card ground="fill" className="gap-1 pb-3">
      <View className="flex-row items-center justify-between">
        <AppText role="heading" aria-level={2} variant="label" weight="bold">
          How you fit
        </AppText>
        <Touchable
          role="link"
          onPress={() => router.push('/profile/edit')}
          className="-m-3 min-h-11 justify-center px-3"
        >
          <AppText variant="detail" weight="medium" color="info">
            Edit profile
          </AppText>
        </Touchable>
      </View>
      {lines.length > 0 ? (
        <FitLines lines={lines} />
      ) : (
        <AppText variant="small" weight="regular" color="muted">
          Nothing here could be checked against your profile. Read the text below before you apply.
        </AppText>
      )}
    </Card>
  );
};

export default FitCard;
