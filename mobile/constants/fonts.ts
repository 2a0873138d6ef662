import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import medium from 'pretendard/dist/public/static/Pretendard-Medium.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import semibold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

import { FONT_FAMILIES } from '@/constants/typography';

/** The subset files exist only as WOFF, which Android cannot load. */
export const FONT_FILES = {
  [FONT_FAMILIES.regular]: regular,
  [FONT_FAMILIES.medium]: medium,
  [FONT_FAMILIES.semibold]: semibold,
  [FONT_FAMILIES.bold]: bold,
};
