import { SILHOUETTE } from '@combat/domain';

const PALETTE = ['#D91E2E', '#3B82F6', '#E8B84A', '#8B5CF6', '#14B8A6', '#F97316', '#EC4899'];

interface Scene {
  variationCount: number;
  drawSvg: (variationIndex: number) => string;
}

function getColor(index: number): string {
  return PALETTE[index % PALETTE.length] ?? '#FFFFFF';
}

function drawFighter(color: string, transform: string): string {
  const id = `body${color.slice(1)}`;
  return `<linearGradient id="${id}" x2="1" y2=".35"><stop stop-color="${color}"/><stop offset=".45" stop-color="#191A21"/><stop offset="1" stop-color="#08090B"/></linearGradient>
    <path transform="${transform}" d="${SILHOUETTE.outlinePath}" fill="url(#${id})" stroke="${color}" stroke-opacity=".7"/>`;
}

function drawPoster(index: number, isFaceoff: boolean): string {
  const colors = [
    getColor(index),
    getColor(index + 1 + Math.floor(index / PALETTE.length)),
  ] as const;
  const lights = colors.map(
    (color, side) =>
      `<radialGradient id="light${side}" cx="${side * 0.8 + 0.1}" cy=".15" r=".85"><stop stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient><rect width="1280" height="720" fill="url(#light${side})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720"><rect width="1280" height="720" fill="#0B0C0F"/>${lights.join('')}
    ${isFaceoff ? drawFighter(colors[0], 'translate(110 105) scale(2.95)') : ''}${drawFighter(colors[1], 'translate(1170 105) scale(-2.95 2.95)')}</svg>`;
}

function drawPortrait(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="630" viewBox="0 0 200 210">${drawFighter('#A0A6B2', '')}</svg>`;
}

export const SCENES = {
  faceoff: { variationCount: 21, drawSvg: (index) => drawPoster(index, true) },
  solo: { variationCount: 7, drawSvg: (index) => drawPoster(index, false) },
  malePortrait: { variationCount: 1, drawSvg: drawPortrait },
  femalePortrait: { variationCount: 1, drawSvg: drawPortrait },
} satisfies Record<string, Scene>;
export type SceneName = keyof typeof SCENES;
