// A form as the user has it: where each value comes from, and what is shown of each box.
import type {Calculator, Form, ResultField, Section} from './calculator';
import type {
  End,
  Field,
  Fix,
  Inputs,
  InputValue,
  Measured,
  NumberField,
  Offer,
  VehicleType,
} from './field';
import type {Configuration, Entries, Records, Source, Vehicle} from './records';
import type {Unit, UnitSystem} from './units';

/** Where a value comes from. An example stands in for something that only the user can know. */
export type Origin = 'typed' | 'followed' | 'example' | 'standard';

/** A number that another form has worked out. With no `id` it is a Quick calc's, and is copied. */
export interface Loan extends Omit<Source, 'id'> {
  readonly id?: string;
  readonly end?: End;
  readonly lender: Worksheet;
}

/** One vehicle, and all that is saved. */
export interface Garage {
  readonly vehicle: Vehicle;
  readonly configurations: Records<Configuration>;
  readonly system: UnitSystem;
}

/** All that a form depends on besides its entries. */
export interface Surroundings {
  readonly calculator: Calculator;
  /** Examples are round in these units. */
  readonly system: UnitSystem;
  readonly vehicle?: Vehicle;
  readonly fallbacks?: Inputs;
  /** A source as it is saved now. Undefined if it is deleted or has no answer. */
  readonly follow?: (source: Source) => Source | undefined;
  /** What the vehicle's other configurations have for this box, at this end. */
  readonly candidates?: (offer: Offer, end: End) => readonly Source[];
}

/** What a box follows, whether or not the user has typed over it. */
export interface Lead {
  readonly value: InputValue;
  /** Undefined for the vehicle. */
  readonly source?: Source;
  /** The source is deleted or has no answer, and this is its last value. */
  readonly isLost?: boolean;
}

/** A form's entries, laid over everything that they follow. */
export interface Worksheet extends Form {
  readonly calculator: Calculator;
  readonly entries: Entries;
  readonly vehicleType: VehicleType;
  /** Every layer merged, for `evaluate`. */
  readonly inputs: Inputs;
  /** The same without the examples. */
  readonly known: Inputs;
  readonly sections: readonly [Section, ...Section[]];
  /** The fields of all the sections, in their order. */
  readonly boxes: readonly Field[];
  readonly origins: Readonly<Record<string, Origin>>;
  readonly leads: Readonly<Record<string, Lead>>;
  /** The examples that are moving with another box. */
  readonly shares: NonNullable<Entries['shares']>;
  /** The section that the readout answers. */
  readonly question: Section;
  readonly end?: End;
}

export type FormAction =
  /** `way` is the choice that the box stands for, among either-of boxes. */
  | {readonly type: 'type'; readonly key: string; readonly value: InputValue; readonly way?: Inputs}
  | {readonly type: 'choose'; readonly key: string; readonly value: InputValue}
  | {readonly type: 'accept' | 'handBack'; readonly key: string}
  | {readonly type: 'preset'; readonly key: string; readonly value: number}
  | {readonly type: 'correct'; readonly key: string; readonly sets: Inputs}
  | {readonly type: 'apply'; readonly key: string; readonly value: number; readonly result: string}
  | {readonly type: 'take'; readonly key: string; readonly loan: Loan}
  | {readonly type: 'open' | 'clear' | 'addRow'; readonly section: string}
  | {readonly type: 'removeRow'; readonly index: number}
  | {readonly type: 'markRow'; readonly index: number; readonly value: InputValue}
  | {readonly type: 'refillRows'}
  | {readonly type: 'replace'; readonly entries: Entries; readonly message: string}
  | {readonly type: 'undo' | 'dropUndo'};

export interface FormState {
  readonly entries: Entries;
  /** What can be taken back, the last thing last, each with the entries before it. */
  readonly undo: readonly {
    readonly message: string;
    readonly entries: Entries;
    readonly isRemoval: boolean;
  }[];
}

/** One box. A field has several where it can be measured in several ways. */
export interface BoxState {
  /** As in its testID. */
  readonly name: string;
  readonly field: NumberField;
  readonly value: InputValue;
  readonly unit: Unit;
  readonly isChosen: boolean;
  readonly way?: Inputs;
  /** It holds 1 ÷ the field's value. */
  readonly isInverse?: boolean;
}

/** What a form shows of one field. */
export interface FieldState {
  readonly field: Field;
  readonly value: InputValue;
  readonly unit: Unit;
  readonly error?: string;
  /** The error is only that typing is not done, so it waits until the box loses focus. */
  readonly isUnfinished?: boolean;
  readonly note?: string;
  /** What the error or the note offers to put right, with finished labels. */
  readonly fixes?: readonly Fix[];
  readonly origin?: Origin;
  /** Says what it follows. */
  readonly following?: string;
  /** The user has typed over what it follows, and can hand it back. */
  readonly overrides?: string;
  /** Another calculator has a value for it. */
  readonly canTake?: boolean;
  readonly either?: {readonly label: string; readonly ways: readonly BoxState[]};
}

/** What a form's boxes can ask for. It keeps its identity. */
export interface FieldActions {
  /** After a single character more may follow, while a paste is whole. */
  readonly dispatch: (action: FormAction, isOneCharacter?: boolean) => void;
  readonly pickUnit: (item: Measured) => void;
  readonly help?: (items: readonly Measured[], title?: string) => void;
  readonly take?: (field: NumberField) => void;
  /** Hears which box has focus, if any. */
  readonly focus?: (box: BoxState | undefined) => void;
}

/** A result as it is written on screen. */
export interface ShownResult {
  readonly result: ResultField;
  readonly text: ResultText;
  /** From the baseline, or from what is saved. */
  readonly difference?: string;
  readonly isExample?: boolean;
}

export interface ResultText {
  /** Digits, words such as "IC at infinity", or a dash. */
  readonly figure: string;
  readonly suffix: string;
  /** What the number means, where the trade has a word for it. */
  readonly word?: string;
  readonly why?: string;
}

/** The readout's one small line. It may end in a result that bounds the first figure. */
export interface SmallLine {
  readonly testID: string;
  readonly words: string;
  readonly bound?: ShownResult;
}
