export interface Position {
  lat: number;
  lng: number;
}

export interface LocationService {
  /** Requires the location permission. Rejects when the phone has no fix. */
  getPosition(): Promise<Position>;
}
