import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Sheet from '@/common/overlays/Sheet';
import AppText from '@/common/text/AppText';
import { ShowEvidence } from '@/features/listings/detail/evidence';
import type { Evidence } from '@/features/listings/detail/evidence';

interface EvidenceSheetProps {
  children: ReactNode;
}

/** One sheet for every fact, tag and line below it. */
const EvidenceSheet = ({ children }: EvidenceSheetProps): ReactElement => {
  const [evidence, setEvidence] = useState<Evidence>();
  return (
    <ShowEvidence value={setEvidence}>
      {children}
      <Sheet open={!!evidence} title={evidence?.title ?? ''} onClose={() => setEvidence(undefined)}>
        <View className="gap-3">
          {evidence?.value ? (
            <AppText selectable variant="label">
              {evidence.value}
            </AppText>
          ) : null}
          {evidence?.quotes.map((quote) => (
            <View key={quote} className="border-l-2 border-accent pl-3">
              <AppText selectable>{quote}</AppText>
            </View>
          ))}
          {evidence?.remarks.map((remark) => (
            <AppText key={remark} variant="detail" color="muted">
              {remark}
            </AppText>
          ))}
        </View>
      </Sheet>
    </ShowEvidence>
  );
};

export default EvidenceSheet;
