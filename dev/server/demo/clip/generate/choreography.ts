export const CLIP_DURATION_SEC = 24;

export type Point = readonly [x: number, y: number];

/** A fighter who faces right, with the origin on the floor. Elbows and knees follow from these. */
export type Pose = Record<
  'hip' | 'neck' | 'head' | 'leadHand' | 'rearHand' | 'leadFoot' | 'rearFoot',
  Point
>;

const GUARD: Pose = {
  hip: [0, -192],
  neck: [20, -336],
  head: [36, -372],
  leadHand: [112, -338],
  rearHand: [66, -330],
  leadFoot: [72, -12],
  rearFoot: [-88, -12],
};

/** The joints that a move displaces, at its furthest point. */
const MOVES = {
  jab: {
    hip: [26, -188],
    neck: [66, -330],
    head: [78, -366],
    leadHand: [225, -350],
    rearHand: [100, -330],
    leadFoot: [104, -12],
  },
  cross: {
    hip: [34, -186],
    neck: [84, -324],
    head: [100, -358],
    rearHand: [240, -346],
    leadHand: [122, -318],
  },
  kick: {
    hip: [46, -210],
    neck: [-34, -330],
    head: [-36, -370],
    rearFoot: [236, -312],
    leadFoot: [44, -12],
    leadHand: [26, -350],
    rearHand: [-120, -230],
  },
  lowKick: {
    hip: [56, -200],
    neck: [22, -340],
    head: [30, -378],
    rearFoot: [246, -116],
    leadHand: [86, -352],
    rearHand: [-50, -230],
  },
  lean: {
    hip: [-34, -186],
    neck: [-72, -326],
    head: [-76, -366],
    leadHand: [10, -320],
    rearHand: [-26, -336],
    rearFoot: [-122, -12],
  },
  duck: {
    hip: [-24, -146],
    neck: [40, -270],
    head: [68, -298],
    leadHand: [122, -276],
    rearHand: [92, -262],
  },
  check: {
    hip: [-22, -206],
    neck: [-4, -348],
    head: [10, -384],
    leadFoot: [44, -104],
    rearFoot: [-60, -12],
    leadHand: [78, -356],
    rearHand: [44, -346],
  },
} satisfies Record<string, Partial<Pose>>;

type Cue = readonly [peakSec: number, move: keyof typeof MOVES, durationSec: number];

const CUES: Record<'red' | 'blue', readonly Cue[]> = {
  red: [
    [1.5, 'jab', 0.5],
    [2.1, 'jab', 0.5],
    [2.7, 'cross', 0.6],
    [5, 'check', 1],
    [7.5, 'kick', 1.2],
    [10.3, 'lean', 1.3],
    [13, 'lowKick', 0.9],
    [15.5, 'duck', 1.3],
    [16.6, 'cross', 0.6],
    [19, 'jab', 0.5],
    [19.9, 'kick', 1.2],
    [22.3, 'duck', 1],
  ],
  blue: [
    [1.8, 'lean', 1.1],
    [2.8, 'duck', 0.9],
    [5, 'lowKick', 0.9],
    [7.5, 'lean', 1.3],
    [10, 'jab', 0.5],
    [10.6, 'cross', 0.6],
    [13, 'check', 1],
    [15.5, 'kick', 1.2],
    [16.7, 'lean', 1],
    [19, 'duck', 0.8],
    [20, 'lean', 1.2],
    [22.3, 'cross', 0.6],
  ],
};

/** A sine wave with a whole number of cycles in the clip, so that the clip loops. */
export function getOscillation(timeSec: number, cycleCount: number, phase = 0): number {
  return Math.sin((2 * Math.PI * cycleCount * timeSec) / CLIP_DURATION_SEC + phase);
}

export function getPose(corner: keyof typeof CUES, timeSec: number): Pose {
  const bounce = getOscillation(timeSec, 36, corner === 'red' ? 0 : 2);
  const pose = { ...GUARD };
  for (const joint of Object.keys(GUARD) as (keyof Pose)[]) {
    const [guardX, guardY] = GUARD[joint];
    const sway = joint.endsWith('Foot') ? 0 : bounce;
    let [x, y] = [guardX + 4 * sway, guardY + 5 * sway];
    for (const [peakSec, move, durationSec] of CUES[corner]) {
      const [targetX, targetY] = { ...GUARD, ...MOVES[move] }[joint];
      const distance = Math.min(1, Math.abs(timeSec - peakSec) / (durationSec / 2));
      const weight = (1 + Math.cos(Math.PI * distance)) / 2;
      x += weight * (targetX - guardX);
      y += weight * (targetY - guardY);
    }
    pose[joint] = [x, y];
  }
  return pose;
}
