import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { useMemo, useState } from 'react';

import { hide, unhide } from '@/api/search';
import { attempt } from '@/utils/input/useAction';
import { useSteady } from '@/utils/input/useSteady';
import { openOrganisation } from '@/utils/navigation/routes';
import { useMenu } from '@/utils/overlays/useMenu';

/** Stands where a hidden row was. Unlike a toast it waits, so a keyboard or a screen reader can reach Undo. */
export interface HiddenNote {
  id: string;
  message: string;
  undo: () => void;
}

interface Hiding<Row> {
  rows: (Row | HiddenNote)[];
  showRowMenu: (listing: ListingSummary) => void;
}

/** `listKey` names the search, since a note belongs to the list in which it was made. */
export const useHiding = <Row extends ListingSummary>(hits: Row[], listKey: string): Hiding<Row> => {
  const showMenu = useMenu();
  const [last, setLast] = useState<{ note: HiddenNote; targetId: string; index: number; listKey: string }>();

  const showRowMenu = useSteady(({ id, title, orgId, orgName }: ListingSummary) => {
    const above = hits.slice(
      0,
      hits.findIndex((hit) => hit.id === id),
    );
    const hideAs = (targetId: string, message: string): void =>
      attempt(async () => {
        await hide(targetId);
        const undo = (): void => attempt(() => unhide(targetId).then(() => setLast(undefined)));
        const index = above.filter((hit) => hit.orgId !== targetId).length;
        setLast({ note: { id: `hidden ${targetId}`, message, undo }, targetId, index, listKey });
      });
    showMenu(
      [
        { label: `About ${orgName}`, onPress: () => openOrganisation(orgId) },
        { label: 'Hide this listing', onPress: () => hideAs(id, `${title} is hidden`) },
        {
          label: `Hide everything from ${orgName}`,
          onPress: () => hideAs(orgId, `Everything from ${orgName} is hidden`),
        },
      ],
      title,
    );
  });

  const rows = useMemo(() => {
    const isBack = hits.some(({ id, orgId }) => id === last?.targetId || orgId === last?.targetId);
    if (last?.listKey !== listKey || isBack) return hits;
    return [...hits.slice(0, last.index), last.note, ...hits.slice(last.index)];
  }, [hits, last, listKey]);

  return { rows, showRowMenu };
};
