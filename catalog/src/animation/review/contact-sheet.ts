import { chunk } from 'es-toolkit/array';
import sharp from 'sharp';

import { formatSvg } from '../encoding/svg';
import { listDrawings, type Scene } from '../scene/build-scene';

export interface SheetCell {
  label: string;
  scene: Scene;
  sampleIndex: number;
  theme: keyof typeof COLORS_BY_THEME;
}

const COLORS_BY_THEME = {
  dark: { card: '#12171F', text: '#CBD5E1' },
  light: { card: '#F1F5F9', text: '#334155' },
};

function formatCell({ label, scene, sampleIndex, theme }: SheetCell, left: number, top: number, size: number): string {
  const { card, text } = COLORS_BY_THEME[theme];
  return (
    `<rect x="${left + 1}" y="${top + 1}" width="${size - 2}" height="${size - 2}" rx="8" fill="${card}"/>` +
    formatSvg(listDrawings(scene.layers, sampleIndex), scene.viewport, {
      left: left + 6,
      top: top + 12,
      width: size - 12,
      height: size - 12,
    }) +
    `<text x="${left + 7}" y="${top + 14}" font-family="sans-serif" font-size="11" fill="${text}">${label}</text>`
  );
}

export async function writeContactSheet(
  cells: SheetCell[],
  columnCount: number,
  cellSize: number,
  outputPath: string,
): Promise<void> {
  const rows = chunk(cells, columnCount);
  const content = rows.flatMap((row, rowIndex) =>
    row.map((cell, columnIndex) => formatCell(cell, columnIndex * cellSize, rowIndex * cellSize, cellSize)),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${columnCount * cellSize}" height="${rows.length * cellSize}">${content.join('')}</svg>`;
  await sharp(Buffer.from(svg)).flatten({ background: '#000000' }).png({ compressionLevel: 3 }).toFile(outputPath);
}
