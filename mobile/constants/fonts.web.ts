import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2';
import medium from 'pretendard/dist/web/static/woff2-subset/Pretendard-Medium.subset.woff2';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import semibold from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';

import { FONT_FAMILIES } from '@/constants/typography';

/** The subset files are a fraction of the full ones to download. */
export const FONT_FILES = {
  [FONT_FAMILIES.regular]: regular,
  [FONT_FAMILIES.medium]: medium,
  [FONT_FAMILIES.semibold]: semibold,
  [FONT_FAMILIES.bold]: bold,
};
