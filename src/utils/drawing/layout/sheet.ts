import type {Point} from '../../../types/diagram';
import type {Box, Ink, Label, Outline, Strokes} from '../../../types/layout';
import type {Size} from '../../geometry/box';
import {clipped} from '../../geometry/box';
import {minus} from '../../geometry/plane';
import {eachSegment} from '../../geometry/polyline';
import {CELL, Grid} from './grid';

/** What lies on a spot of the paper, as bits. */
export const PART = 1;
/** The pale inside of a tire, over which a thin line can still be read. */
export const TINT = 2;
/** Center, construction and witness lines. */
export const GUIDE = 4;
export const DIMENSION = 8;
export const LABEL = 16;
export const ANYTHING = PART | TINT | GUIDE | DIMENSION | LABEL;

/** What has been drawn so far, with a coarse map of it, in which free room is found. */
export class Sheet {
  readonly box: Box;
  readonly strokes: Strokes = {};
  readonly labels: Label[] = [];
  private readonly grid: Grid;

  constructor({width, height}: Size) {
    this.box = {left: 0, top: 0, right: width, bottom: height};
    this.grid = new Grid({width, height});
  }

  draw(ink: Ink, outlines: readonly Outline[]) {
    if (outlines.length > 0) (this.strokes[ink] ??= []).push(...outlines);
  }

  markBox({left, top, right, bottom}: Box, bit: number) {
    this.grid.apply('set', bit, left, top, right, bottom);
  }

  /** Marks a stair of boxes that covers the line, and all within `reach` of it. */
  markLine(line: Outline, bit: number, reach = 0) {
    eachSegment(line, (from, to) => {
      const ends = clipped(from, to, this.box);
      if (!ends) return;
      const {x, y} = ends[0];
      const {x: across, y: down} = minus(ends[1], ends[0]);
      const steps = Math.ceil(Math.min(Math.abs(across), Math.abs(down)) / CELL) || 1;
      const halfWidth = Math.abs(across) / steps / 2 + reach;
      const halfHeight = Math.abs(down) / steps / 2 + reach;
      for (let step = 0.5; step < steps; step++) {
        const atX = x + (across * step) / steps;
        const atY = y + (down * step) / steps;
        this.grid.apply(
          'set',
          bit,
          atX - halfWidth,
          atY - halfHeight,
          atX + halfWidth,
          atY + halfHeight,
        );
      }
    });
  }

  /** Marks or clears the inside of a closed outline, between its crossings of each row. */
  fill(action: 'set' | 'clear', outline: Outline, bits: number) {
    const rows: number[][] = [];
    eachSegment(outline, (from, to) => {
      const end = Math.min(this.box.bottom, Math.max(from.y, to.y)) / CELL;
      for (let row = Math.max(0, Math.ceil(Math.min(from.y, to.y) / CELL)); row < end; row++) {
        (rows[row] ??= []).push(
          from.x + ((row * CELL - from.y) * (to.x - from.x)) / (to.y - from.y),
        );
      }
    });
    rows.forEach((xs, row) => {
      xs.sort((a, b) => a - b);
      for (let at = 1; at < xs.length; at += 2) {
        this.grid.apply(action, bits, xs[at - 1] ?? 0, row * CELL, xs[at] ?? 0, row * CELL);
      }
    });
  }

  /** Whether all within `reach` of the box is clear of `bits`. */
  isFree({left, top, right, bottom}: Box, bits: number, reach = 0) {
    return !this.grid.apply('find', bits, left - reach, top - reach, right + reach, bottom + reach);
  }

  /** The box of this size that is on the paper, and as nearly about a point as can be. */
  boxNear({x, y}: Point, {width, height}: Size): Box {
    const left = Math.max(1, Math.min(x - width / 2, this.box.right - width - 1));
    const top = Math.max(1, Math.min(y - height / 2, this.box.bottom - height - 1));
    return {left, top, right: left + width, bottom: top + height};
  }

  /** How many points of a line's length lie on each kind of thing. */
  survey(line: readonly Point[]) {
    const over = {part: 0, tint: 0, guide: 0, dimension: 0, label: 0};
    eachSegment(line, (from, to) => {
      const ends = clipped(from, to, this.box);
      if (!ends) return;
      const {x, y} = ends[0];
      const {x: across, y: down} = minus(ends[1], ends[0]);
      const span = Math.sqrt(across * across + down * down);
      const steps = Math.ceil(span / (2 * CELL));
      const stride = span / steps;
      for (let step = 0.5; step < steps; step++) {
        const bits = this.grid.bitsAt(x + (across * step) / steps, y + (down * step) / steps);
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
