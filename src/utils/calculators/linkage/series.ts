// The path near one pose, as power series in the patch's rise t: its slide x, and the sine s and
// cosine 1 + c of its turn. Measured from the patch, a link runs from p on the body to b on the
// upright, along n = b − p, with the moment m = p × n. The move carries b to
//
//   b′ = (x, t) + (1 + c)·b + s·(−by, bx).
//
// The link keeps its length while (|b′ − p|² − |n|²)/2 = 0. Multiply that out, and use
// (1 + c)² + s² = 1, which says that turning leaves |b| alone:
//
//   nx·x + ny·t + m·s + (x² + t²)/2 − (p·b)·c + bx·(c·x + s·t) + by·(c·t − s·x) = 0.
//
// A strut instead keeps its top mount p on its axis, whose unit normal n turns with the upright:
// n′·(p − (x, t)) stays as it is. That gives the same equation with n for b, and with no squares.
//
// Now put in x = x1·t + x2·t² + …, and likewise s and c. The terms in t give the pose's own rates.
// Each higher power enters the first three terms linearly, and the rest through lower powers only.
// So the two links are two linear equations for each order's x and s, always with one determinant.
import type {Joints, Pose} from './upright';

/** The terms in t², t³ and t⁴. Those in t are the pose's own rates. */
export function seriesAt({isStrut, lowerInner, upperInner}: Joints, pose: Pose) {
  const {
    rise,
    slide,
    slideRate: x1,
    turnRate: s1,
    determinant,
    lowerX,
    lowerY,
    upperX,
    upperY,
  } = pose;
  const pivotX = lowerInner.x - slide;
  const pivotY = lowerInner.y - rise;
  const mountX = upperInner.x - slide;
  const mountY = upperInner.y - rise;
  const ballX = pivotX + lowerX;
  const ballY = pivotY + lowerY;
  const heldX = isStrut ? upperX : mountX + upperX;
  const heldY = isStrut ? upperY : mountY + upperY;
  const lowerDot = pivotX * ballX + pivotY * ballY;
  const upperDot = mountX * heldX + mountY * heldY;
  const lowerMoment = pivotX * lowerY - pivotY * lowerX;
  const upperMoment = mountX * upperY - mountY * upperX;

  /** One order of x and s, from that order of the last four terms. */
  function order(squares: number, c: number, along: number, across: number) {
    const lower = squares - lowerDot * c + ballX * along + ballY * across;
    const upper = (isStrut ? 0 : squares) - upperDot * c + heldX * along + heldY * across;
    return {
      x: (upper * lowerMoment - lower * upperMoment) / determinant,
      s: (lower * upperX - upper * lowerX) / determinant,
    };
  }

  // c = −(s² + c²)/2.
  const c2 = (-s1 * s1) / 2;
  const {x: x2, s: s2} = order((x1 * x1 + 1) / 2, c2, s1, -s1 * x1);
  const c3 = -s1 * s2;
  const {x: x3, s: s3} = order(x1 * x2, c3, c2 * x1 + s2, c2 - s1 * x2 - s2 * x1);
  const c4 = -s1 * s3 - (s2 * s2 + c2 * c2) / 2;
  const across4 = c3 - s1 * x3 - s2 * x2 - s3 * x1;
  const {x: x4, s: s4} = order(x1 * x3 + (x2 * x2) / 2, c4, c2 * x2 + c3 * x1 + s3, across4);

  // The turn itself is s + s³/6.
  return {
    slide2: x2,
    slide3: x3,
    slide4: x4,
    turn2: s2,
    turn3: s3 - (c2 * s1) / 3,
    turn4: s4 - c2 * s2,
  };
}
