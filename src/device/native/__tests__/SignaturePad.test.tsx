import { act, render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { SignaturePad } from '../SignaturePad';

// The library itself runs. Only the web view that would execute its page is replaced.
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function getWebViewProps() {
  return WebView.mock.lastCall[0];
}

function renderPad() {
  const onChange = jest.fn();
  const injectJavaScript = jest.fn();
  render(<SignaturePad inkColor="#141938" onChange={onChange} paperColor="#FFFFFF" />);
  getWebViewProps().ref.current = { injectJavaScript };
  return { injectJavaScript, onChange };
}

function postPageMessage(data) {
  act(() => getWebViewProps().onMessage({ nativeEvent: { data } }));
}

it.each([
  "penColor: '#141938'",
  "backgroundColor: '#FFFFFF'",
  "var imageType = 'image/png'",
  'var autoClear = false',
])('configures the page with %s', (expectedSetting) => {
  renderPad();

  expect(getWebViewProps().source.html).toContain(expectedSetting);
});

it("hides the library's own buttons", () => {
  renderPad();

  expect(getWebViewProps().source.html).toContain('.m-signature-pad--footer { display: none; }');
});

it('requests the drawing at the end of a stroke', () => {
  const { injectJavaScript } = renderPad();

  postPageMessage('END');

  expect(injectJavaScript.mock.calls).toEqual([['readSignature();true;']]);
});

it('reports the drawing without its data URI prefix', () => {
  const { onChange } = renderPad();

  postPageMessage('data:image/png;base64,iVBORw0K');

  expect(onChange.mock.calls).toEqual([['iVBORw0K']]);
});

it('reports no drawing for an empty canvas', () => {
  const { onChange } = renderPad();

  postPageMessage('EMPTY');

  expect(onChange).not.toHaveBeenCalled();
});

it('reports the drawing as lost when the page has reloaded', () => {
  const { onChange } = renderPad();
  postPageMessage('data:image/png;base64,iVBORw0K');

  act(() => getWebViewProps().onLoadEnd());

  expect(onChange).toHaveBeenLastCalledWith(null);
});
