import { newMemory } from '@pit/core/memory';
import { figuresOf, headlineOf } from '@pit/core/numbers/headline';
import { computeNumbers } from '@pit/core/numbers/numbers';
import { createSelector } from '@reduxjs/toolkit';
import { wordFigures, wordHome } from '../../i18n/wordHome';
import { selectLoaded, selectPortfolio, selectSnapshots } from './portfolio';
import { selectNow, selectSample } from './session';

/** After a save, only the records that changed are worked out again. */
const memory = newMemory();

/** Null until a whole copy has loaded and the user has a base currency. */
export const selectNumbers = createSelector(
  [selectLoaded, selectPortfolio, selectNow],
  (loaded, portfolio, now) =>
    loaded && portfolio.settings.baseCurrency
      ? computeNumbers(portfolio, now, memory)
      : null,
);

export const selectFigureWords = createSelector(
  [selectNumbers],
  numbers => numbers && wordFigures(figuresOf(numbers)),
);

export const selectHeadline = createSelector(
  [selectNumbers, selectSnapshots],
  (numbers, snapshots) => numbers && headlineOf(numbers, snapshots),
);

/** What Home draws, and what the first-frame record keeps. */
export const selectHomeWords = createSelector(
  [selectHeadline, selectSample, selectNow],
  (headline, sample, now) => headline && wordHome(headline, { sample, now }),
);
