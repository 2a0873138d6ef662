import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSteady } from '@/utils/input/useSteady';

import type { UseFileDrop } from './useFileDrop';

export const useFileDrop: UseFileDrop = (onDrop) => {
  const [dragging, setDragging] = useState(false);
  const deliver = useSteady(onDrop);

  const listen = useCallback(() => {
    const listening = new AbortController();
    const onDrag = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      // Leaving the window, unlike leaving one element for another, has no related target.
      setDragging(event.type === 'dragover' || (event.type === 'dragleave' && !!event.relatedTarget));
      if (event.type === 'drop') deliver([...event.dataTransfer.files]);
    };
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      window.addEventListener(type, onDrag, listening);
    return () => listening.abort();
  }, [deliver]);

  useFocusEffect(listen);
  return dragging;
};
