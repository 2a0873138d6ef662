import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import Tag from '@/common/content/Tag';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import type { Tone } from '@/constants/colors';

interface ResultRowProps {
  orgName: string;
  logoUrl: string | null;
  title: ReactNode;
  /** Empty ones are left out. */
  lines: [string, string];
  tags: { label: string; tone?: Tone }[];
  /** One or two IconButtons, down the right edge. */
  actions: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  selected?: boolean;
  /** Reaches over the gutter of a scrolling Screen. */
  bleed?: boolean;
  /** More lines under the tags. No buttons. */
  children?: ReactNode;
  /** Below the pressable part, so it may hold a button. */
  footer?: ReactNode;
}

/** The row of a listing or a university: a logo, a title, two lines of facts, and tags. */
const ResultRow = (props: ResultRowProps): ReactElement => {
  const { orgName, logoUrl, title, lines, tags, actions, onPress, onLongPress, selected, bleed } = props;
  // Under two lines the tags are clear of the buttons, and can have the whole width.
  const tagWidth = lines.every(Boolean) ? '-mr-8' : '';

  return (
    <View className={`${selected ? 'bg-press' : ''} ${bleed ? '-mx-5' : ''}`}>
      <Touchable
        feedback="tint"
        onPress={onPress}
        onLongPress={onLongPress}
        className="min-h-[92px] flex-row gap-3 py-3.5 pl-5 pr-[52px]"
      >
        <Avatar square name={orgName} url={logoUrl} />
        <View className="flex-1 gap-0.5">
          {title}
          {lines.filter(Boolean).map((line) => (
            <AppText key={line} variant="detail" color="muted" numberOfLines={2}>
              {line}
            </AppText>
          ))}
          {tags.length > 0 && (
            <View className={`mt-1 flex-row flex-wrap gap-1.5 ${tagWidth}`}>
              {tags.map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
            </View>
          )}
          {props.children}
        </View>
      </Touchable>
      {props.footer}
      <View className="absolute right-2 top-0.5">{actions}</View>
      <View className="absolute bottom-0 left-5 right-5 h-px bg-line" />
    </View>
  );
};

export default ResultRow;
