const RealDate = Date;
let offsetMs = 0;

// Fake-timer libraries freeze Date or advance it in ticks; a live stream needs it at real speed.
const OffsetDate = new Proxy(RealDate, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [getNowMs()], newTarget),
  get: (target, property) => (property === 'now' ? getNowMs : Reflect.get(target, property)),
});

function getNowMs() {
  return RealDate.now() + offsetMs;
}

/** Moves this process's `Date` forward. It keeps running, and timers are not affected. */
export function advanceClock(durationMs: number) {
  offsetMs += durationMs;
  globalThis.Date = OffsetDate;
}

export function resetClock() {
  offsetMs = 0;
  globalThis.Date = RealDate;
}
