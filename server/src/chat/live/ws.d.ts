import 'ws';

// Exported by the package, and missing from its published types.
declare module 'ws' {
  export const Sender: {
    frame: (data: Buffer, options: { fin: boolean; opcode: number; mask: boolean }) => Buffer[];
  };
}
