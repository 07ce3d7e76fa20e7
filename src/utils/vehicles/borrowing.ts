// A box can take a number that another calculator has worked out. It is copied once, with no link.
import type {Calculator} from '../../types/calculator';
import type {End, Offer} from '../../types/field';
import type {Entries, Setup, Vehicle} from '../../types/records';
import {exampleFields} from '../engine/entries';
import {resolveSetup} from './inheritance';

/** A saved configuration, its draft, or a Quick calc. */
export interface Lender {
  readonly name: string;
  readonly calculator: Calculator;
  readonly setup: Entries & Partial<Setup>;
  readonly vehicle?: Vehicle;
}

export interface Loan {
  readonly lender: string;
  readonly result: string;
  readonly value: number;
  readonly end?: End;
  /** Its linkage is in travel or roll. */
  readonly isMoved: boolean;
  /** How many examples are in the value. */
  readonly examples: number;
}

/** Each is solved as the list opens, so a garage of thousands lists only its latest. */
const MOST_LENDERS = 40;

const mayOffer = ({results}: Calculator, offer: Offer) =>
  results.some(({offers}) => offers === offer);

/** The kinds of number that these may have, known without solving any. */
export const offersOf = (lenders: readonly Lender[]): ReadonlySet<Offer | undefined> =>
  new Set(
    [...new Set(lenders.map(({calculator}) => calculator))].flatMap(({results}) =>
      results.map(({offers}) => offers),
    ),
  );

/** Those from the other end of the vehicle than `wanted` come last. */
export function loansOf(lenders: readonly Lender[], offer: Offer, wanted?: End): Loan[] {
  const isElsewhere = ({end}: Loan) => Number(!!end && !!wanted && end !== wanted);
  return lenders
    .filter(({calculator}) => mayOffer(calculator, offer))
    .slice(0, MOST_LENDERS)
    .flatMap(({name, calculator, setup, vehicle}) => {
      const resolved = resolveSetup(calculator, vehicle, setup);
      const outcome = calculator.outcome(resolved.inputs, vehicle?.type);
      const examples = exampleFields(calculator, outcome, {...resolved, own: setup.inputs}).length;
      // Without a vehicle, a choice of end that is never shown says nothing.
      const saysEnd = vehicle || !outcome.fields.some(({vehicleOnly}) => vehicleOnly);
      const end = saysEnd ? calculator.end(resolved.inputs) : undefined;
      const isMoved = !!calculator.geometry?.controls.some(({key}) => outcome.values[key] !== 0);
      return outcome.listed.flatMap(({key, label, offers}) => {
        const value = outcome.results[key];
        return offers === offer && typeof value === 'number'
          ? {lender: name, result: label, value, end, isMoved, examples}
          : [];
      });
    })
    .sort((a, b) => isElsewhere(a) - isElsewhere(b));
}
