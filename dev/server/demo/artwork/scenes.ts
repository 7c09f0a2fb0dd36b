import { getCyclicItem } from '../random';
import {
  type Canvas,
  drawCageMesh,
  drawFloorShadow,
  drawLights,
  drawLogoWall,
  drawSparks,
  drawSpotlights,
  type Lights,
} from './backdrops';
import { drawFigure, type FigureStyle, type Person } from './figure';
import { getPerson } from './people';
import { drawBelt, drawCage, drawCrowdRow, drawRoundCard } from './props';
import { type Point } from './svg';

/** Every test run renders the artwork, and the time grows with the pixel count. */
const PIXELS_PER_UNIT = 0.9;

const POSTER: Canvas = { width: 1280, height: 720 };
const PORTRAIT: Canvas = { width: 600, height: 630 };
const PRESENTER_PHOTO: Canvas = { width: 720, height: 960 };

const [RED, BLUE, GOLD, VIOLET, TEAL, ORANGE, PINK] = [
  '#D91E2E',
  '#2F74EB',
  '#DDA935',
  '#7C4DEB',
  '#12A594',
  '#EE6A14',
  '#DB3F8D',
] as const;

const LIGHTS: Lights[] = [
  [RED, BLUE],
  [GOLD, VIOLET],
  [TEAL, ORANGE],
  [VIOLET, PINK],
  [ORANGE, BLUE],
  [RED, GOLD],
  [BLUE, TEAL],
  [PINK, TEAL],
  [GOLD, BLUE],
  [VIOLET, RED],
];

interface Scene {
  variationCount: number;
  drawSvg: (variationIndex: number) => string;
}

export const SCENES = {
  // Rotated so that the first live event, whose key is 301, gets the red and blue lights.
  faceoff: { variationCount: 10, drawSvg: (index) => drawFaceoff('male', (index + 9) % 10) },
  femaleFaceoff: { variationCount: 3, drawSvg: (index) => drawFaceoff('female', index * 2 + 1) },
  solo: { variationCount: 5, drawSvg: (index) => drawSolo('male', index + 3) },
  femaleSolo: { variationCount: 2, drawSvg: (index) => drawSolo('female', index * 2 + 3) },
  arena: { variationCount: 3, drawSvg: (index) => drawArena(index * 3) },
  belt: {
    variationCount: 2,
    drawSvg: (index) => (index === 0 ? drawBeltDisplay() : drawChampion()),
  },
  weighIn: { variationCount: 3, drawSvg: drawWeighIn },
  presenter: { variationCount: 6, drawSvg: drawPresenter },
  malePortrait: { variationCount: 13, drawSvg: (index) => drawPortrait('male', index) },
  femalePortrait: { variationCount: 7, drawSvg: (index) => drawPortrait('female', index) },
} satisfies Record<string, Scene>;
export type SceneName = keyof typeof SCENES;

function drawFaceoff(sex: Person['sex'], index: number): string {
  const [left, right] = getCyclicItem(LIGHTS, index);
  const pose = index % 3 === 2 ? 'guard' : 'standing';
  const drawCorner = (side: number, lights: Lights): string =>
    drawFigure(getPerson(sex, index * 2 + side), createStageStyle(pose, lights));
  return drawStage(
    POSTER,
    [left, right],
    [
      drawCageMesh(POSTER),
      drawSparks(POSTER, 50, index),
      translateAndScale([395, 56], 2.7, drawCorner(0, [left, right])),
      translateAndScale([885, 56], 2.7, flipHorizontally(drawCorner(1, [right, left]))),
    ],
  );
}

function drawSolo(sex: Person['sex'], index: number): string {
  const [left, right] = getCyclicItem(LIGHTS, index);
  const pose = getCyclicItem(['guard', 'standing', 'raised'] as const, index);
  const figure = flipHorizontally(
    drawFigure(getPerson(sex, index), createStageStyle(pose, [right, left])),
  );
  return drawStage(
    POSTER,
    [left, right],
    [
      drawCageMesh(POSTER),
      drawSpotlights(POSTER, 3),
      drawSparks(POSTER, 70, index),
      pose === 'raised'
        ? translateAndScale([760, 160], 2.3, figure)
        : translateAndScale([820, 46], 3.1, figure),
    ],
  );
}

function drawArena(index: number): string {
  const stands = [5, 6, 7, 8, 10, 12, 15, 18, 22].map(
    (headRadius, row) =>
      `<g opacity="${0.3 + row * 0.07}">${translateAndScale([0, 150 + row * (26 + row * 3)], 1, drawCrowdRow(POSTER.width, headRadius))}</g>`,
  );
  return drawStage(POSTER, getCyclicItem(LIGHTS, index), [
    ...stands,
    drawSparks(POSTER, 260, index),
    drawSpotlights(POSTER, 6 + (index % 2)),
    translateAndScale([640, 490], 1 + index * 0.04, drawCage()),
    translateAndScale([0, 640], 1, drawCrowdRow(POSTER.width, 30)),
  ]);
}

function drawBeltDisplay(): string {
  return drawStage(
    POSTER,
    [RED, GOLD],
    [
      drawCageMesh(POSTER),
      drawSpotlights(POSTER, 3),
      drawSparks(POSTER, 90, 0),
      translateAndScale([640, 330], 1.25, `<g transform="rotate(-7)">${drawBelt()}</g>`),
    ],
  );
}

function drawChampion(): string {
  const lights: Lights = [GOLD, VIOLET];
  const figure = drawFigure(getPerson('male', 0), createStageStyle('raised', lights));
  return drawStage(POSTER, lights, [
    drawSpotlights(POSTER, 5),
    drawSparks(POSTER, 260, 1),
    translateAndScale([640, 215], 2.2, translateAndScale([0, -40], 0.26, drawBelt()) + figure),
  ]);
}

function drawWeighIn(index: number): string {
  const lights = getCyclicItem(LIGHTS, index * 2 + 2);
  const person = getPerson(index === 2 ? 'female' : 'male', index + 1);
  return drawStage(POSTER, lights, [
    drawLogoWall(POSTER),
    drawSpotlights(POSTER, 2),
    translateAndScale([640, 50], 2.6, drawFigure(person, createStageStyle('flexing', lights))),
  ]);
}

function drawPresenter(index: number): string {
  const lights = getCyclicItem(LIGHTS, index + 1);
  const hairstyle = getCyclicItem(['long', 'afro', 'bob', 'long', 'long', 'bun'] as const, index);
  const figure = drawFigure(
    { ...getPerson('female', index), hairstyle, build: 0.72 },
    { ...createStageStyle('raised', lights), exposure: 0.7, outfitColor: RED },
  );
  return drawStage(PRESENTER_PHOTO, lights, [
    drawCageMesh(PRESENTER_PHOTO),
    drawSparks(PRESENTER_PHOTO, 70, index),
    translateAndScale(
      [360, 290],
      2.5,
      translateAndScale([0, -56], 1, drawRoundCard(index)) + figure,
    ),
  ]);
}

/** A cut-out on a transparent background, as promotions photograph their athletes. */
function drawPortrait(sex: Person['sex'], index: number): string {
  const style: FigureStyle = {
    pose: 'standing',
    keyColor: '#F3E3D3',
    fillColor: '#9DB4DD',
    exposure: 0.62,
  };
  return drawDocument(
    PORTRAIT,
    translateAndScale([300, 24], 3, drawFigure(getPerson(sex, index), style)),
  );
}

function createStageStyle(pose: FigureStyle['pose'], [keyColor, fillColor]: Lights): FigureStyle {
  return { pose, keyColor, fillColor, exposure: 0.3 };
}

function drawStage(canvas: Canvas, lights: Lights, layers: string[]): string {
  return drawDocument(
    canvas,
    drawLights(canvas, lights) + layers.join('') + drawFloorShadow(canvas),
  );
}

function drawDocument({ width, height }: Canvas, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * PIXELS_PER_UNIT}" height="${height * PIXELS_PER_UNIT}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

function translateAndScale([x, y]: Point, scale: number, content: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${content}</g>`;
}

function flipHorizontally(content: string): string {
  return `<g transform="scale(-1 1)">${content}</g>`;
}
