import type { UseQueryResult } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasQueryFailed, QueryFailure } from '@/components/feedback/QueryFailure';
import { Screen } from '@/components/layout/Screen';
import { Gradient } from '@/components/shared/Gradient';
import type { User } from '@/services/api/schema';

import { Wordmark } from '../components/Wordmark';

/** Shown while a session exists and its user is neither cached nor loaded. */
export function LaunchScreen({ userQuery }: { userQuery: UseQueryResult<User> }): ReactElement {
  if (hasQueryFailed(userQuery)) {
    return (
      <Screen>
        <StatusBar style="auto" />
        <QueryFailure query={userQuery} />
      </Screen>
    );
  }
  return (
    <Gradient style={styles.splash}>
      <StatusBar style="light" />
      <Wordmark />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
