import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const folder = dirname(createRequire(import.meta.url).resolve('@electric-sql/pglite'));

// V8 shares a module's machine code between threads while anything holds it. Held here, PostgreSQL is
// compiled once for all the test files of a process, which halves the start of each server.
globalThis.compiledDatabase ??= await WebAssembly.compile(readFileSync(join(folder, 'pglite.wasm')));
