import * as anatomy from './anatomy';
import {
  createElementId,
  createSmoothPath,
  drawWithGradient,
  mirrorOutline,
  mixColors,
  parsePoints,
  scalePoints,
} from './svg';

export const SHADOW_COLOR = '#07080B';
const CLOTH_COLOR = '#15161C';

/** Width and opacity of each band of rim light. Together they imitate a blur at a fraction of its cost. */
const RIM_BANDS = [
  [13, 0.07],
  [9, 0.08],
  [6, 0.1],
  [3.8, 0.16],
  [2.2, 0.3],
] as const;

export interface Person {
  sex: 'male' | 'female';
  /** Scales the width of the body; 1 is a male middleweight. */
  build: number;
  hairstyle: keyof typeof anatomy.HAIRSTYLES;
  hairColor: string;
  skinColor: string;
  hasBeard?: boolean;
}

export interface FigureStyle {
  pose: keyof typeof anatomy.POSES;
  /** The rim light from the left. */
  keyColor: string;
  /** The weaker rim light from the right. */
  fillColor: string;
  /** How much front light reveals skin and clothes: 0 is a silhouette, 1 is fully lit. */
  exposure: number;
  /** Replaces the fight kit with a top of this colour and bare hands. */
  outfitColor?: string;
}

export function drawFigure(person: Person, style: FigureStyle): string {
  const { sex, build, skinColor, hairColor } = person;
  const pose: anatomy.Pose = anatomy.POSES[style.pose];
  const hair: anatomy.Hairstyle = anatomy.HAIRSTYLES[person.hairstyle];
  const isFighter = style.outfitColor === undefined;

  const drawSymmetricShape = (half: string | undefined, color: string, scaleX = 1): string =>
    half ? drawLitShape(createSymmetricPath(half, scaleX), color, style) : '';
  const drawPair = (outline: string | undefined, color: string, scaleX = 1): string =>
    outline
      ? createPairedPaths(outline, scaleX)
          .map((path) => drawLitShape(path, color, style, 0.55))
          .join('')
      : '';

  const muscles = [anatomy.COLLARBONE, anatomy.NECK_MUSCLE];
  if (isFighter) muscles.push(...pose.muscles, ...anatomy.ABDOMINALS);
  if (sex === 'male') muscles.push(anatomy.PECTORAL);
  const top = isFighter ? anatomy.SPORTS_TOP : anatomy.TANK_TOP;

  const layers = [
    drawSymmetricShape(hair.back, hairColor),
    drawSymmetricShape(`${anatomy.NECK} ${pose.arm} ${anatomy.FLANKS[sex]}`, skinColor, build),
    drawMuscles(
      muscles.flatMap((outline) => createPairedPaths(outline, build)),
      style,
    ),
    drawSymmetricShape(anatomy.SHORTS[sex], CLOTH_COLOR, build),
    sex === 'female' &&
      drawLitShape(createSymmetricPath(top, build), style.outfitColor ?? CLOTH_COLOR, style, 0.35),
    `<ellipse cy="86" rx="${18 * build}" ry="13" fill="${SHADOW_COLOR}" fill-opacity=".4"/>`,
    drawPair(anatomy.EAR, skinColor, sex === 'male' ? 1.04 : 0.95),
    drawSymmetricShape(anatomy.HEADS[sex], skinColor),
    person.hasBeard &&
      fillPaths(
        [createSymmetricPath(anatomy.BEARD)],
        mixColors(SHADOW_COLOR, hairColor, style.exposure * 0.7),
        0.8,
      ),
    drawFace(style),
    ...(hair.strands ?? []).map((strand) => drawPair(strand, hairColor)),
    hair.front && drawLitShape(createSymmetricPath(hair.front), hairColor, style, 0.5),
    drawPair(pose.forearm, skinColor, build),
    isFighter && drawPair(pose.glove, CLOTH_COLOR, build),
    isFighter &&
      fillPaths(createPairedPaths(pose.cuff, build), mixColors(style.keyColor, SHADOW_COLOR, 0.35)),
  ];
  return layers.filter(Boolean).join('');
}

function createSymmetricPath(rightHalf: string, scaleX = 1): string {
  return createSmoothPath(mirrorOutline(scalePoints(parsePoints(rightHalf), scaleX)));
}

function createPairedPaths(outline: string, scaleX = 1): string[] {
  return [scaleX, -scaleX].map((scale) =>
    createSmoothPath(scalePoints(parsePoints(outline), scale)),
  );
}

function fillPaths(paths: string[], paint: string, opacity = 1): string {
  return paths
    .map((path) => `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`)
    .join('');
}

/** A rim is the part of the shape that a shifted copy of it leaves uncovered. */
function drawLitShape(path: string, color: string, style: FigureStyle, rimScale = 1): string {
  const { keyColor, fillColor, exposure } = style;
  const clipId = createElementId(path);
  const drawRim = (width: number, rimColor: string, opacity: number): string =>
    `<path d="M-200-99h400v500h-400z${path}" transform="translate(${width * rimScale} ${Math.abs(width * rimScale) * 0.45})" fill-rule="evenodd" fill="${rimColor}" fill-opacity="${opacity}"/>`;
  const surface = drawWithGradient(
    'linearGradient x2="1" y2=".45"',
    [
      [0.15, mixColors(SHADOW_COLOR, color, exposure)],
      [1, mixColors(SHADOW_COLOR, color, exposure * 0.35)],
    ],
    (paint) => fillPaths([path], paint),
  );
  return `${surface}<clipPath id="${clipId}"><path d="${path}"/></clipPath>
    <g clip-path="url(#${clipId})">
      ${RIM_BANDS.map(([width, opacity]) => drawRim(width, keyColor, opacity * (1 - exposure / 2))).join('')}
      ${drawRim(-3, fillColor, 0.14)}${drawRim(-1, fillColor, 0.6)}
      ${drawRim(0.9, mixColors(keyColor, '#FFFFFF', 0.55), 0.9)}
    </g>`;
}

function drawMuscles(paths: string[], { keyColor }: FigureStyle): string {
  return drawWithGradient(
    'linearGradient x1=".3" x2=".6" y2="1"',
    [
      [0, keyColor, 0.17],
      [0.5, keyColor, 0.02],
      [0.6, SHADOW_COLOR, 0.02],
      [1, SHADOW_COLOR, 0.4],
    ],
    (paint) => fillPaths(paths, paint),
  );
}

function drawFace({ keyColor }: FigureStyle): string {
  const hollows = anatomy.FACE_SHADOWS.flatMap((outline) => createPairedPaths(outline));
  const creases = [
    ...createPairedPaths(anatomy.EYEBROW),
    createSymmetricPath(anatomy.NOSE_SHADOW),
    createSymmetricPath(anatomy.MOUTH_SHADOW),
  ];
  return `${fillPaths(hollows, SHADOW_COLOR, 0.26)}${fillPaths(creases, SHADOW_COLOR, 0.42)}
    <path d="M-2 54q0 7-3 13q3 1 4.5-1q.5-6-1.5-12zM-22 59q5 3 12 3q-6 4-11 1z" fill="${keyColor}" fill-opacity=".2"/>`;
}
