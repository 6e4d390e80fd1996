import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { ScannerCameraProps } from '@/services/scannerCamera';

/** Treats pasted text as the content of a scanned QR code. */
export function FakeScannerCamera({ onScan }: ScannerCameraProps): ReactElement {
  return (
    <TextInput
      aria-label="QR code content"
      placeholder="Paste a QR code's text"
      placeholderTextColor="#BFAFB5"
      value=""
      onChangeText={onScan}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, backgroundColor: '#2F2529', color: '#FFFFFF', textAlign: 'center' },
});
