import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

function decodesFontNames(): boolean {
  try {
    return ['ascii', 'utf-16be', 'x-mac-roman'].every(label => new globalThis.TextDecoder(label));
  } catch {
    return false;
  }
}

// fontkit makes a TextDecoder as it loads, and React Native promises none.
if (!decodesFontNames()) Object.assign(globalThis, { TextDecoder });
