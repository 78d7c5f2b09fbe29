/** The promise's outcome, or a rejection once `milliseconds` have passed without one. */
export function withinTime(promise, milliseconds) {
  let timer;
  const timeUp = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Error("No answer in time")), milliseconds);
  });
  return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}
