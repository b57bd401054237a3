export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  /** `destination` is an address, or `lat,lon`. */
  openDirections(destination: string): Promise<void>;
  openSettings(): Promise<void>;
}
