// A diagram laid out on the screen. All is in points, with y pointing down.
import type {Point, Role} from './diagram';

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export type Outline = readonly Point[];

/** The pens. Each makes one path, however many outlines it draws. */
export type Ink =
  | Exclude<Role, 'frame'>
  | 'hatch'
  /** Hides the parts of a close-up that reach the titles. */
  | 'strip'
  | 'witness'
  | 'dimension'
  | 'arrowhead'
  /** Clears the paper under a label. */
  | 'paper'
  | 'joint'
  | 'solid'
  | 'center'
  | 'focusGlow'
  | 'focusWitness'
  | 'focus'
  | 'focusArrowhead';

export type Lettering = 'title' | 'center' | 'name' | 'value' | 'example' | 'focus';

export interface TextLine {
  readonly lettering: Lettering;
  readonly text: string;
}

export interface Label {
  readonly box: Box;
  readonly lines: readonly TextLine[];
}

/** The highlighted dimension's tag. */
export interface Focus extends Label {
  readonly key: string;
  /** Its lines follow one another instead of being stacked. */
  readonly isRow: boolean;
}

/** Where a tap reaches a dimension. One that found no room has no label. */
export interface Target {
  readonly key: string;
  readonly line: Outline;
  readonly label?: Box;
}

export type Strokes = Partial<Record<Ink, Outline[]>>;

export interface Layout {
  readonly strokes: Strokes;
  readonly labels: readonly Label[];
  readonly focus?: Focus;
  readonly targets: readonly Target[];
}
