import { brand } from '@combat/domain';
import { range } from 'es-toolkit';

import { getCyclicItem } from '../random';
import { SHADOW_COLOR } from './figure';
import { drawWithGradient, formatPoint, getNoise, type Point } from './svg';

const CAGE_SIDE_COUNT = 10;
const FENCE_HEIGHT = 118;

/** Strokes of the digits 1 to 3. Text would depend on the fonts of the machine. */
const DIGIT_PATHS = [
  'M-10-14l12-10v48',
  'M-13-12c0-17 27-17 27 0c0 12-25 20-27 35h29',
  'M-13-15c4-14 26-11 26 2c0 8-7 12-14 12c8 0 15 4 15 12c0 15-24 17-28 3',
];

export function drawLogo([x, y]: Point, size: number, color: string): string {
  return `<svg x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}" viewBox="${brand.logoViewBox}"><path d="${brand.logoPath}" fill="${color}"/></svg>`;
}

/** A championship belt, 1,100 wide, centred on the origin. */
export function drawBelt(): string {
  const strap =
    'M-550-62Q-260-84-150-128Q0-196 150-128Q260-84 550-62V62Q260 84 150 128Q0 196-150 128Q-260 84-550 62z';
  const studs = createPolygon(32, 124, 112).map(
    ([x, y]) => `<circle cx="${x}" cy="${y}" r="4" fill="#FFF6D8" stroke="#7A5514"/>`,
  );
  return drawWithGradient(
    'linearGradient x2="1" y2="1"',
    [
      [0, '#FFF0B8'],
      [0.3, '#E8B84A'],
      [0.52, '#9A6C1A'],
      [0.7, '#F2CC6B'],
      [1, '#6E4A10'],
    ],
    (gold) => {
      const drawPlate = (x: number, radius: number): string => `<g transform="translate(${x})">
        <polygon points="${formatPolygon(createPolygon(10, radius * 1.1, radius))}" fill="${gold}" stroke="#FFE9A6" stroke-width="2"/>
        <polygon points="${formatPolygon(createPolygon(10, radius, radius * 0.9))}" fill="none" stroke="#6E4A10" stroke-width="2"/>
        <ellipse rx="${radius * 0.7}" ry="${radius * 0.63}" fill="#14110C" stroke="#FFE9A6" stroke-width="3"/>
        ${drawLogo([0, 0], radius * 0.8, gold)}
      </g>`;
      return `<path d="${strap}" fill="#101116" stroke="#3A3D48" stroke-width="3"/>
        <path d="${strap}" transform="scale(.98 .88)" fill="none" stroke="#E8B84A" stroke-opacity=".5" stroke-width="2" stroke-dasharray="8 7"/>
        ${drawPlate(0, 150)}${studs.join('')}
        ${[-1, 1].map((side) => drawPlate(side * 270, 62) + drawPlate(side * 420, 48)).join('')}`;
    },
  );
}

/** A round card, 150 wide, centred on the origin. */
export function drawRoundCard(roundIndex: number): string {
  return `<rect x="-75" y="-44" width="150" height="88" rx="7" fill="#EDEEF2"/>
    <rect x="-70" y="-39" width="140" height="78" rx="4" fill="none" stroke="${brand.accentColor}" stroke-width="1.5"/>
    ${drawLogo([-27, 0], 52, brand.accentColor)}
    <path d="${getCyclicItem(DIGIT_PATHS, roundIndex)}" transform="translate(30) scale(.9)" fill="none" stroke="${SHADOW_COLOR}" stroke-width="9" stroke-linejoin="round"/>`;
}

/** The cage seen from the stands, 760 wide, with the centre of its floor at the origin. */
export function drawCage(): string {
  const corners = createPolygon(CAGE_SIDE_COUNT, 380, 104);
  const panels = corners.map(([x, y], index) => {
    const [nextX, nextY] = getCyclicItem(corners, index + 1);
    const wires = range(1, 14).map(
      (step) =>
        `M${x + ((nextX - x) * step) / 14} ${y + ((nextY - y) * step) / 14}v${-FENCE_HEIGHT}`,
    );
    return `<path d="M${x} ${y}L${nextX} ${nextY}v${-FENCE_HEIGHT}L${x} ${y - FENCE_HEIGHT}z" fill="${SHADOW_COLOR}" fill-opacity=".25"/>
      <path d="${wires.join('')}" stroke="#8B90A0" stroke-opacity=".35"/>
      <path d="M${x} ${y}v${-FENCE_HEIGHT}L${nextX} ${nextY - FENCE_HEIGHT}" fill="none" stroke="#0D0E13" stroke-width="10" stroke-linejoin="round"/>
      <path d="M${x} ${y - FENCE_HEIGHT - 4}L${nextX} ${nextY - FENCE_HEIGHT - 4}" stroke="#FFF" stroke-opacity=".55" stroke-width="2"/>`;
  });
  const floor = drawWithGradient(
    'radialGradient',
    [
      [0, '#FFFFFF'],
      [1, '#A9AFBF'],
    ],
    (paint) => `<polygon points="${formatPolygon(corners)}" fill="${paint}"/>`,
  );
  return `<polygon points="${formatPolygon(corners)}" transform="translate(0 16) scale(1.12 1.2)" fill="#0D0E13"/>
    ${floor}<g transform="scale(1 .32)">${drawLogo([0, 60], 230, brand.accentColor)}</g>${panels.join('')}`;
}

/** A row of spectators' heads and shoulders along y = 0. Some raise a fist. */
export function drawCrowdRow(width: number, headRadius: number): string {
  const spectators = range(0, width + headRadius * 3, headRadius * 3).map((x) => {
    const offsetY = getNoise('height', headRadius, x) * headRadius * 1.2;
    const arm = getNoise('arm', headRadius, x) > 0.72 ? 'M1 2l.7-4.2a.5.5 0 1 1 .6.1L1.9 2.5z' : '';
    return `<g transform="translate(${x} ${offsetY}) scale(${headRadius})"><ellipse rx=".85" ry="1.05"/><path d="M-1.9 6V2.4q0-1 1.4-1.4v-.5h1V1q1.4.4 1.4 1.4V6z"/><path d="${arm}"/></g>`;
  });
  return `<g fill="${SHADOW_COLOR}">${spectators.join('')}</g>`;
}

function createPolygon(sideCount: number, radiusX: number, radiusY: number): Point[] {
  return range(sideCount).map((index) => {
    const angle = (2 * Math.PI * index) / sideCount;
    return [Math.cos(angle) * radiusX, Math.sin(angle) * radiusY];
  });
}

function formatPolygon(points: Point[]): string {
  return points.map(formatPoint).join(' ');
}
