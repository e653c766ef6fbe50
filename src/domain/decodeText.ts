import { strFromU8 } from 'fflate';

const UTF8_BYTE_ORDER_MARK = /^\xEF\xBB\xBF/;
const UTF8_MULTIBYTE_SEQUENCES =
  /[\xC2-\xDF][\x80-\xBF]|[\xE0-\xEF][\x80-\xBF]{2}|[\xF0-\xF4][\x80-\xBF]{3}/g;

/**
 * Decodes text of an unknown encoding: as UTF-8 if it is well-formed, otherwise as Latin-1.
 * On Hermes, `strFromU8` keeps a byte order mark and consumes the bytes after a malformed one.
 */
export function decodeText(bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true).replace(UTF8_BYTE_ORDER_MARK, '');
  const isMalformed = /[\x80-\xFF]/.test(latin1Text.replace(UTF8_MULTIBYTE_SEQUENCES, ''));
  return isMalformed ? latin1Text : strFromU8(bytes.subarray(bytes.length - latin1Text.length));
}
