/** In millimeters, with y pointing up the screen. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export type StrokeRole =
  /** Not drawn: it only holds room in the view. */
  | 'frame'
  | 'ground'
  | 'body'
  | 'tire'
  | 'link'
  | 'upright'
  | 'construction'
  | 'dimension'
  | 'leaf'
  | 'overloadLeaf'
  | 'clamp';

export interface Stroke {
  readonly role: StrokeRole;
  readonly points: readonly Point[];
}

export interface Mark {
  readonly text: string;
  readonly at: Point;
}

export interface Label extends Mark {
  readonly side: 'above' | 'below';
  readonly align?: 'start' | 'end';
}

/** A drawing as plain data. The view is fitted to every stroke but the construction lines. */
export interface Diagram {
  readonly caption: string;
  readonly strokes: readonly Stroke[];
  readonly joints: readonly Point[];
  /** Instant, roll and turn centers, which may lie far outside the view. */
  readonly centers: readonly Mark[];
  readonly labels: readonly Label[];
}
