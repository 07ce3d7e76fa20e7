import type {Size} from '../../geometry/box';

/** In points. */
export const CELL = 2;
/** Spreads one cell's bits over the four cells of a word. */
const EVERY_CELL = 0x01010101;

/**
 * A byte of flags for every cell of the paper. Four cells share a word, since a phone's interpreter
 * searches it thousands of times for each drawing. Edges are in points, and may lie off the paper.
 */
export class Grid {
  private readonly words: Int32Array;
  private readonly stride: number;
  private readonly size: Size;

  constructor(size: Size) {
    this.size = size;
    this.stride = (size.width >> 3) + 1;
    this.words = new Int32Array(this.stride * ((size.height >> 1) + 1));
  }

  bitsAt(x: number, y: number) {
    return ((this.words[(y >> 1) * this.stride + (x >> 3)] ?? 0) >> ((x & 6) << 2)) & 0xff;
  }

  /** Sets or clears `bits` in a rectangle, or finds whether any cell there has one of them. */
  apply(
    action: 'set' | 'clear' | 'find',
    bits: number,
    left: number,
    top: number,
    right: number,
    bottom: number,
  ) {
    const {words, stride} = this;
    const {width, height} = this.size;
    if (!(right >= 0 && bottom >= 0 && left <= width && top <= height)) return false;
    const isWriting = action !== 'find';
    const isSetting = action === 'set';
    const from = left < 0 ? 0 : left >> 1;
    const to = (right > width ? width : right) >> 1;
    const start = (top < 0 ? 0 : top >> 1) * stride;
    const end = (((bottom > height ? height : bottom) >> 1) + 1) * stride;
    for (let column = from >> 2; column <= to >> 2; column++) {
      let mask = bits * EVERY_CELL;
      if (column === from >> 2) mask &= -1 << ((from & 3) << 3);
      if (column === to >> 2) mask &= -1 >>> ((3 - (to & 3)) << 3);
      for (let at = start + column; at < end; at += stride) {
        const word = words[at] ?? 0;
        if (isWriting) words[at] = isSetting ? word | mask : word & ~mask;
        else if (word & mask) return true;
      }
    }
    return false;
  }
}
