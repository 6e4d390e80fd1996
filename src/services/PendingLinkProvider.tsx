import { createContext, type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useServices } from './ServicesContext';

interface PendingLinkState {
  pendingLink: string | null;
  /** Setting a tenfold:// link opens its screen, at once or after sign-in. */
  setPendingLink: (link: string | null) => void;
}

const PendingLinkContext = createContext<PendingLinkState | null>(null);

/** Holds the latest link from the system or a tapped notification until a signed-in navigator consumes it. */
export function PendingLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const { links, push } = useServices();
  const [pendingLink, setPendingLink] = useState<string | null>(null);

  useEffect(() => links.onLink(setPendingLink), [links]);
  useEffect(
    () =>
      push.onMessage((message) => {
        if (message.isOpened) setPendingLink(message.link);
      }),
    [push],
  );

  const state = useMemo(() => ({ pendingLink, setPendingLink }), [pendingLink]);
  return <PendingLinkContext value={state}>{children}</PendingLinkContext>;
}

export function usePendingLink(): PendingLinkState {
  return useRequiredContext(PendingLinkContext, 'PendingLinkProvider');
}
