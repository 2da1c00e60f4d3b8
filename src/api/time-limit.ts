/** The work's result, or undefined once the time is up. The work itself goes on. */
export function withTimeLimit<T>(limitMs: number, work: Promise<T>): Promise<T | undefined> {
  let timer: ReturnType<typeof setTimeout>;
  const timeUp = new Promise<undefined>((resolve) => (timer = setTimeout(() => resolve(undefined), limitMs)));
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
