export function toggleSound(page, name) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

/** Moves the monotonic clock forward. The next playback event applies it to the timer. */
export function advanceClock(page, seconds) {
  return page.evaluate((offsetMs) => {
    const getNow = performance.now.bind(performance);
    performance.now = () => getNow() + offsetMs;
  }, seconds * 1000);
}
