import type { Path } from '../geometry/path';
import { offsetPoint, type Point } from '../geometry/point';
import { getItem } from '../geometry/scalar';
import type { Bounds } from '../scene/bounds';
import type { Drawing, Shape } from '../scene/drawing';

const formatPoint = ([x, y]: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;

function formatPathData({ vertices, isClosed }: Path): string {
  const curves = (isClosed ? vertices : vertices.slice(0, -1)).map((from, index) => {
    const to = getItem(vertices, index + 1);
    return `C${[offsetPoint(from.point, from.outTangent), offsetPoint(to.point, to.inTangent), to.point].map(formatPoint).join(' ')}`;
  });
  return `M${formatPoint(getItem(vertices, 0).point)}${curves.join('')}${isClosed ? 'Z' : ''}`;
}

function formatShape({ path, paint: { fill = 'none', stroke, opacity = 1 } }: Shape): string {
  const strokeAttributes = stroke
    ? ` stroke="${stroke.color}" stroke-width="${stroke.width}" stroke-opacity="${opacity}"`
    : '';
  return `<path d="${formatPathData(path)}" fill="${fill}" fill-opacity="${opacity}"${strokeAttributes}/>`;
}

/** Returns an SVG element that shows the `viewport` of `drawings` in the pixel rectangle `target`. */
export function formatSvg(drawings: Drawing[], viewport: Bounds, target: Bounds): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" x="${target.left}" y="${target.top}" width="${target.width}" height="${target.height}" ` +
    `viewBox="${viewport.left} ${viewport.top} ${viewport.width} ${viewport.height}" stroke-linecap="round" stroke-linejoin="round">` +
    `${drawings.flatMap(({ shapes }) => shapes.map(formatShape)).join('')}</svg>`
  );
}
