import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { switchTo, useManagedOrganisations } from '@/api/console';
import Avatar from '@/common/content/Avatar';
import Icon from '@/common/content/Icon';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import SearchField from '@/common/controls/SearchField';
import ReadView from '@/common/states/ReadView';
import AppText from '@/common/text/AppText';
import { standingOf } from '@/features/console/wording';
import { attempt } from '@/utils/input/useAction';
import { useDebounced } from '@/utils/input/useDebounced';

interface OrganisationPickerProps {
  currentId: string;
  onDone: () => void;
}

const OrganisationPicker = ({ currentId, onDone }: OrganisationPickerProps): ReactElement => {
  const [typed, setTyped] = useState('');
  const list = useManagedOrganisations(useDebounced(typed));

  return (
    <View>
      <SearchField label="Search by name" value={typed} onChangeText={setTyped} className="mb-2" />
      <ReadView read={list}>
        {() =>
          list.items.map((organisation) => (
            <Row
              key={organisation.id}
              bare
              role="radio"
              aria-checked={organisation.id === currentId}
              leading={<Avatar square name={organisation.name} url={organisation.logoUrl} />}
              title={organisation.name}
              detail={standingOf(organisation)}
              trailing={organisation.id === currentId && <Icon name="checkmark" color="info" />}
              onPress={() => attempt(() => switchTo(organisation.id).then(onDone))}
            />
          ))
        }
      </ReadView>
      {list.data?.items.length === 0 && <AppText color="muted">None of yours has that name.</AppText>}
      {list.hasMore && <Button variant="plain" label="Show more" onPress={list.loadMore} />}
    </View>
  );
};

export default OrganisationPicker;
