// An arched spring worked out the slow, plain way, to check the app's against: the whole leaf in
// short slices, derivatives by differences, and F in many small steps. It shares no code with it.
const G = 9.80665;
const E = 206_000;
const SLICE_MM = 6;

const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);

function bisect(isBelow, low, high) {
  for (let count = 0; count < 45; count++) {
    if (isBelow((low + high) / 2)) low = (low + high) / 2;
    else high = (low + high) / 2;
  }
  return (low + high) / 2;
}

/** `rows` are [length, thickness, stage, own arch]. s runs from the fixed eye. */
function slicesOf(spring, rows) {
  const {method, widthMm, clampLengthMm: clamp, thicknessMm, leaves} = spring;
  const L = method === 'pack' ? Math.max(...rows.map(([length]) => length)) : spring.lengthMm;
  const a = L / 2 + spring.pinOffsetMm;
  const tips = length => [a - (a / L) * length, a + (1 - a / L) * length];
  const inertia = t => (widthMm * t ** 3) / 12;
  const cuts = [0, a - clamp / 2, a, a + clamp / 2, L, ...rows.flatMap(([l]) => tips(l))];
  cuts.sort((p, q) => p - q);

  function slice(s, ds) {
    const m = s < a ? s * (1 - a / L) : ((L - s) * a) / L;
    if (Math.abs(s - a) < clamp / 2) return {s, ds, m, first: 0, second: 0, free: k => k};
    const u = s < a ? s / (a - clamp / 2) : (L - s) / (L - a - clamp / 2);
    if (method !== 'pack') {
      const I =
        method === 'quick'
          ? (leaves + spring.extraFullLengthLeaves / 2) * inertia(thicknessMm) * u
          : leaves * inertia(Math.max(spring.tipThicknessMm, thicknessMm * Math.sqrt(u)));
      return {s, ds, m, first: m / (E * I), second: m / (E * I), free: k => k};
    }
    const here = rows.filter(([length]) => s > tips(length)[0] && s < tips(length)[1]);
    const main = here.filter(([, , stage]) => stage !== 'overload');
    const [I, all] = [main, here].map(some => sum(some, ([, t]) => inertia(t)));
    const curved = ([l, t, , h], k) =>
      inertia(t) * (h === undefined ? k : (8 * h) / (l * l - (4 * h * h) / 3));
    const [atZero, atOne] = [0, 1].map(k => sum(main, leaf => curved(leaf, k)) / I);
    const free = k => atZero + k * (atOne - atZero);
    return {s, ds, m, first: m / (E * I), second: m / (E * all), free};
  }

  const slices = cuts.slice(1).flatMap((to, index) => {
    const from = cuts[index];
    const count = to - from > 1e-9 ? Math.ceil((to - from) / SLICE_MM) : 0;
    const ds = (to - from) / count;
    return Array.from({length: count}, (_, at) => slice(from + (at + 0.5) * ds, ds));
  });
  const give = stage => sum(slices, piece => piece.m * piece[stage] * piece.ds);
  return {slices, a, L, tips, give: [give('first'), give('second')]};
}

function shapeOf(spring, {slices, a}, k, firstN, secondN) {
  const e = spring.eyeHeightMm;
  let [x, y, angle] = [0, -e, 0];
  let pin;
  for (const {s, ds, free, first, second} of slices) {
    if (s > a) pin ??= {x, y};
    const turn = (free(k) - firstN * first - secondN * second) * ds;
    x += ds * Math.cos(angle + turn / 2);
    y += ds * Math.sin(angle + turn / 2);
    angle += turn;
  }
  const eye = {x: x - e * Math.sin(angle), y: y + e * Math.cos(angle)};
  const span = Math.hypot(eye.x, eye.y);
  const along = (pin.x * eye.x + pin.y * eye.y) / span;
  const arch = (pin.x * eye.y - pin.y * eye.x) / span;
  let tilt = 0;
  const {hangerSpanMm: S, hangerRiseMm: R, shackleLengthMm: l} = spring;
  if (spring.mount === 'shackle') {
    const D = Math.hypot(S, R);
    const opening = Math.acos((span * span + D * D - l * l) / (2 * span * D));
    tilt = Math.atan2(R, S) + (spring.shackleType === 'tension' ? opening : -opening);
  }
  const height = arch * Math.cos(tilt) - along * Math.sin(tilt);
  const shackle = (Math.asin((span * Math.cos(tilt) - S) / l) * 180) / Math.PI;
  return {span, arch, height, shackle, endTurn: angle / 2};
}

function hang(spring, pack, k, contactN) {
  const shape = (F, stage) =>
    stage ? shapeOf(spring, pack, k, contactN, F - contactN) : shapeOf(spring, pack, k, F, 0);
  const dF = 1e-3 / pack.give[0];
  const load = (F, stage) =>
    (F * pack.give[stage] * 2 * dF) / (shape(F - dF, stage).height - shape(F + dF, stage).height);
  function standing(F, stage) {
    const [less, more] = [F - 10 * dF, F + 10 * dF];
    const drop = shape(less, stage).height - shape(more, stage).height;
    return {...shape(F, stage), F, rate: (load(more, stage) - load(less, stage)) / drop};
  }

  function under(loadKg, stepMm) {
    const W = loadKg * G;
    let [F, stage, hasRisen, hasFitted] = [0, contactN > 0 ? 0 : 1, false, false];
    let P = load(F, stage);
    while (shape(F, stage).endTurn > -1.2) {
      const next = Math.min(F + stepMm / pack.give[stage], stage ? Infinity : contactN);
      const nextP = load(next, stage);
      hasFitted ||= !Number.isNaN(P);
      if (hasFitted && Number.isNaN(nextP)) return undefined;
      if (P >= 0 && P < W && nextP >= W) {
        return standing(
          bisect(at => load(at, stage) < W, F, next),
          stage,
        );
      }
      if (hasRisen && nextP < P) return undefined;
      hasRisen ||= P >= 0 && nextP > P;
      [F, P] = [next, nextP];
      if (!stage && F === contactN) {
        [stage, P] = [1, load(F, 1)];
        if (nextP >= 0 && nextP < W && P >= W) return standing(F, 0);
      }
    }
    return undefined;
  }
  const contactKg = shape(contactN, 0).endTurn > -1.2 ? load(contactN, 0) / G : NaN;
  return {under, free: shape(0, 0), contactKg};
}

/** The results of a spring with a free arch, or undefined if it cannot stand. */
export function slowSpring(spring, rows, stepMm = 1) {
  const {loadKg, addedLoadKg} = spring;
  const [before, after] = ['added', 'pulled'].map(absent =>
    slicesOf(
      spring,
      rows.filter(([, , stage]) => stage !== absent),
    ),
  );
  const isFlatter = k => shapeOf(spring, before, k, 0, 0).arch < spring.archMm;
  const k = bisect(isFlatter, -4 / before.L, 4 / before.L);

  const overloads = rows.filter(([, , stage]) => stage === 'overload').map(([length]) => length);
  let contactN = overloads.length > 0 ? spring.overloadTravelMm / before.give[0] : Infinity;
  if (overloads.length > 0 && spring.overloadBy === 'gap') {
    const [near, far] = before.tips(Math.max(...overloads));
    const lever = ({s}) =>
      spring.pinOffsetMm > 0 ? (s < before.a ? s - near : 0) : s > before.a ? far - s : 0;
    const closes = sum(before.slices, at => Math.max(0, lever(at)) * at.first * at.ds);
    const present = hang(spring, before, k, Infinity).under(loadKg, stepMm);
    if (!present) return undefined;
    contactN = present.F + spring.overloadGapMm / closes;
  }
  const extraArch = sum(after.slices, ({free, m, ds}) => (free(k) - k) * m * ds);
  const asItIs = hang(spring, before, k, contactN);
  const afterN = Math.max(0, contactN * before.give[0] + extraArch) / after.give[0];
  const asItWillBe = hang(spring, after, k, afterN);

  const full = asItWillBe.under(loadKg + addedLoadKg, stepMm);
  if (!full) return undefined;
  const isChanged = rows.some(([, , stage]) => stage === 'added' || stage === 'pulled');
  const onShackle = angle => (spring.mount === 'shackle' ? angle : NaN);
  return {
    bendN: full.F,
    rateNPerMm: 1 / after.give[0],
    freeArchMm: asItWillBe.free.arch,
    overloadLoadKg: asItWillBe.contactKg >= 0 ? asItWillBe.contactKg : NaN,
    installedRateNPerMm: full.rate,
    loadedArchMm: full.arch,
    eyeSpanMm: full.span,
    rideHeightMm: full.height,
    shackleAngleDeg: onShackle(full.shackle),
    droopShackleAngleDeg: onShackle(asItWillBe.free.shackle),
    sagMm: asItWillBe.free.height - full.height,
    addedSagMm: asItWillBe.under(loadKg, stepMm)?.height - full.height,
    rideHeightChangeMm: isChanged
      ? full.height - asItIs.under(loadKg + addedLoadKg, stepMm)?.height
      : NaN,
  };
}
