import type { ReactElement } from 'react';

import AppText from '@/common/text/AppText';

interface FormErrorProps {
  message: string | undefined;
}

const FormError = ({ message }: FormErrorProps): ReactElement | null =>
  message ? (
    <AppText role="alert" variant="detail" weight="medium" color="danger">
      {message}
    </AppText>
  ) : null;

export default FormError;
