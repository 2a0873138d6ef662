import type { GroupCard } from '@student-career/contract/chat/groups';

import { dotted } from '@/utils/wording/words';

/** "Data Analyst Intern · Northwind Labs". */
export const listedUnder = ({ listed }: GroupCard): string => dotted(listed?.listingTitle, listed?.orgName);

export const WHAT_IS_PUBLIC =
  'Anyone can see the group’s name, description and size, and ask to join. Members and messages stay private, and admins decide who gets in.';
