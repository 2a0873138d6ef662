import type { TextColor } from '@/common/text/textLook';
import type { Tone } from '@/constants/colors';

export const TONES: Record<Tone, { ground: string; text: TextColor }> = {
  neutral: { ground: 'bg-fill', text: 'muted' },
  info: { ground: 'bg-info-ground', text: 'info' },
  good: { ground: 'bg-good-ground', text: 'good' },
  warn: { ground: 'bg-warn-ground', text: 'warn' },
  danger: { ground: 'bg-danger-ground', text: 'danger' },
};
