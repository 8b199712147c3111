import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { Refusal } from '../../../../domain/calls/refusal';
import { askAboutSheet, CODE_PAGES } from '../../../../domain/spreadsheets/sheet';

/** What a decoder puts in place of bytes that it cannot read. */
export const UNREADABLE = '\ufffd';

const WORD_END = /[ \t\r\n,;"]/;
const WORD_LENGTH = 20;
const WORDS_SHOWN = 8;

/** The first word to use each byte beyond ASCII, as far as a button can show. */
function accentedWords(bytes: Buffer): Buffer {
  const text = bytes.toString('latin1');
  const places = range(0x80, 0x100).map(byte => bytes.indexOf(byte));
  const words = sortBy(places.filter(at => at >= 0)).map(at => {
    const before = text.slice(Math.max(at - WORD_LENGTH, 0), at).split(WORD_END);
    return `${before.at(-1)}${text.slice(at, at + WORD_LENGTH).split(WORD_END)[0]}`;
  });
  return Buffer.from(uniq(words).slice(0, WORDS_SHOWN).join(', '), 'latin1');
}

/** Shows the same words in each code page that fits, for the user to recognise. */
export function whichCodePage(bytes: Buffer): Refusal {
  const words = accentedWords(bytes);
  const choices = CODE_PAGES.filter(
    page => !legacyHookDecode(bytes, page).includes(UNREADABLE),
  ).map(value => ({ value, label: legacyHookDecode(words, value) }));
  if (choices.length === 0) {
    return new Refusal('invalid', 'Some letters in this file are damaged. Save it again as .xlsx');
  }
  return askAboutSheet('This file does not say which alphabet it uses. Which of these is right?', {
    about: 'encoding',
    choices: uniqBy(choices, 'label'),
  });
}
