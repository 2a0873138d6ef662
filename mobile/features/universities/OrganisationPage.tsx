import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { useOrganisation } from '@/api/universities';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import MergeSheet from '@/features/moderation/MergeSheet';
import OrganisationIntro from '@/features/universities/OrganisationIntro';
import OrganisationListings from '@/features/universities/OrganisationListings';
import SaveUniversityButton from '@/features/universities/SaveUniversityButton';
import UniversityActions from '@/features/universities/UniversityActions';
import { shareRoute } from '@/utils/device/links';

interface OrganisationPageProps {
  id: string;
}

/** A university's or a company's page, as a screen or as the detail of a SplitView. */
const OrganisationPage = ({ id }: OrganisationPageProps): ReactElement => {
  const read = useOrganisation(id);
  const published = read.data?.status === 'published' ? read.data : undefined;
  const university = published?.type === 'university' ? published : undefined;
  const isModerator = useMe().role === 'moderator';
  const [merging, setMerging] = useState(false);

  const actions = published && (
    <>
      {isModerator && (
        <IconButton
          icon="git-merge-outline"
          label="Merge into another page"
          size={22}
          onPress={() => setMerging(true)}
        />
      )}
      <IconButton
        icon="share-outline"
        label="Share"
        size={22}
        onPress={() => void shareRoute(`/organisations/${id}`, published.name)}
      />
      {university && <SaveUniversityButton university={university} />}
    </>
  );

  return (
    <Screen
      header={<TitleBar backTo="/search" actions={actions} />}
      footer={university && <UniversityActions university={university} />}
    >
      {read.data ? (
        <OrganisationListings orgId={read.data.id} intro={<OrganisationIntro organisation={read.data} />} />
      ) : (
        <View className="flex-1 px-5">
          <ReadView read={read}>{() => null}</ReadView>
        </View>
      )}
      {merging && published && <MergeSheet duplicate={published} onClose={() => setMerging(false)} />}
    </Screen>
  );
};

export default OrganisationPage;
