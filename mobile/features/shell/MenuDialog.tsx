import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import Row from '@/common/content/Row';
import Backdrop from '@/common/overlays/Backdrop';
import ModalLayer from '@/common/overlays/ModalLayer';
import AppText from '@/common/text/AppText';
import { SHEET_MAX_WIDTH } from '@/constants/layout';
import { useDialogs } from '@/stores/dialogs';

const close = (): void => useDialogs.setState({ menu: null });

/** Shows `useMenu`'s items in a browser. */
const MenuDialog = (): ReactElement | null => {
  const menu = useDialogs((state) => state.menu);
  if (!menu) return null;

  return (
    <ModalLayer label={menu.title ?? 'Menu'} onClose={close}>
      <Backdrop onPress={close} />
      <View
        className="mt-auto max-h-[90%] w-full self-center rounded-t-[25px] bg-surface pt-3"
        style={{ maxWidth: SHEET_MAX_WIDTH }}
      >
        <ScrollView contentContainerClassName="px-5 pb-3 pt-1">
          {menu.title ? (
            <AppText variant="small" color="muted" numberOfLines={2} className="my-2">
              {menu.title}
            </AppText>
          ) : null}
          {menu.items.map(({ label, destructive, onPress }) => (
            <Row
              key={label}
              bare
              title={label}
              destructive={destructive}
              onPress={() => {
                close();
                onPress();
              }}
            />
          ))}
          <Row bare title={<AppText color="muted">Cancel</AppText>} onPress={close} />
        </ScrollView>
      </View>
    </ModalLayer>
  );
};

export default MenuDialog;
