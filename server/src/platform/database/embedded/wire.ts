// The little of PostgreSQL's wire protocol that sharing one session needs.
// A message is a type byte, then a 32-bit length that counts itself, then the content.

const code = (letter: string): number => letter.charCodeAt(0);

export const MessageType = {
  query: code('Q'),
  sync: code('S'),
  terminate: code('X'),
  notification: code('A'),
  readyForQuery: code('Z'),
};

export const HEADER_BYTES = 5;

/** The status byte of ReadyForQuery outside a transaction. */
export const IDLE = code('I');

/** AuthenticationOk, then ReadyForQuery. */
export const WELCOME = Buffer.from([
  code('R'),
  0,
  0,
  0,
  8,
  0,
  0,
  0,
  0,
  MessageType.readyForQuery,
  0,
  0,
  0,
  5,
  IDLE,
]);

export const ROLLBACK = Buffer.from('Q\0\0\0\x0dROLLBACK\0', 'latin1');

/** The whole messages at the start of `bytes`. */
export function* messagesIn(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start + HEADER_BYTES <= bytes.length;) {
    const end = start + 1 + bytes.readUInt32BE(start + 1);
    if (end > bytes.length) return;
    yield bytes.subarray(start, end);
    start = end;
  }
}

/** Gathers a client's bytes into requests: runs of messages that the database answers as one. */
export class RequestReader {
  private chunks: Buffer[] = [];
  private bytesMissing = 0;
  private messages: Buffer[] = [];

  *read(chunk: Buffer): Generator<Buffer> {
    this.chunks.push(chunk);
    this.bytesMissing -= chunk.length;
    // Joining on every chunk would take quadratic time over a large batch of rows.
    if (this.bytesMissing > 0) return;

    let unread = Buffer.concat(this.chunks);
    for (const message of messagesIn(unread)) {
      unread = unread.subarray(message.length);
      if (message[0] === MessageType.terminate) continue;
      this.messages.push(message);
      if (message[0] === MessageType.query || message[0] === MessageType.sync) {
        yield Buffer.concat(this.messages.splice(0));
      }
    }
    this.chunks = [unread];
    this.bytesMissing = unread.length < HEADER_BYTES ? 0 : 1 + unread.readUInt32BE(1) - unread.length;
  }
}
