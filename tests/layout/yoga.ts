// Lays React Native's host views out with Yoga, the engine that phones use.
import { StyleSheet } from 'react-native';
import {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';
import { measurer, textStyle } from './text';

let Yoga, config;

export async function startYoga() {
  Yoga = await loadYoga();
  config = Yoga.Config.create();
  // As React Native has it, but with no rounding to pixels.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);
}

const pascal = (value) => value.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

const CHOICES = {
  flexDirection: ['setFlexDirection', FlexDirection],
  flexWrap: ['setFlexWrap', { ...Wrap, Nowrap: Wrap.NoWrap }],
  justifyContent: ['setJustifyContent', Justify],
  alignItems: ['setAlignItems', Align],
  alignSelf: ['setAlignSelf', Align],
  alignContent: ['setAlignContent', Align],
  position: ['setPositionType', PositionType],
  display: ['setDisplay', Display],
  overflow: ['setOverflow', Overflow],
};
const AMOUNTS = /^(flex(Grow|Shrink|Basis)?|aspectRatio|width|height|(min|max)(Width|Height))$/;
const GAPS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };

function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style).filter((entry) => entry[1] != null)) {
    const [, kind, side] = /^(margin|padding|border(?=.*Width$))(.*?)(?:Width)?$/.exec(name) ?? [];
    if (name in CHOICES) node[CHOICES[name][0]](CHOICES[name][1][pascal(value)]);
    else if (AMOUNTS.test(name)) node[`set${pascal(name)}`](value);
    else if (name in GAPS) node.setGap(GAPS[name], value);
    else if (/^(top|bottom|left|right|start|end)$/.test(name))
      node.setPosition(Edge[pascal(name)], value);
    else if (name === 'inset') node.setPosition(Edge.All, value);
    else if (kind) node[`set${pascal(kind)}`](Edge[side || 'All'], value);
  }
}

const hostsIn = ({ children }) =>
  children.flatMap((child) =>
    typeof child === 'string' ? [] : typeof child.type === 'string' ? [child] : hostsIn(child),
  );

const HEADER_HEIGHT = 56;

/** What the system's own views, and the parts of ScrollView that Jest leaves out, add. */
function builtInStyle(view, parent) {
  const { type, props } = view;
  const direction = (scroller) => ({ flexDirection: scroller.props.horizontal ? 'row' : 'column' });
  if (type === 'RCTScrollView')
    return { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...direction(view) };
  if (parent?.type === 'RCTScrollView' && type === 'View')
    return [direction(parent), parent.props.contentContainerStyle];
  if (type === 'RNSScreen') {
    const header = hostsIn(view).find((child) => child.type === 'RNSScreenStackHeaderConfig');
    return { marginTop: header && !header.props.hidden ? HEADER_HEIGHT : 0 };
  }
  if (/Switch$/.test(type)) return { width: 51, height: 31 };
  if (type === 'ActivityIndicator') return { width: 20, height: 20 };
  if (type === 'RNDateTimePicker') return { width: props.mode === 'date' ? 130 : 220, height: 44 };
  return type === 'RNGestureHandlerRootView' || type === 'KeyboardProvider' ? { flex: 1 } : null;
}

const isCovered = ({ type, props }) =>
  /HeaderConfig$|^Modal$|RefreshControl$/.test(type) ||
  (type === 'RNSScreen' && (props['aria-hidden'] || props.activityState === 0)) ||
  StyleSheet.flatten(props.style)?.visibility === 'hidden' ||
  StyleSheet.flatten(props.style)?.display === 'none';

function build(view, parent, fontScale) {
  const node = Yoga.Node.create(config);
  const style = StyleSheet.flatten([builtInStyle(view, parent), view.props.style]);
  applyStyle(node, style);
  const box = { view, node, style, children: [] };
  if (view.type === 'Text') {
    box.measure = measurer(view, fontScale);
    node.setMeasureFunc((width, mode) =>
      box.measure(mode === MeasureMode.Undefined ? Infinity : width),
    );
  } else if (view.type === 'TextInput') {
    node.setMeasureFunc(() => ({ width: 0, height: textStyle(view.props, fontScale).line }));
  } else if (!/^RNSVG|Picker$/.test(view.type)) {
    box.children = hostsIn(view)
      .filter((child) => !isCovered(child))
      .map((child) => build(child, view, fontScale));
    box.children.forEach((child, i) => node.insertChild(child.node, i));
  }
  return box;
}

function measured({ node, children, ...box }) {
  const inset = (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge);
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const inner = {
    width: width - inset(Edge.Left) - inset(Edge.Right),
    height: height - inset(Edge.Top) - inset(Edge.Bottom),
  };
  return { ...box, x, y, width, height, inner, children: children.map(measured) };
}

/** The boxes of a window: the app's own, or a modal's. */
export function layOutWindow(view, { width, height, fontScale }) {
  const root = build(view, null, fontScale);
  root.node.calculateLayout(width, height);
  const boxes = measured(root);
  root.node.freeRecursive();
  return boxes;
}
