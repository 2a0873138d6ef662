import type { ReactElement } from 'react';

import type { IconName } from '@/common/content/Icon';
import EmptyState from '@/common/states/EmptyState';
import { hasCode, messageOf, OFFLINE_MESSAGE } from '@/utils/network/errors';

const isClosed = (error: unknown): boolean => hasCode(error, 'FORBIDDEN') || hasCode(error, 'NOT_VERIFIED');

const describe = (error: unknown): { icon: IconName; title: string; message: string } => {
  if (hasCode(error, 'OFFLINE')) {
    return {
      icon: 'cloud-offline-outline',
      title: OFFLINE_MESSAGE,
      message: 'This will load when the connection is back.',
    };
  }
  if (hasCode(error, 'UNAVAILABLE')) {
    return {
      icon: 'construct-outline',
      title: 'The server is down',
      message: 'Nothing of yours is lost. Try again in a few minutes.',
    };
  }
  if (isClosed(error)) return { icon: 'lock-closed-outline', title: 'No access', message: messageOf(error) };
  const title = hasCode(error, 'NOT_FOUND') ? 'Not found' : 'This did not load';
  return { icon: 'alert-circle-outline', title, message: messageOf(error) };
};

const isFinal = (error: unknown): boolean => hasCode(error, 'NOT_FOUND') || isClosed(error);

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Fills the place of something that failed to load: offline, server down, or refused. */
const ErrorState = ({ error, onRetry }: ErrorStateProps): ReactElement => (
  <EmptyState
    {...describe(error)}
    action={isFinal(error) ? undefined : { label: 'Retry', onPress: () => void onRetry() }}
  />
);

export default ErrorState;
