export type Clock = () => Date;

/** Takes one line. Nothing about a request may be passed to it: no address, user agent or path. */
export type Log = (line: string) => void;

/** A fault that the operator can mend, so it is shown without a stack trace. */
export class StartError extends Error {}

export function messageOf(error: unknown): string {
  return (error as Error).message;
}
