import { sumBy } from 'es-toolkit/math';
import { Platform, StyleSheet, type TextProps, type TextStyle, type ViewProps } from 'react-native';

/** The part of the test renderer's instance that the checks read. */
interface RenderedNode {
  type: unknown;
  props: Omit<ViewProps & TextProps, 'style'> & {
    style?: TextProps['style'];
    onClick?: unknown;
    horizontal?: boolean;
    d?: unknown;
  };
  children: (RenderedNode | string)[];
}

interface HostNode extends Pick<RenderedNode, 'props'> {
  type: string;
  style: TextStyle;
  children: HostNode[];
  /** The strings among its direct children. */
  ownText: string;
  /** The names of the enclosing components, outermost first. */
  owners: string[];
  isInHorizontalList: boolean;
}

/** The inner width of a card on a 360-point phone. */
const ROW_WIDTH = 296;
/** Inter's mean advance, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.5;

function listHostChildren(node: RenderedNode, owners: string[], isInHorizontalList = false): (HostNode | string)[] {
  return node.children.flatMap((child) => {
    if (typeof child === 'string') return child;
    const { type, props } = child;
    if (typeof type !== 'string')
      return listHostChildren(child, typeof type === 'function' ? [...owners, type.name] : owners, isInHorizontalList);
    const children = listHostChildren(child, owners, isInHorizontalList || props.horizontal);
    return {
      type,
      props,
      owners,
      isInHorizontalList,
      style: StyleSheet.flatten(props.style) ?? {},
      children: children.filter((hostChild) => typeof hostChild !== 'string'),
      ownText: children.filter((hostChild) => typeof hostChild === 'string').join(''),
    };
  });
}

function listDescendants(node: HostNode): HostNode[] {
  return node.children.flatMap((child) => [child, ...listDescendants(child)]);
}

function getText(node: HostNode): string {
  return node.ownText + node.children.map(getText).join('');
}

/** Estimates the width of the text in `node` that Yoga cannot shrink, at the largest text size. */
function estimateRigidWidth({ type, props, style, children, ownText }: HostNode): number {
  if (style.flex || style.flexShrink || style.width || style.maxWidth || style.position === 'absolute') return 0;
  const fontScale = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? 1);
  return type === 'Text' || style.flexDirection === 'row'
    ? ownText.length * (style.fontSize ?? 0) * fontScale * CHARACTER_WIDTH + sumBy(children, estimateRigidWidth)
    : Math.max(0, ...children.map(estimateRigidWidth));
}

function isOverflowingRow({ style, children, isInHorizontalList }: HostNode): boolean {
  return (
    style.flexDirection === 'row' &&
    style.flexWrap !== 'wrap' &&
    !isInHorizontalList &&
    sumBy(children, estimateRigidWidth) > ROW_WIDTH
  );
}

/** Android creates a flattened view when it first paints, and passes only the props that changed in that render. */
function isFlattenedWithRadius({ type, props, style }: HostNode): boolean {
  const hasBackground = style.backgroundColor !== undefined && style.backgroundColor !== 'transparent';
  const isPainted = hasBackground || style.borderWidth !== undefined || style.overflow === 'hidden';
  const isMounted = props.collapsable === false || props.accessible || props['aria-hidden'];
  return type === 'View' && style.borderRadius !== undefined && !isPainted && !isMounted;
}

const CHECKS: Record<string, (node: HostNode) => boolean> = {
  'text outside Text throws': ({ type, ownText }) => type === 'View' && ownText !== '',
  'NaN in an SVG path throws on Android': ({ props }) => typeof props.d === 'string' && props.d.includes('NaN'),
  'an accessible view hides a nested control from VoiceOver': (node) =>
    node.props.accessible === true &&
    listDescendants(node).some(({ type, props }) => type === 'TextInput' || props.onClick !== undefined),
  'a nested lineHeight replaces that of the whole line on Android': ({ type, children }) =>
    Platform.OS === 'android' && type === 'Text' && children.some(({ style }) => style.lineHeight !== undefined),
  'a view without collapsable={false} loses its borderRadius on Android': isFlattenedWithRadius,
  'text without flexShrink overflows its row at the largest text size': isOverflowingRow,
};

/** Describes each construct under `root` that works in a browser and fails on a phone. */
export function findNativeTreeFaults(root: RenderedNode): string[] {
  const nodes = listHostChildren(root, []).flatMap((node) => (typeof node === 'string' ? [] : listDescendants(node)));
  const faults = Object.entries(CHECKS).flatMap(([message, isFaulty]) =>
    nodes.filter(isFaulty).map((node) => `${node.owners.slice(-6).join(' > ')} "${getText(node)}": ${message}`),
  );
  return [...new Set(faults)];
}
