// Plane geometry for the outlines. A shape is a list of points, and a ring does not repeat its first.

/** @typedef {[number, number]} XY */

/** Web Mercator, on the unit square. @type {(position: number[]) => XY} */
export function project([lon, lat]) {
  const sine = Math.sin((Math.max(-85.06, Math.min(85.06, lat)) * Math.PI) / 180);
  return [lon / 360 + 0.5, 0.5 - Math.atanh(sine) / (2 * Math.PI)];
}

/** Lets a shape run on past the date line, instead of jumping across the world. @type {(shape: XY[]) => XY[]} */
export function unwrapped(shape) {
  let last = shape[0][0];
  return shape.map(([x, y]) => [(last = x - Math.round(x - last)), y]);
}

/** Douglas and Peucker's simplification. @type {(shape: XY[], tolerance: number) => XY[]} */
export function simplified(shape, tolerance) {
  if (shape.length < 3) return shape;
  const [[ax, ay], [bx, by]] = [shape[0], shape[shape.length - 1]];
  const span = (bx - ax) ** 2 + (by - ay) ** 2 || 1;
  let [farthest, gap] = [0, tolerance];
  shape.forEach(([x, y], i) => {
    const along = Math.max(0, Math.min(1, ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / span));
    const away = Math.hypot(x - ax - along * (bx - ax), y - ay - along * (by - ay));
    if (away > gap) [farthest, gap] = [i, away];
  });
  if (farthest === 0) return [shape[0], shape[shape.length - 1]];
  return [
    ...simplified(shape.slice(0, farthest + 1), tolerance),
    ...simplified(shape.slice(farthest), tolerance).slice(1),
  ];
}

/**
 * The parts of a line on one side of a limit. A ring comes back whole, running along the limit
 * where it was cut (Sutherland and Hodgman).
 * @type {(shape: XY[], isRing: boolean, axis: number, limit: number, side: number) => XY[][]}
 */
function cut(shape, isRing, axis, limit, side) {
  const inside = (/** @type {XY} */ point) => (point[axis] - limit) * side >= 0;
  /** @type {XY[][]} */
  const parts = [[]];
  shape.forEach((point, i) => {
    const before = shape[i - 1] ?? (isRing ? shape[shape.length - 1] : point);
    if (inside(before) !== inside(point)) {
      if (inside(point) && !isRing) parts.push([]);
      const share = (limit - before[axis]) / (point[axis] - before[axis]);
      parts[parts.length - 1].push([
        before[0] + share * (point[0] - before[0]),
        before[1] + share * (point[1] - before[1]),
      ]);
    }
    if (inside(point)) parts[parts.length - 1].push(point);
  });
  return parts.filter((part) => part.length > 1);
}

/** What lies between two limits on one axis. @type {(shapes: XY[][], areRings: boolean, axis: number, low: number, high: number) => XY[][]} */
export const between = (shapes, areRings, axis, low, high) =>
  shapes
    .flatMap((shape) => cut(shape, areRings, axis, low, 1))
    .flatMap((shape) => cut(shape, areRings, axis, high, -1));

/** SVG path data in whole units from an origin. @type {(shapes: XY[][], areRings: boolean, origin: XY) => string} */
export const pathData = (shapes, areRings, [left, top]) =>
  shapes
    .map((shape) => {
      const points = shape.map(([x, y]) => [Math.round(x - left), Math.round(y - top)]);
      const steps = points
        .slice(1)
        .map(([x, y], i) => `${x - points[i][0]} ${y - points[i][1]}`)
        .filter((step) => step !== '0 0');
      if (steps.length < (areRings ? 2 : 1)) return '';
      return `M${points[0].join(' ')}l${steps.join(' ')}${areRings ? 'z' : ''}`;
    })
    .join('')
    .replaceAll(' -', '-');
