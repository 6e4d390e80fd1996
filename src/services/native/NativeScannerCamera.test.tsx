import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeScannerCamera } from './NativeScannerCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test('passes the content of a scanned code to onScan', () => {
  const onScan = jest.fn();
  render(<NativeScannerCamera onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'tenfold://check-in/482913' });

  expect(onScan).toHaveBeenCalledWith('tenfold://check-in/482913');
});
