export interface ScannerCameraProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (content: string) => void;
}
