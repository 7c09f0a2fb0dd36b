import { range } from 'es-toolkit';

import { SHADOW_COLOR } from './figure';
import { drawLogo } from './props';
import { drawWithGradient, getNoise, mixColors } from './svg';

export interface Canvas {
  width: number;
  height: number;
}

/** The colours of the left and the right light. */
export type Lights = readonly [string, string];

const MESH_SPACING = 46;

export function drawLights(canvas: Canvas, lights: Lights): string {
  const glows = lights.map((color, side) =>
    drawWithGradient(
      `radialGradient cx="${0.08 + side * 0.84}" cy=".12" r=".78"`,
      [
        [0, mixColors(color, '#FFFFFF', 0.08)],
        [0.45, color, 0.55],
        [1, color, 0],
      ],
      (paint) => fillCanvas(canvas, paint),
    ),
  );
  return fillCanvas(canvas, SHADOW_COLOR) + glows.join('');
}

export function drawCageMesh({ width, height }: Canvas): string {
  const wires = range(-height, width + height, MESH_SPACING).map(
    (x) => `M${x} 0l${height} ${height}M${x} 0l${-height} ${height}`,
  );
  return `<g fill="none" stroke-width="2.5">
    <path d="${wires.join('')}" transform="translate(0 3)" stroke="#000" stroke-opacity=".14"/>
    <path d="${wires.join('')}" stroke="#FFF" stroke-opacity=".15"/>
  </g>`;
}

/** Beams from lamps along the top edge, which converge on the centre. */
export function drawSpotlights({ width, height }: Canvas, lampCount: number): string {
  const beams = range(lampCount).map((index) => {
    const lampX = (width * (index + 0.5)) / lampCount;
    const targetX = width / 2 + (lampX - width / 2) * 0.35;
    return `M${lampX - 7} 0h14L${targetX + 110} ${height}h-220z`;
  });
  return drawWithGradient(
    'linearGradient x2="0" y2="1"',
    [
      [0, '#FFFFFF', 0.2],
      [0.85, '#FFFFFF', 0],
    ],
    (paint) => beams.map((beam) => `<path d="${beam}" fill="${paint}"/>`).join(''),
  );
}

/** Dust in the light, or phone lamps in a crowd. */
export function drawSparks({ width, height }: Canvas, sparkCount: number, seed: number): string {
  return range(sparkCount)
    .map((index) => {
      const getValue = (name: string): number => getNoise(name, seed, index);
      return `<circle cx="${getValue('x') * width}" cy="${getValue('y') * height * 0.8}" r="${0.8 + getValue('radius') ** 4 * 3}" fill="#FFF" fill-opacity="${0.1 + getValue('opacity') * 0.5}"/>`;
    })
    .join('');
}

/** The sponsor wall of a weigh-in. */
export function drawLogoWall({ width, height }: Canvas): string {
  const logos = range(50, height, 110).flatMap((y, rowIndex) =>
    range((rowIndex % 2) * 80, width + 80, 160).map((x) => drawLogo([x, y], 44, '#FFFFFF')),
  );
  return `<g fill-opacity=".13">${logos.join('')}</g>`;
}

export function drawFloorShadow(canvas: Canvas): string {
  return drawWithGradient(
    'linearGradient x2="0" y2="1"',
    [
      [0.6, SHADOW_COLOR, 0],
      [1, SHADOW_COLOR, 0.75],
    ],
    (paint) => fillCanvas(canvas, paint),
  );
}

function fillCanvas({ width, height }: Canvas, paint: string): string {
  return `<rect width="${width}" height="${height}" fill="${paint}"/>`;
}
