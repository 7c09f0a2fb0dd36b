import { hash } from 'node:crypto';

import { getCyclicItem, getStableInteger } from '../random';

export type Point = readonly [x: number, y: number];

/** Parses "x,y x,y ...". */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
}

export function scalePoints(points: readonly Point[], scaleX: number): Point[] {
  return points.map(([x, y]) => [x * scaleX, y]);
}

/** Completes the right half of an outline with its mirror image across x = 0. */
export function mirrorOutline(rightHalf: readonly Point[]): Point[] {
  const offAxisPoints = rightHalf.filter(([x]) => x !== 0);
  return [...rightHalf, ...scalePoints(offAxisPoints, -1).reverse()];
}

/** A closed Catmull-Rom spline through `points`. A repeated point makes a corner. */
export function createSmoothPath(points: readonly Point[]): string {
  const getPoint = (index: number): Point => getCyclicItem(points, index + points.length);

  function getControlPoint(index: number, direction: 1 | -1): string {
    const [[x, y], [nextX, nextY], [previousX, previousY]] = [
      getPoint(index),
      getPoint(index + direction),
      getPoint(index - direction),
    ];
    const tension = x === nextX && y === nextY ? 0 : 1 / 6;
    return formatPoint([x + (nextX - previousX) * tension, y + (nextY - previousY) * tension]);
  }

  const curves = points.map(
    (_, index) =>
      `C${getControlPoint(index, 1)} ${getControlPoint(index + 1, -1)} ${formatPoint(getPoint(index + 1))}`,
  );
  return `M${formatPoint(getPoint(0))}${curves.join('')}Z`;
}

export function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/** Equal definitions get equal ids, so drawing functions need no shared counter. */
export function createElementId(...definition: unknown[]): string {
  return `id${hash('sha1', JSON.stringify(definition)).slice(0, 10)}`;
}

/** A number from 0 to 1 that depends only on `key`. */
export function getNoise(...key: (string | number)[]): number {
  return getStableInteger(key.join(), 1000) / 1000;
}

type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** Defines a gradient and passes its paint reference to `drawShape`. */
export function drawWithGradient(
  element: `linearGradient${string}` | `radialGradient${string}`,
  stops: readonly GradientStop[],
  drawShape: (paint: string) => string,
): string {
  const id = createElementId(element, stops);
  const stopElements = stops.map(
    ([offset, color, opacity = 1]) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<${element} id="${id}">${stopElements.join('')}</${element.split(' ')[0]}>${drawShape(`url(#${id})`)}`;
}

/** Colours are in the form #RRGGBB. A `ratio` of 0 gives `first`, and 1 gives `second`. */
export function mixColors(first: string, second: string, ratio: number): string {
  const secondChannels = Buffer.from(second.slice(1), 'hex');
  const channels = Buffer.from(first.slice(1), 'hex').map(
    (value, index) => value + (secondChannels.readUInt8(index) - value) * ratio,
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}
