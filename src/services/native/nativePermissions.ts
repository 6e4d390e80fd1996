import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import type { PermissionName, PermissionService, PermissionStatus } from '../permissions';

type PermissionCall = () => Promise<{ status: PermissionStatus; granted: boolean; canAskAgain: boolean }>;

const callsByName: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  notifications: { get: Notifications.getPermissionsAsync, request: Notifications.requestPermissionsAsync },
};

export const nativePermissions: PermissionService = {
  async getStatus(name) {
    const { status, granted, canAskAgain } = await callsByName[name].get();
    // Android reports "denied" for a lapsed one-time grant and for notifications before the first prompt.
    return !granted && canAskAgain ? 'undetermined' : status;
  },
  async request(name) {
    return (await callsByName[name].request()).status;
  },
};
