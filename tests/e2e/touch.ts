import type { App } from './app';

type XY = { x: number; y: number };

/** A real finger, whose lifting the browser follows with mouse events. It needs `hasTouch`. */
export async function finger(app: App) {
  const session = await app.page.context().newCDPSession(app.page);
  const down = (at: XY) =>
    session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
  const up = () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return { down, up, tap: (at: XY) => down(at).then(up) };
}
