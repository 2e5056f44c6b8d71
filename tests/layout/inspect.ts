import { act, screen } from '@testing-library/react-native';
import { pass } from '../app/phone';
import { layOutWindow } from './yoga';

const all = (box) => [box, ...box.children.flatMap(all)];

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));

const nameOf = ({ view }) =>
  `“${(view.props.testID ?? view.props.accessibilityLabel ?? view.props['aria-label'] ?? textIn(view)).slice(0, 50)}”`;

const told = new WeakMap();

/** Lays the top window out, and tells views their size as a phone does, until nothing changes. */
export async function settle(phone) {
  for (;;) {
    await pass(50);
    const modal = screen.UNSAFE_root.findAll(({ type }) => type === 'Modal').at(-1);
    const boxes = all(layOutWindow(modal ?? screen.root, phone));
    const resized = boxes.filter(
      ({ view, width, height }) => view.props.onLayout && told.get(view) !== `${width} ${height}`,
    );
    if (resized.length === 0) return boxes;
    await act(async () => {
      for (const { view, x, y, width, height } of resized) {
        told.set(view, `${width} ${height}`);
        view.props.onLayout({ nativeEvent: { layout: { x, y, width, height } }, persist() {} });
      }
    });
  }
}

function spills(parent) {
  const { view, width, height } = parent;
  const scrolls = view.type === 'RCTScrollView' && (view.props.horizontal ? 'x' : 'y');
  // What is placed absolutely, or with a negative margin, is meant to reach out.
  return parent.children
    .filter(
      ({ style }) => style.position !== 'absolute' && !((style.margin ?? style.marginLeft) < 0),
    )
    .flatMap((child) => {
      const across = scrolls === 'x' ? 0 : Math.max(-child.x, child.x + child.width - width);
      const down = scrolls === 'y' ? 0 : Math.max(-child.y, child.y + child.height - height);
      return Math.max(across, down) > 1
        ? [
            `${nameOf(child)} spills ${across > 1 ? `${Math.round(across)} across` : `${Math.round(down)} down`}`,
          ]
        : [];
    });
}

function textFaults(box) {
  const { height, broken } = box.measure(box.inner.width);
  return [
    broken && `${nameOf(box)} breaks inside “${broken}”`,
    height > box.inner.height + 2 && `${nameOf(box)} is cut off`,
  ];
}

const isTarget = ({ view: { type, props } }) =>
  type === 'TextInput' || (props.onClick && props.accessible !== false);

/** What overflows, and which targets are under 44 points. */
export async function faultsOf(phone) {
  const boxes = await settle(phone);
  if (!boxes.some((box) => box.measure)) return ['no text was laid out'];
  return boxes
    .flatMap((box) => [
      ...spills(box),
      ...(box.measure ? textFaults(box) : []),
      isTarget(box) &&
        Math.min(box.width, box.height) < 43.99 &&
        `${nameOf(box)} is only ${box.width}×${box.height}`,
    ])
    .filter(Boolean);
}
