import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { switchTo, useManagedOrganisations } from '@/api/console';
import AppText from '@/common/AppText';
import Avatar from '@/common/Avatar';
import Button from '@/common/Button';
import Icon from '@/common/Icon';
import ReadView from '@/common/ReadView';
import Row from '@/common/Row';
import SearchField from '@/common/SearchField';
import { standingOf } from '@/features/console/wording';
import { attempt } from '@/utils/useAction';
import { useDebounced } from '@/utils/useDebounced';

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
