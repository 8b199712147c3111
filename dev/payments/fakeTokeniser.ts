import findKey from 'lodash/findKey';
import type { CardTokeniser } from '../../src/services/cardTokeniser';
import { TEST_CARDS, testToken, type TestCard } from './testCards';

export const fakeTokeniser: CardTokeniser = {
  async tokenise({ number }) {
    const card = findKey(TEST_CARDS, known => known === number) as TestCard | undefined;
    return testToken(card ?? 'decline', number.slice(-4));
  },
};
