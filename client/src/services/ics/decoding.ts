const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
/** Keeps the argument count of `String.fromCharCode` within every engine's limit. */
const CHUNK_LENGTH = 8192;
const WINDOWS_1252_OFFSET = 0x80;
/** The bytes from 0x80 to 0x9F. Every other byte equals its code point. */
const WINDOWS_1252_CHARACTERS = "€\ufffd‚ƒ„…†‡ˆ‰Š‹Œ\ufffdŽ\ufffd\ufffd‘’“”•–—˜™š›œ\ufffdžŸ";

/** What a decoder writes for invalid bytes. */
export const REPLACEMENT_CHARACTER = "\ufffd";

function joinCodeUnits(codeUnits: Uint16Array): string {
  let text = "";
  for (let index = 0; index < codeUnits.length; index += CHUNK_LENGTH) {
    text += String.fromCharCode(...codeUnits.subarray(index, index + CHUNK_LENGTH));
  }
  return text;
}

/** Precedes decoding, because a line may be folded inside a UTF-8 sequence (RFC 5545, 3.1). */
function unfoldBytes(bytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(bytes.length);
  let length = 0;
  for (const byte of bytes) {
    const isFold = (byte === SPACE || byte === TAB) && output[length - 1] === LINE_FEED;
    if (isFold) length -= output[length - 2] === CARRIAGE_RETURN ? 2 : 1;
    else output[length++] = byte;
  }
  return output.subarray(0, length);
}

function decodeWindows1252(bytes: Uint8Array): string {
  return joinCodeUnits(
    Uint16Array.from(
      bytes,
      (byte) => WINDOWS_1252_CHARACTERS.codePointAt(byte - WINDOWS_1252_OFFSET) ?? byte,
    ),
  );
}

/** Decodes UTF-8, UTF-16LE with a BOM, or Windows-1252. Expo's `TextDecoder` knows only UTF-8. */
export function decodeIcsFile(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) {
    return joinCodeUnits(new Uint16Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 1));
  }
  const unfoldedBytes = unfoldBytes(bytes);
  const text = new TextDecoder().decode(unfoldedBytes);
  // A UTF-8 file with one damaged character still has valid non-ASCII ones.
  const isUtf8 = !text.includes(REPLACEMENT_CHARACTER) || /[\u0080-\ufffc]/.test(text);
  return isUtf8 ? text : decodeWindows1252(unfoldedBytes);
}
