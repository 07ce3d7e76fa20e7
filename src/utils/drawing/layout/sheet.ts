import type {Point} from '../../../types/diagram';
import type {Box, Ink, Label, Outline, Strokes} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {boxAbout, clipped, grown, nearestIn} from '../../geometry/box';
import {eachSegment} from '../../geometry/polyline';

/** What lies on a spot of the paper, as bits. */
export const PART = 1;
/** The pale inside of a tire, over which a thin line can still be read. */
export const TINT = 2;
/** Center, construction and witness lines. */
export const GUIDE = 4;
export const DIMENSION = 8;
export const LABEL = 16;
export const ANYTHING = PART | TINT | GUIDE | DIMENSION | LABEL;

const CELL = 2;
const cell = (at: number) => Math.floor(at / CELL);

/** What has been drawn so far, with a coarse map of it, in which free room is found. */
export class Sheet {
  readonly box: Box;
  readonly strokes: Strokes = {};
  readonly labels: Label[] = [];
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Uint8Array;

  constructor({width, height}: Size) {
    this.box = {left: 0, top: 0, right: width, bottom: height};
    this.columns = cell(width) + 1;
    this.rows = cell(height) + 1;
    this.cells = new Uint8Array(this.columns * this.rows);
  }

  draw(ink: Ink, outlines: readonly Outline[]) {
    if (outlines.length > 0) (this.strokes[ink] ??= []).push(...outlines);
  }

  private markRow(row: number, left: number, right: number, bit: number, kept = ANYTHING) {
    if (row < 0 || row >= this.rows) return;
    const {cells, columns} = this;
    const end = row * columns + Math.min(columns - 1, cell(right));
    for (let at = row * columns + Math.max(0, cell(left)); at <= end; at++) {
      cells[at] = ((cells[at] ?? 0) & kept) | bit;
    }
  }

  markBox({left, top, right, bottom}: Box, bit: number) {
    const last = Math.min(this.rows, cell(bottom));
    for (let row = Math.max(0, cell(top)); row <= last; row++) this.markRow(row, left, right, bit);
  }

  /** Marks every cell that the line passes through, a row at a time. */
  markLine(line: Outline, bit: number) {
    eachSegment(line, (from, to) => {
      const ends = clipped(from, to, this.box);
      if (!ends) return;
      const isDown = ends[0].y < ends[1].y;
      const top = ends[isDown ? 0 : 1];
      const bottom = ends[isDown ? 1 : 0];
      const slope = (bottom.x - top.x) / (bottom.y - top.y);
      const last = cell(bottom.y);
      let x = top.x;
      for (let row = cell(top.y); row <= last; row++) {
        const next = row === last ? bottom.x : top.x + ((row + 1) * CELL - top.y) * slope;
        this.markRow(row, Math.min(x, next), Math.max(x, next), bit);
        x = next;
      }
    });
  }

  /** Marks the inside of a closed outline, between its crossings of each row. A bit of 0 erases. */
  markInside(outline: Outline, bit: number) {
    const crossings = new Map<number, number[]>();
    eachSegment(outline, (from, to) => {
      const end = Math.min(this.rows, Math.ceil(Math.max(from.y, to.y) / CELL));
      for (let row = Math.max(0, Math.ceil(Math.min(from.y, to.y) / CELL)); row < end; row++) {
        const x = from.x + ((row * CELL - from.y) * (to.x - from.x)) / (to.y - from.y);
        crossings.set(row, [...(crossings.get(row) ?? []), x]);
      }
    });
    crossings.forEach((xs, row) => {
      xs.sort((a, b) => a - b);
      for (let at = 1; at < xs.length; at += 2)
        this.markRow(row, xs[at - 1] ?? 0, xs[at] ?? 0, bit, bit ? ANYTHING : 0);
    });
  }

  /** Whether all within `clearance` of the box is clear of `bits`. */
  isFree(box: Box, bits: number, clearance = 0) {
    const {cells, columns} = this;
    const first = Math.max(0, cell(box.left - clearance));
    const span = Math.min(columns - 1, cell(box.right + clearance)) - first;
    const last = Math.min(this.rows - 1, cell(box.bottom + clearance));
    for (let row = Math.max(0, cell(box.top - clearance)); row <= last; row++) {
      for (let at = row * columns + first, end = at + span; at <= end; at++) {
        if ((cells[at] ?? 0) & bits) return false;
      }
    }
    return true;
  }

  /** The box of this size that is on the paper, and as nearly about `middle` as can be. */
  boxNear(middle: Point, size: Size) {
    return boxAbout(
      nearestIn(grown(this.box, -size.width / 2 - 1, -size.height / 2 - 1), middle),
      size,
    );
  }

  private bitsAt(x: number, y: number) {
    return this.cells[cell(y) * this.columns + cell(x)] ?? 0;
  }

  /** How many points of a line's length lie on each kind of thing. */
  survey(line: readonly Point[]) {
    const over = {part: 0, tint: 0, guide: 0, dimension: 0, label: 0};
    eachSegment(line, (from, to) => {
      const ends = clipped(from, to, this.box);
      if (!ends) return;
      const [{x, y}, end] = ends;
      const [across, down] = [end.x - x, end.y - y];
      const span = Math.sqrt(across * across + down * down);
      const steps = Math.ceil(span / (2 * CELL));
      const stride = span / steps;
      for (let step = 0.5; step < steps; step++) {
        const bits = this.bitsAt(x + (across * step) / steps, y + (down * step) / steps);
        if (bits === 0) continue;
        if (bits & PART) over.part += stride;
        if (bits & TINT) over.tint += stride;
        if (bits & GUIDE) over.guide += stride;
        if (bits & DIMENSION) over.dimension += stride;
        if (bits & LABEL) over.label += stride;
      }
    });
    return over;
  }
}
