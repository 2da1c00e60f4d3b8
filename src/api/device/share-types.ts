export type ShareOutcome = 'handedOver' | 'copied' | 'failed';

export interface Sharing {
  /** The address at which anyone can open one of the app's paths. */
  linkTo(path: string): string;
  /** Closing the share sheet is the user's choice, and no failure. */
  share(text: string): Promise<ShareOutcome>;
}
