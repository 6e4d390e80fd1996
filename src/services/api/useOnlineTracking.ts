import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NetworkService } from '../network';
import type { ApiClient } from './client';

const PROBE_INTERVAL_MS = 2000;

/** Feeds React Query's online and focus state. Only a response from the server ends the offline state. */
export function useOnlineTracking(api: ApiClient, network: NetworkService): void {
  useEffect(() => {
    function probeServer(): void {
      if (onlineManager.isOnline()) return;
      api.GET('/healthz').then(
        () => onlineManager.setOnline(true),
        () => onlineManager.setOnline(false),
      );
    }
    const intervalId = setInterval(probeServer, PROBE_INTERVAL_MS);
    const unsubscribe = network.onConnectionChange((isConnected) => {
      if (isConnected) probeServer();
      else onlineManager.setOnline(false);
    });
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [api, network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
