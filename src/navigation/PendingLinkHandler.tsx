import {
  getActionFromState,
  getStateFromPath,
  type PathConfigMap,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingLink } from '@/services/PendingLinkProvider';
import type { Routes } from '@/types/routes';

interface Props {
  linkConfig: { screens: PathConfigMap<Routes> };
}

/** Opens the screen of the pending link, and discards a link that the user's role has no screen for. */
export function PendingLinkHandler({ linkConfig }: Props): null {
  const navigation = useNavigation();
  const { pendingLink, setPendingLink } = usePendingLink();

  useEffect(() => {
    if (!pendingLink) return;
    setPendingLink(null);
    // Dropping the query string stops a link from setting any parameter that its path does not declare.
    const state = getStateFromPath(pendingLink.replace(/^tenfold:\/\/|[?#%].*$/g, ''), linkConfig);
    const action = state && getActionFromState(state, linkConfig);
    if (action) navigation.dispatch(action);
  }, [pendingLink, setPendingLink, linkConfig, navigation]);

  return null;
}
