import { MAX_QUERY_LENGTH } from '@student-career/contract/discovery/search';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import SearchField from '@/common/controls/SearchField';
import { TABS } from '@/features/search/tabs';
import type { SearchControl } from '@/features/search/useSearch';

/** Lets the key be painted first, and makes one search of a key that is held down. */
const TYPING_PAUSE_MS = 40;

interface QueryFieldProps {
  control: SearchControl;
  onTyping: (typing: boolean) => void;
  onSubmit: (q: string) => void;
}

/** It holds its own text, so that a key press draws nothing else. */
const QueryField = ({ control, onTyping, onSubmit }: QueryFieldProps): ReactElement => {
  const { q, tab } = control.search;
  const [text, setText] = useState(q);
  const sent = useRef(q);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(pause.current), []);
  useEffect(() => {
    // A query that the field did not send came from a link, a suggestion or a saved search.
    if (q === sent.current) return;
    clearTimeout(pause.current);
    sent.current = q;
    setText(q);
  }, [q]);

  const type = (typed: string): void => {
    setText(typed);
    if (typed !== '') onTyping(true);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => {
      sent.current = typed.trim();
      control.type(sent.current);
    }, TYPING_PAUSE_MS);
  };
  const settle = (): string => {
    clearTimeout(pause.current);
    sent.current = text.trim();
    control.change({ q: sent.current });
    return sent.current;
  };

  return (
    <SearchField
      label={`Search ${TABS[tab].label.toLowerCase()}`}
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      onFocus={() => onTyping(true)}
      onBlur={() => {
        // In a browser the field loses focus on the way to a suggestion, or to a screen that Back must undo.
        if (Platform.OS === 'web') settle();
        else onTyping(false);
      }}
      onChangeText={type}
      onSubmitEditing={() => onSubmit(settle())}
      className="mr-1.5 flex-1"
    />
  );
};

export default QueryField;
