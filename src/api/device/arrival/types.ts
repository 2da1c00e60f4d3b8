import type { Beach } from '@/config/model';
import type { ArrivalBlock } from '@/config/whereabouts';
import type { ArrivalMessage } from '@/utils/reading/arrival-message';

export interface ArrivalNotifier {
  /** Watches whichever of these beaches are nearest, as the phone moves. Being at one already is no arrival. */
  register(beaches: readonly Beach[]): Promise<void>;
  clear(): Promise<void>;
  /** Call once while the bundle loads: an arrival can start the app with nothing rendered. */
  onEnter(listener: (beachId: string) => Promise<void>): void;
}

export interface ArrivalAlerts {
  supported: boolean;
  /** The first setting or permission that is lacking. `ask` prompts for each in turn, `check` never prompts. */
  missingPermission(mode: 'ask' | 'check', channelName: string): Promise<ArrivalBlock | null>;
  show(message: ArrivalMessage): Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop listening. */
  onOpened(listener: (beachId: string) => void): () => void;
}
