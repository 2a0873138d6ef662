/** Takes files that are dropped anywhere on the window. Returns whether some are being dragged over it. */
export type UseFileDrop = (onDrop: (files: File[]) => void) => boolean;

export const useFileDrop: UseFileDrop = () => false;
