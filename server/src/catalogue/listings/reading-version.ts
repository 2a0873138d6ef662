/** Raise it with any change to how text is read (`facts/`, `roles/`, `study/`), and stored listings are read again. */
export const READING_VERSION = 10;
