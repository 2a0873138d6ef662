// A listing's text is kept as its word ids in order, seven bits to a byte, with the top bit set on every
// byte of an id but the last. That is enough to check a phrase, and to tell which words a removed listing held.

const MORE = 0x80;

/** The id that ends a listing's title, then its labels, then each part of its body. */
export const SECTION_BREAK = 0;

export const packIds = (ids: readonly number[]): Buffer => {
  const bytes: number[] = [];
  for (let id of ids) {
    for (; id >= MORE; id >>>= 7) bytes.push((id % MORE) | MORE);
    bytes.push(id);
  }
  return Buffer.from(bytes);
};

let unpacked = new Int32Array(0);

/** The answer holds until the next call. */
export const unpackIds = (sequence: Buffer): Int32Array => {
  if (unpacked.length < sequence.length) unpacked = new Int32Array(sequence.length);
  const ids = unpacked;
  let count = 0;
  for (let at = 0, id = 0, shift = 0; at < sequence.length; at++) {
    const byte = sequence[at] ?? 0;
    id |= (byte & ~MORE) << shift;
    shift += 7;
    if (byte < MORE) {
      ids[count++] = id;
      id = shift = 0;
    }
  }
  return ids.subarray(0, count);
};

export const hasPhrase = (sequence: Buffer, phrase: Buffer): boolean => {
  for (let at = sequence.indexOf(phrase); at >= 0; at = sequence.indexOf(phrase, at + 1)) {
    const startsAnId = (sequence[at - 1] ?? 0) < MORE;
    if (startsAnId) return true;
  }
  return false;
};
