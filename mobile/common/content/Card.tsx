import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface CardProps {
  title?: string;
  /** `surface` on the canvas, `fill` on a white screen. */
  ground?: 'surface' | 'fill';
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  className?: string;
  children?: ReactNode;
}

const Card = ({ title, ground, onPress, className = '', children }: CardProps): ReactElement => {
  const classes = `rounded-2xl p-4 ${ground === 'fill' ? 'bg-fill' : 'bg-surface'} ${className}`;
  const content = (
    <>
      {title ? (
        <AppText role="heading" variant="heading" className="mb-1">
          {title}
        </AppText>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} className={classes}>
      {content}
    </Touchable>
  ) : (
    <View className={classes}>{content}</View>
  );
};

export default Card;
