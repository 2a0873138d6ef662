import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useForYou } from '@/api/forYou';
import Notice from '@/common/content/Notice';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import ProfileNotice from '@/features/for-you/ProfileNotice';
import RecommendationRow from '@/features/for-you/RecommendationRow';
import { useHiding } from '@/features/search/useHiding';

const ForYouScreen = (): ReactElement => {
  const list = useForYou();
  const { rows, showRowMenu } = useHiding(list.items, 'for you');

  return (
    <Screen header={<TitleBar title="For you" />}>
      <PagedList
        list={{ ...list, items: rows }}
        estimatedItemSize={160}
        header={
          <ProfileNotice>Chosen by your profile, and by what you save, apply to and hide.</ProfileNotice>
        }
        renderItem={(row) =>
          'undo' in row ? (
            <View role="alert" className="px-5 py-3">
              <Notice action={{ label: 'Undo', onPress: row.undo }}>{row.message}</Notice>
            </View>
          ) : (
            <RecommendationRow match={row} onMenu={showRowMenu} />
          )
        }
        empty={
          <EmptyState
            icon="search-outline"
            title="Nothing fits just now"
            message="Add interests or roles to your profile, or save a search to hear of new listings."
            action={{ label: 'Search listings', onPress: () => router.dismissTo('/search') }}
          />
        }
      />
    </Screen>
  );
};

export default ForYouScreen;
