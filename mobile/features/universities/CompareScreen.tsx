import { MAX_COMPARED } from '@student-career/contract/discovery/organisations';
import type { Organisation } from '@student-career/contract/discovery/organisations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOrganisation } from '@/api/universities';
import ComparisonTable from '@/common/content/ComparisonTable';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import StaleNote from '@/common/states/StaleNote';
import { plainText } from '@/common/text/markdown/plainText';
import { toggleCompared, useCompared } from '@/features/universities/compared';
import { addressText, UNIVERSITY_FACTS } from '@/features/universities/wording';
import { openOrganisation } from '@/utils/navigation/routes';

const ROWS: { label: string; read: (university: Organisation) => string | null; long?: true }[] = [
  { label: 'Place', read: (university) => addressText(university) || null },
  ...UNIVERSITY_FACTS,
  { label: 'Requirements', read: ({ requirements }) => plainText(requirements) || null, long: true },
];

const findMore = (): void => router.dismissTo('/search?tab=university');

const CompareScreen = (): ReactElement => {
  const compared = useCompared((state) => state.universities);
  const reads = [
    useOrganisation(compared[0]?.id),
    useOrganisation(compared[1]?.id),
    useOrganisation(compared[2]?.id),
  ].slice(0, compared.length);
  const failed = reads.find(({ error }) => error);

  const columns = compared.map((university, index) => ({
    id: university.id,
    title: university.name,
    orgName: university.name,
    logoUrl: reads[index]?.data?.logoUrl,
    onOpen: () => openOrganisation(university.id),
    onRemove: () => toggleCompared(university),
  }));
  const rows = ROWS.map(({ read, ...row }) => ({
    ...row,
    cells: reads.map(({ data }) => (data ? read(data) : '…')),
  }));
  const addButton = compared.length > 0 && compared.length < MAX_COMPARED && (
    <Button small variant="tinted" icon="add" label="Add a university" onPress={findMore} />
  );

  return (
    <Screen header={<TitleBar title="Compare" backTo="/search?tab=university" />} footer={addButton}>
      {failed && <StaleNote read={failed} className="px-5" />}
      {failed && !failed.data && (
        <View className="px-5 pb-2">
          <Notice
            tone="danger"
            action={{ label: 'Retry', onPress: () => reads.forEach(({ refresh }) => void refresh()) }}
          >
            {failed.error?.message}
          </Notice>
        </View>
      )}
      {compared.length === 0 ? (
        <EmptyState
          icon="git-compare-outline"
          title="Nothing to compare"
          message={`Add up to ${MAX_COMPARED} universities to see them side by side.`}
          action={{ label: 'Find universities', onPress: findMore }}
        />
      ) : (
        <ComparisonTable columns={columns} rows={rows} />
      )}
    </Screen>
  );
};

export default CompareScreen;
