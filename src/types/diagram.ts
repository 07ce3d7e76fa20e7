/** In millimeters, with y pointing up the screen. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** What a part is. Roles are painted in this order, so a later one covers an earlier one. */
export type Role =
  /** Not drawn: it only holds room in the view. */
  | 'frame'
  /** A pale outline, filled, such as a chassis. Labels may lie inside it. */
  | 'body'
  /** A line, hatched on its right-hand side: below, when it runs left to right. */
  | 'ground'
  | 'tire'
  /** Filled: steel that lies behind other steel. */
  | 'farSteel'
  /** A dashed line: where a part would be, such as a spring's free arch. */
  | 'ghost'
  /** Filled: a bar, a wire, a bracket or a leaf. */
  | 'steel'
  | 'overloadLeaf'
  | 'addedLeaf'
  | 'pulledLeaf'
  /** Filled: a bush or a clamp, which holds steel. */
  | 'clamp'
  /** Filled with the paper's color: a bore. */
  | 'hole'
  /** A dash-dot line: an axis or a datum. */
  | 'centerline'
  /** A thin dashed line. It may run for kilometers, and the view is not fitted to it. */
  | 'construction'
  /** The same, but bold: the line that the builder aims for or reads. */
  | 'sightline'
  /** A medium line: a coil's turns or a chain. */
  | 'spring'
  /** A heavy gray line. */
  | 'upright'
  /** A heavy line: an arm, a link or a rod. */
  | 'link';

/** The outline of a filled role closes by itself. */
export interface Part {
  readonly kind: 'part';
  readonly role: Role;
  readonly points: readonly Point[];
}

/** A symbol, of one size at any scale. */
export interface Mark {
  readonly kind: 'joint' | 'gravity';
  readonly at: Point;
}

/** A `center` may lie far outside the view. A `note` names a part, and is shown if there is room. */
export interface Name {
  readonly kind: 'center' | 'note';
  readonly text: string;
  readonly at: Point;
}

/** A short arrow that ends at a point, such as a load or the way forward. */
export interface Arrow {
  readonly kind: 'arrow';
  readonly text: string;
  readonly at: Point;
  readonly towardDeg: number;
}

export type Side = 'above' | 'below' | 'left' | 'right';

export interface Wording {
  /** Where it is measured from, in a few words that follow the value: "from the ground". */
  readonly datum?: string;
  /** A word or two that stand for a long label. */
  readonly name?: string;
}

/** What a dimension measures. Angles run counterclockwise from the x axis. */
export type Measure =
  | {
      readonly type: 'length';
      readonly from: Point;
      readonly to: Point;
      /** Only the distance along this axis counts. */
      readonly axis?: 'x' | 'y';
      /** Where its line is best put. */
      readonly side?: Side;
    }
  | {
      readonly type: 'coordinate';
      readonly at: Point;
      readonly axis: 'x' | 'y';
      readonly zero: number;
    }
  | {readonly type: 'curve'; readonly points: readonly Point[]; readonly side?: Side}
  | {
      readonly type: 'angle';
      readonly at: Point;
      readonly fromDeg: number;
      readonly sweepDeg: number;
    }
  | {
      readonly type: 'diameter';
      readonly at: Point;
      readonly diameterMm: number;
      readonly side?: Side;
    }
  | {
      readonly type: 'callout';
      readonly at: Point;
      readonly outlines: readonly (readonly Point[])[];
    };

/** It shows the value of the field or result with its key. */
export interface Dimension<Key extends string = string> extends Wording {
  readonly kind: 'dimension';
  readonly key: Key;
  readonly measure: Measure;
}

/** While one of `keys` has focus, the drawing is fitted to `points` and that dimension alone. */
export interface CloseUp<Key extends string = string> {
  readonly kind: 'closeUp';
  readonly keys: readonly Key[];
  readonly points: readonly Point[];
}

export type Item<Key extends string = string> =
  Part | Mark | Name | Arrow | Dimension<Key> | CloseUp<Key>;

/** One projection, at a scale of its own. Dimensions come in order of importance. */
export interface View<Key extends string = string> {
  /** Two or three words: "From above". */
  readonly title: string;
  readonly items: readonly Item<Key>[];
}

/** A drawing as plain data. Its views stand side by side. */
export interface Diagram<Key extends string = string> {
  /** What a screen reader says, and what stands under an exported picture. */
  readonly caption: string;
  readonly views: readonly View<Key>[];
}

/** A key's label, and its value with its unit. `text` is empty for an empty box. */
export interface KeyText {
  readonly label: string;
  readonly text: string;
  /** The user has neither typed nor accepted it. */
  readonly isExample?: boolean;
}

/** Undefined for a key that is not on screen. */
export type Describe = (key: string) => KeyText | undefined;
