/**
 * `askable`: a request shows the system prompt. `blocked`: a request shows nothing, and only the
 * system settings can grant the permission.
 */
export type PermissionStatus = 'granted' | 'askable' | 'blocked';

/** A screen's view of a permission: `checking` until the first read returns. */
export type PermissionState = 'checking' | PermissionStatus;

export interface Permission {
  /** The user can change the status in the system settings, so read it on every foreground. */
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
