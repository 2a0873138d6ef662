import type { ReactElement } from 'react';

import Icon from '@/common/content/Icon';
import type { Option } from '@/common/controls/options';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useMenu } from '@/utils/overlays/useMenu';

interface MenuButtonProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The chosen option in small print, which opens a menu of the others. */
const MenuButton = <Value extends string>({
  title,
  options,
  value,
  onChange,
}: MenuButtonProps<Value>): ReactElement => {
  const showMenu = useMenu();
  const current = options.find((option) => option.value === value)?.label;
  const items = options.map((option) => ({ label: option.label, onPress: () => onChange(option.value) }));

  return (
    <Touchable
      aria-label={`${title}: ${current}`}
      onPress={() => showMenu(items, title)}
      className="min-h-11 min-w-11 flex-row items-center justify-end gap-0.5"
    >
      <AppText variant="detail" color="muted">
        {current}
      </AppText>
      <Icon name="chevron-down" size={14} color="muted" />
    </Touchable>
  );
};

export default MenuButton;
