export type Permission = 'call' | 'camera' | 'contacts' | 'microphone';

/** `blocked` means that the system will not ask again: only its settings can allow it. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** Shows the system's dialog only if the permission is not granted yet. */
  request(permission: Permission): Promise<PermissionAnswer>;
}
