import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useScholarshipMatches } from '@/api/scholarships';
import Notice from '@/common/content/Notice';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import MatchRow from '@/features/scholarships/MatchRow';

const ScholarshipsScreen = (): ReactElement => (
  <Screen header={<TitleBar title="Your scholarships" />}>
    <PagedList
      list={useScholarshipMatches()}
      estimatedItemSize={150}
      header={
        <View className="px-5 pb-1">
          <Notice action={{ label: 'Edit profile', onPress: () => router.push('/profile/edit') }}>
            Matched on your country, GPA and financial need.
          </Notice>
        </View>
      }
      renderItem={(match) => <MatchRow match={match} />}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title="No matches yet"
          message="No open scholarship fits your profile. New ones appear here as they are posted."
          action={{
            label: 'Browse all scholarships',
            onPress: () => router.navigate('/search?tab=scholarship'),
          }}
        />
      }
    />
  </Screen>
);

export default ScholarshipsScreen;
