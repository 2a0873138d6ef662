import type { ReactElement } from 'react';

import { useOperator } from '@/api/privacy';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import { openLink } from '@/utils/device/links';

/** Shows whatever the server's operator has set, and nothing if they have set none. */
const OperatorCard = (): ReactElement | null => {
  const { email, termsUrl, privacyUrl } = useOperator() ?? {};
  if (!email && !termsUrl && !privacyUrl) return null;

  return (
    <Card title="About this service" className="pb-2">
      {email && (
        <Row
          bare
          icon="mail-outline"
          title="Contact"
          detail={email}
          onPress={() => openLink(`mailto:${email}`)}
        />
      )}
      {termsUrl && <Row bare icon="document-text-outline" title="Terms" onPress={() => openLink(termsUrl)} />}
      {privacyUrl && (
        <Row bare icon="lock-closed-outline" title="Privacy policy" onPress={() => openLink(privacyUrl)} />
      )}
    </Card>
  );
};

export default OperatorCard;
