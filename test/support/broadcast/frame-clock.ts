/** The top of each test frame shows the low bits of the epoch milliseconds as a row of squares. */
export const CLOCK_BIT_COUNT = 20;
export const CLOCK_HEIGHT_DIVISOR = 6;

/** What the page has recorded about its video. Times are from `performance.now()`. */
export interface FrameReport {
  clickedAtMs?: number;
  firstFrameAtMs?: number;
  /** The age of the frame on screen. Absent while that frame is the slate. */
  latencyMs?: number;
  /** When the latest presented feed frame entered the encoder. It stops during a stall. */
  feedClockEpochMs?: number;
  slateFrameCount: number;
  stallCount: number;
}

declare global {
  interface Window {
    frameReport: FrameReport;
  }
}
