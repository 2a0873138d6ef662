import type { Listing } from '@student-career/contract/catalogue/listings';
import { formatAmount, formatMoney } from '@student-career/contract/catalogue/money';
import type { Pay } from '@student-career/contract/catalogue/money';
import { countryName } from '@student-career/contract/platform/countries';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePayComparison } from '@/api/listings';
import Card from '@/common/content/Card';
import AppText from '@/common/text/AppText';
import { plural } from '@/utils/wording/words';

/** The share of the scale left free at each end. */
const MARGIN = 0.12;

interface PayScaleProps {
  listing: Listing;
  pay: Pay;
}

/** The listing's pay against the middle half of similar ones. Nothing where there are too few. */
const PayScale = ({ listing: { id, kind, countries }, pay }: PayScaleProps): ReactElement | null => {
  const comparison = usePayComparison(id);
  if (!comparison) return null;

  const { own, lowerQuartile, median, upperQuartile, listings, employers } = comparison;
  const [low, high] = [Math.min(own, lowerQuartile), Math.max(own, upperQuartile)];
  const percentAt = (amount: number): number =>
    100 * (high > low ? MARGIN + ((amount - low) / (high - low)) * (1 - 2 * MARGIN) : 0.5);
  const standing =
    (own < lowerQuartile && 'less than') || (own > upperQuartile && 'more than') || 'about the same as';
  const typical = formatMoney({ ...pay, min: lowerQuartile, max: upperQuartile });

  return (
    <Card ground="fill" className="gap-2">
      <AppText variant="label" weight="bold">
        Pays {standing} most like it
      </AppText>
      <View aria-hidden className="h-5 justify-center">
        <View className="h-1.5 rounded-full bg-faint opacity-40" />
        <View
          className="absolute h-1.5 rounded-full bg-accent"
          style={{ left: `${percentAt(lowerQuartile)}%`, right: `${100 - percentAt(upperQuartile)}%` }}
        />
        <View
          className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-fill bg-ink"
          style={{ left: `${percentAt(own)}%` }}
        />
      </View>
      <AppText variant="small" weight="regular">
        This one: {pay.min === pay.max ? '' : 'about '}
        {formatAmount(pay.min === pay.max ? (pay.min ?? own) : own, pay.currency)}. The middle half pay{' '}
        {typical}, around {formatAmount(median, pay.currency)}.
      </AppText>
      <AppText variant="detail" color="muted">
        From {plural(listings, `open ${kind}`)} at {plural(employers, 'other employer')} here, in the same
        field, level and country ({countries.map(countryName).join()}).
      </AppText>
    </Card>
  );
};

export default PayScale;
