import type { Notice } from '../../platform/notifications/notify';
import { quote } from '../../platform/notifications/quote';
import type { ReportRow } from './tables';

export type Reported = Pick<ReportRow, 'targetType' | 'snapshot'>;

/** A notice to an author that says which of their things it is about, and opens it. */
export const noticeAbout = (
  { targetType, snapshot }: Reported,
  title: string,
  detail?: string,
): Omit<Notice, 'userId'> => {
  const subject = (targetType !== 'listing' && quote(snapshot.text)) || snapshot.title;
  return { title, body: detail ? `${subject}\n${detail}` : subject, link: snapshot.link ?? undefined };
};
