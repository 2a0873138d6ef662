import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { InsideText, useTextLook } from '@/common/text/textLook';
import type { AppTextProps } from '@/common/text/textLook';
import { MAX_FONT_SCALE } from '@/constants/typography';

/** All text. Set size, colour and weight by prop, not by class. Nested, it inherits what is not set. */
const AppText = (props: AppTextProps): ReactElement => {
  const { nested, classes, lines } = useTextLook(props);
  const { variant: _variant, color: _color, weight: _weight, ...rest } = props;

  return (
    <InsideText value>
      <Text
        maxFontSizeMultiplier={nested ? undefined : MAX_FONT_SCALE}
        {...rest}
        className={classes}
        numberOfLines={lines}
      />
    </InsideText>
  );
};

export default AppText;
