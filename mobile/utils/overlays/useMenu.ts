import { followsTapClosely } from '@/utils/input/strayTaps';
import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '@/constants/colors';
import { SHEET_MAX_WIDTH } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useScheme } from '@/stores/theme';

export interface MenuItem {
  label: string;
  onPress: () => unknown;
  destructive?: boolean;
}

/** Items may be `false`, so that a condition can sit in the list. Cancel is added. */
export type ShowMenu = (items: (MenuItem | false | null | undefined)[], title?: string) => void;

export const useMenu = (): ShowMenu => {
  const { showActionSheetWithOptions } = useActionSheet();
  const scheme = useScheme();
  const { bottom } = useSafeAreaInsets();

  return useCallback<ShowMenu>(
    function showMenu(candidates, title) {
      const items = candidates.filter((item) => !!item);
      const palette = PALETTES[scheme];
      showActionSheetWithOptions(
        {
          title,
          options: [...items.map((item) => item.label), 'Cancel'],
          cancelButtonIndex: items.length,
          destructiveButtonIndex: items.flatMap((item, index) => (item.destructive ? [index] : [])),
          userInterfaceStyle: scheme,
          useModal: true,
          destructiveColor: palette.danger,
          textStyle: { color: palette.ink, fontFamily: FONT_FAMILIES.medium },
          titleTextStyle: { color: palette.muted, fontFamily: FONT_FAMILIES.medium },
          containerStyle: {
            width: '100%',
            maxWidth: SHEET_MAX_WIDTH,
            marginHorizontal: 'auto',
            backgroundColor: palette.surface,
            borderTopLeftRadius: 20,
            borderTopRightRadius: 20,
            paddingTop: 8,
            paddingBottom: bottom + 8,
            paddingHorizontal: 4,
          },
        },
        (index) => {
          const item = items[index ?? items.length];
          if (item?.destructive && followsTapClosely()) showMenu(candidates, title);
          else item?.onPress();
        },
      );
    },
    [showActionSheetWithOptions, scheme, bottom],
  );
};
