export interface LocationSample {
  latitude: number;
  longitude: number;
  /** Horizontal accuracy in metres. Null, zero or a negative number means unknown. */
  accuracy: number | null;
  /** Epoch milliseconds. */
  timestamp: number;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocationAccess {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** Always `granted` where tracking needs no notification permission. */
  notifications: PermissionStatus;
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface WalkNotification {
  title: string;
  body: string;
}

export interface TrackingOptions {
  notification: WalkNotification;
  onSample(sample: LocationSample): void;
}

/** Start, update and stop take effect in call order, whether or not the caller awaits them. */
export interface LocationService {
  /** Reads the current state without showing a prompt or using the location. */
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
  /** Leaves nothing running when it rejects. */
  startTracking(options: TrackingOptions): Promise<void>;
  /** Does nothing unless tracking is on, so a late update cannot restart it. */
  updateNotification(notification: WalkNotification): Promise<void>;
  /** Safe to call when tracking is off. No sample is delivered after the call. */
  stopTracking(): Promise<void>;
}
