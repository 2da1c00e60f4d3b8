import { useRef, useState } from 'react';

import { sharing } from '@/api/device/share';

interface Share {
  share: (message: string) => Promise<void>;
  /** Set where no share sheet took the text: it is then on the clipboard, or left to be copied by hand. */
  result: { copied: boolean; text: string } | undefined;
  dismiss: () => void;
}

/** Shares a message, followed by the link to one of the app's paths. */
export function useShare(path: string): Share {
  const [result, setResult] = useState<Share['result']>();
  const busy = useRef(false);
  async function share(message: string): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    const text = `${message}\n${sharing.linkTo(path)}`;
    const outcome = await sharing.share(text);
    busy.current = false;
    setResult(outcome === 'handedOver' ? undefined : { copied: outcome === 'copied', text });
  }
  return { share, result, dismiss: () => setResult(undefined) };
}
