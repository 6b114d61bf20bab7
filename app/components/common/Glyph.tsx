import type { LucideIconData } from '@lucide/icons';
import { partition } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { type ComponentType, createElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';

export interface GlyphProps {
  icon: LucideIconData;
  color: string;
  size: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

const SHAPE_COMPONENTS = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

/** Every shape is a native view, so an icon's paths are joined into one. */
const getShapes = memoize(({ node }: LucideIconData) => {
  const [paths, otherShapes] = partition(node, ([tagName]) => tagName === 'path');
  // A path can start with a move relative to the origin.
  const pathData = paths.map(([, { d }]) => String(d).replace(/^m/, 'M0 0m')).join('');
  return [
    pathData !== '' && <Path key="paths" d={pathData} />,
    ...otherShapes.map(([tagName, attributes]) =>
      createElement(SHAPE_COMPONENTS[tagName as keyof typeof SHAPE_COMPONENTS] as ComponentType, attributes),
    ),
  ];
});

/** Draws a Lucide icon in any colour. `Icon` takes a colour of the theme. */
export function Glyph({ icon, color, size, strokeWidth = 2, isFilled = false }: GlyphProps) {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      color={color}
      stroke={color}
      fill={isFilled ? color : 'none'}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.glyph}
    >
      {getShapes(icon)}
    </Svg>
  );
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
