// A box can take a number that another calculator has worked out. It follows a saved one.
import type {Calculator} from '../../types/calculator';
import type {End, Offer} from '../../types/field';
import type {Garage, Loan, Surroundings, Worksheet} from '../../types/form';
import type {Configuration, Entries, Source} from '../../types/records';
import {calculatorById} from '../calculators';
import {endOf} from '../form/entries';
import {examplesBehind} from '../form/reliance';
import {worksheetOf} from '../form/worksheet';

/** Each is solved as it is listed, so a vehicle with thousands lists only its latest. */
const MOST_LENDERS = 40;

export const mayOffer = ({results}: Calculator, offer: Offer | undefined) =>
  offer !== undefined && results.some(({offers}) => offers === offer);

/** Every number that a form has for other forms. */
export function loansFrom(lender: Worksheet, name: string, isWanted: (result: Offered) => boolean) {
  const {listed, results} = lender.calculator.outcome(lender.inputs, lender.vehicleType);
  return listed.flatMap(({key, offers}): Loan[] => {
    const value = results[key];
    if (!offers || typeof value !== 'number' || !isWanted({key, offers})) return [];
    const isExample = examplesBehind(lender, [key]).length > 0;
    return [{result: key, name, value, isExample, end: lender.end, lender}];
  });
}

interface Offered {
  readonly key: string;
  readonly offers: Offer;
}

/** The vehicle's other configurations that may have this kind of number, the latest first. */
export const lendersIn = ({vehicle, configurations}: Garage, offer: Offer, ownId?: string) =>
  Object.values(configurations)
    .filter(
      ({id, vehicleId, calculator}) =>
        vehicleId === vehicle.id && id !== ownId && mayOffer(calculatorById(calculator), offer),
    )
    .reverse();

export const savedLoans = (garage: Garage, lenders: readonly Configuration[], offer: Offer) =>
  lenders.slice(0, MOST_LENDERS).flatMap(saved =>
    loansFrom(savedSheet(garage, saved), saved.name, ({offers}) => offers === offer).map(loan => ({
      ...loan,
      id: saved.id,
    })),
  );

const sourceOf = (id: string, {result, name, value, isExample}: Loan): Source => ({
  id,
  result,
  name,
  value,
  isExample,
});

/**
 * `takers` are the calculators that are waiting for this one. What a calculator offers never rests on
 * a number from its own kind, so that number's last value serves, and two bars may take from each other.
 */
export function surroundingsIn(
  garage: Garage,
  own: Pick<Configuration, 'calculator'> & Partial<Configuration>,
  takers: readonly string[] = [],
): Surroundings {
  const followed = new Map<string, Source | undefined>();
  function follow(last: Source) {
    const {id, result} = last;
    const saved = garage.configurations[id];
    if (!saved || takers.includes(saved.calculator)) return saved && last;
    if (!followed.has(id + result)) {
      const lender = savedSheet(garage, saved, [...takers, own.calculator]);
      const [loan] = loansFrom(lender, saved.name, ({key}) => key === result);
      followed.set(id + result, loan && sourceOf(id, loan));
    }
    return followed.get(id + result);
  }
  function candidates(offer: Offer, end: End) {
    const lenders = lendersIn(garage, offer, own.id).filter(
      saved => endOf(calculatorById(saved.calculator), saved) === end,
    );
    return savedLoans(garage, lenders, offer).map(loan => sourceOf(loan.id, loan));
  }
  const {vehicle, system} = garage;
  const calculator = calculatorById(own.calculator);
  return {calculator, system, vehicle, fallbacks: own.fallbacks, follow, candidates};
}

export const savedSheet = (garage: Garage, saved: Configuration, takers?: readonly string[]) =>
  worksheetOf(surroundingsIn(garage, saved, takers), saved);

/** Writes down each source's present value, for when it is gone. The same entries, if none has moved. */
export function withSourcesSeen<Item extends Entries>({follow}: Surroundings, entries: Item): Item {
  const moved = Object.entries(entries.sources ?? {}).flatMap(([key, last]) => {
    const now = follow?.(last) ?? last;
    const isSame =
      now.value === last.value && now.name === last.name && now.isExample === last.isExample;
    return isSame ? [] : [[key, now]];
  });
  if (moved.length === 0) return entries;
  return {...entries, sources: {...entries.sources, ...Object.fromEntries(moved)}};
}
