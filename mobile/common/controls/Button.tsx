import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { usePalette } from '@/stores/theme';

const LOOKS = {
  primary: { ground: 'bg-button', text: 'white' },
  secondary: { ground: 'bg-fill', text: 'ink' },
  tinted: { ground: 'bg-info-ground', text: 'info' },
  danger: { ground: 'bg-danger-ground', text: 'danger' },
  plain: { ground: '', text: 'info' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  /** 44 px high in place of 52. */
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone is ambiguous, as "Remove" is in a list. */
  accessibilityLabel?: string;
  className?: string;
}

const Button = (props: ButtonProps): ReactElement => {
  const { label, onPress, variant = 'primary', small, icon, busy, disabled, className = '' } = props;
  const { ground, text } = disabled ? ({ ground: 'bg-fill', text: 'muted' } as const) : LOOKS[variant];
  const size = small ? 'min-h-11 rounded-xl px-4' : 'min-h-[52px] rounded-[14px] px-5';
  const palette = usePalette();

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 ${size} ${ground} ${className}`}
    >
      {busy ? (
        <ActivityIndicator color={palette[text]} />
      ) : (
        icon && <Icon name={icon} size={18} color={text} />
      )}
      <AppText
        variant={small ? 'small' : 'control'}
        weight="semibold"
        color={text}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
