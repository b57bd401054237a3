/** `denied` means that only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
