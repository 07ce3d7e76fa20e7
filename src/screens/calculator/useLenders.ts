import {useMemo} from 'react';
import {useStore} from 'react-redux';
import type {State} from '../../store/createStore';
import {draftIdOf, selectDraft, selectRestorable} from '../../store/draftActions';
import {selectConfigurationsOf} from '../../store/selectors';
import {calculatorById, CALCULATORS} from '../../utils/calculators';
import type {Lender} from '../../utils/vehicles/borrowing';
import type {Session} from './useSession';

/** The last Quick calcs, and the vehicle's other configurations, the latest first. */
export function useLenders({vehicle, configuration}: Session): readonly Lender[] {
  const store = useStore<State>();
  const ownId = configuration?.id;
  // Read as the form opens, since no other work changes while it is open.
  return useMemo(() => {
    const state = store.getState();
    const others = vehicle
      ? selectConfigurationsOf(state, vehicle.id).filter(({id}) => id !== ownId)
      : [];
    const saved = others.reverse().flatMap((setup): Lender[] => {
      const lender = {
        name: setup.name,
        calculator: calculatorById(setup.calculator),
        setup,
        vehicle,
      };
      const draft = selectDraft(state, setup.id);
      return draft
        ? [{...lender, name: `${setup.name}, unsaved changes`, setup: {...setup, ...draft}}, lender]
        : [lender];
    });
    const quick = CALCULATORS.flatMap((calculator): Lender[] => {
      const [setup] = selectRestorable(state, draftIdOf({calculatorId: calculator.id}));
      return setup ? [{name: `Last Quick calc: ${calculator.title}`, calculator, setup}] : [];
    });
    return [...quick, ...saved];
  }, [store, vehicle, ownId]);
}
