import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';

import { renderSnapshot } from '@test/fakeCameraImage';

import { QrScanner } from '../QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));

function renderScanner(platform, takeSnapshot) {
  Platform.OS = platform;
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);
  if (takeSnapshot) {
    Camera.mock.lastCall[0].ref.current = { takeSnapshot };
  }
  return onScan;
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  it('reports the code among the scanned objects', () => {
    const onScan = renderScanner('ios');
    const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;

    onObjectsScanned([{ type: 'face' }, { type: 'qr', value: 'CODE' }]);

    expect(onScan.mock.calls).toEqual([['CODE']]);
  });

  it('passes the same types array on every render, so the camera does not restart', () => {
    renderScanner('ios');
    screen.rerender(<QrScanner onScan={jest.fn()} />);

    const [[firstOptions], [secondOptions]] = useObjectOutput.mock.calls;
    expect(secondOptions.types).toBe(firstOptions.types);
  });
});

describe('on Android', () => {
  it('creates no object output, which throws there', () => {
    renderScanner('android');

    expect(useObjectOutput).not.toHaveBeenCalled();
  });

  it('polls until the preview has started and contains a code', async () => {
    const takeSnapshot = jest
      .fn()
      .mockRejectedValueOnce(new Error('preview is not ready'))
      .mockResolvedValueOnce(renderSnapshot('').snapshot)
      .mockResolvedValueOnce(renderSnapshot('CODE').snapshot);
    const onScan = renderScanner('android', takeSnapshot);

    await jest.advanceTimersByTimeAsync(750);

    expect(onScan.mock.calls).toEqual([['CODE']]);
  });

  it('discards a snapshot that arrives after unmounting', async () => {
    const { snapshot } = renderSnapshot('CODE');
    const takeSnapshot = jest.fn(
      () => new Promise((resolve) => setTimeout(resolve, 100, snapshot)),
    );
    const onScan = renderScanner('android', takeSnapshot);
    await jest.advanceTimersByTimeAsync(250);

    screen.unmount();
    await jest.advanceTimersByTimeAsync(1000);

    expect(takeSnapshot).toHaveBeenCalledTimes(1);
    expect(onScan).not.toHaveBeenCalled();
  });
});
