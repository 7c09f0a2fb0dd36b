import { range } from 'es-toolkit';

import { getOscillation, getPose, type Point } from './choreography';

export const FRAME_SIZE = { width: 1280, height: 720 };

const CORNER_COLORS = { red: '#E5283A', blue: '#3B82F6' };
const KIT_COLORS = { red: '#9E121F', blue: '#17409E' };
const BODY_COLOR = '#08090C';
const FLOOR_Y = 630;

function wrapSvg(content: string): string {
  const { width, height } = FRAME_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
}

function drawLight(
  color: string,
  [x, y]: Point,
  [radiusX, radiusY]: Point,
  opacity: number,
): string {
  return `<radialGradient id="light${x}-${y}"><stop stop-color="${color}" stop-opacity="${opacity}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="url(#light${x}-${y})"/>`;
}

/** The part of the picture that never moves, which keeps the clip small. */
export function drawArena(): string {
  const lamps = range(7).map((index) =>
    drawLight('#FFFFFF', [130 + index * 170, 38 + 3 * (index - 3) ** 2], [46, 26], 0.95),
  );
  const posts = [150, 1130].map(
    (x) =>
      `<rect x="${x - 16}" y="128" width="32" height="420" rx="10" fill="${BODY_COLOR}" opacity=".85"/>`,
  );
  return wrapSvg(`
    <rect width="1280" height="720" fill="#0B0C0F"/>
    ${drawLight(CORNER_COLORS.red, [150, 250], [720, 560], 0.95)}
    ${drawLight(CORNER_COLORS.blue, [1130, 250], [720, 560], 0.95)}
    ${drawLight('#E9DDF5', [640, 370], [480, 340], 0.6)}
    ${lamps.join('')}
    <pattern id="fence" width="40" height="40" patternUnits="userSpaceOnUse"><path d="M0 0l40 40M40 0L0 40" stroke="#000" stroke-opacity=".16" stroke-width="2"/></pattern>
    <path d="M0 110l150 34h980l150-34v470l-150-36H150L0 580z" fill="url(#fence)"/>
    <path d="M0 110l150 34h980l150-34" fill="none" stroke="${BODY_COLOR}" stroke-opacity=".85" stroke-width="14"/>
    ${posts.join('')}
    <path d="M-10 582l160-38h980l160 38v150H-10z" fill="#1B1D26" stroke="${BODY_COLOR}" stroke-width="10"/>
    ${drawLight('#C9CCE0', [640, 622], [620, 96], 0.75)}
    <path d="M400 574h480l170 36v40l-190 44H420l-190-44v-40z" fill="none" stroke="#000" stroke-opacity=".25" stroke-width="4"/>`);
}

/** The elbow or knee between two bones of `boneLength`. `side` is 1 or -1. */
function findMiddleJoint(
  [x1, y1]: Point,
  [x2, y2]: Point,
  boneLength: number,
  side: number,
): Point {
  const distance = Math.hypot(x2 - x1, y2 - y1);
  const bend = (side * Math.sqrt(Math.max(0, boneLength ** 2 - distance ** 2 / 4))) / distance;
  return [(x1 + x2) / 2 - (y2 - y1) * bend, (y1 + y2) / 2 + (x2 - x1) * bend];
}

function interpolatePoint([x1, y1]: Point, [x2, y2]: Point, fraction: number): Point {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

function drawDisc([x, y]: Point, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}"/>`;
}

/** Overlapping discs whose radius follows a quadratic Bézier curve, which gives a muscle's bulge. */
function drawLimb(
  start: Point,
  end: Point,
  [first, middle, last]: readonly [number, number, number],
): string {
  return range(25)
    .map((step) => step / 24)
    .map((t) =>
      drawDisc(
        interpolatePoint(start, end, t),
        (1 - t) ** 2 * first + 2 * t * (1 - t) * middle + t ** 2 * last,
      ),
    )
    .join('');
}

function drawFighter(corner: 'red' | 'blue', timeSec: number): string {
  const { hip, neck, head, leadHand, rearHand, leadFoot, rearFoot } = getPose(corner, timeSec);
  const shoulder = interpolatePoint(neck, hip, 0.13);
  const body = [
    drawLimb(interpolatePoint(neck, hip, 0.24), hip, [40, 36, 27]),
    drawLimb(shoulder, head, [22, 13, 15]),
    drawLimb(head, [head[0] + 8, head[1] + 15], [25, 23, 16]),
  ];
  const gloves: string[] = [];
  const trunksPaths: string[] = [];
  for (const hand of [leadHand, rearHand]) {
    const elbow = findMiddleJoint(shoulder, hand, 78, 1);
    body.push(drawLimb(shoulder, elbow, [22, 21, 13]), drawLimb(elbow, hand, [13, 16, 9]));
    gloves.push(drawLimb(interpolatePoint(hand, elbow, 0.22), hand, [11, 12, 16]));
  }
  for (const foot of [leadFoot, rearFoot]) {
    const knee = findMiddleJoint(hip, foot, 104, -1);
    body.push(drawLimb(hip, knee, [29, 29, 17]), drawLimb(knee, foot, [17, 21, 9]));
    body.push(drawLimb(foot, [foot[0] + 30, foot[1] + 6], [11, 9, 6]));
    const trunksPoints = [interpolatePoint(hip, neck, 0.2), hip, interpolatePoint(hip, knee, 0.62)];
    trunksPaths.push(`M${trunksPoints.join(' ')}`);
  }
  const direction = corner === 'red' ? 1 : -1;
  const centerX = 640 + 90 * getOscillation(timeSec, 2);
  const x = centerX - direction * (156 + 8 * getOscillation(timeSec, 7));
  return `<g transform="translate(${x} ${FLOOR_Y}) scale(${direction * 1.08} 1.08)">
    <ellipse rx="140" ry="13" opacity=".35"/>
    <g fill="${BODY_COLOR}">${body.join('')}</g>
    <path d="${trunksPaths.join('')}" fill="none" stroke="${KIT_COLORS[corner]}" stroke-width="63" stroke-linejoin="round"/>
    <g fill="${KIT_COLORS[corner]}">${gloves.join('')}</g>
  </g>`;
}

/** Both fighters on a transparent background. */
export function drawFighters(timeSec: number): string {
  return wrapSvg(drawFighter('blue', timeSec) + drawFighter('red', timeSec));
}
