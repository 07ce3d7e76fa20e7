import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback, useMemo} from 'react';
import {useStore} from 'react-redux';
import type {State} from '../../store/createStore';
import {draftIdOf, selectRestorable} from '../../store/draftActions';
import type {Offer} from '../../types/field';
import {CALCULATORS} from '../../utils/calculators';
import {endOf} from '../../utils/form/entries';
import {worksheetOf} from '../../utils/form/worksheet';
import {lendersIn, loansFrom, mayOffer, savedLoans} from '../../utils/vehicles/taking';
import type {Workbench} from './useWorkbench';

/** Each calculator's last one for each end. */
const lastQuickCalcs = (state: State, offer: Offer) =>
  CALCULATORS.filter(it => mayOffer(it, offer)).flatMap(calculator => {
    const sets = selectRestorable(state, draftIdOf({calculatorId: calculator.id}));
    const ends = sets.map(set => endOf(calculator, set));
    return sets.filter((_, at) => ends.indexOf(ends[at]) === at).map(set => ({calculator, set}));
  });

/** What a form can take from: the vehicle's other configurations, and Quick calcs. */
export function useLenders({garage, configuration, surroundings: {system}}: Workbench) {
  const store = useStore<State>();
  const ownId = configuration?.id;
  // No other work changes while the form is open, so each kind is looked for once.
  const lendersOf = useMemo(
    () =>
      weakMapMemoize((offer: Offer) => ({
        quick: lastQuickCalcs(store.getState(), offer),
        saved: garage ? lendersIn(garage, offer, ownId) : [],
      })),
    [store, garage, ownId],
  );

  const canTake = (offer: Offer) => Object.values(lendersOf(offer)).some(({length}) => length > 0);
  const loansOf = useCallback(
    (offer: Offer) => {
      const {quick, saved} = lendersOf(offer);
      return [
        ...(garage ? savedLoans(garage, saved, offer) : []),
        ...quick.flatMap(({calculator, set}) =>
          loansFrom(
            worksheetOf({calculator, system}, set),
            `Quick calc: ${calculator.title}`,
            ({offers}) => offers === offer,
          ),
        ),
      ];
    },
    [lendersOf, garage, system],
  );
  return {canTake, loansOf};
}
