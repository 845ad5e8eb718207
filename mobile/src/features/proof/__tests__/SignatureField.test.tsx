import { fireEvent, render, screen } from "@testing-library/react-native";
import "../../../i18n/i18n";
import SignatureField from "../signature/SignatureField";

const mockInjectJavaScript = jest.fn();

// react-native-signature-canvas itself runs, against a WebView that only records the injected scripts.
jest.mock("react-native-webview", () => {
  const React = jest.requireActual("react");
  function WebView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return React.createElement("WebView", { testID: "webview", ...props });
  }
  return { WebView };
});
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

const SIGNATURE = {
  strokes: [{ points: [{ x: 30, y: 60, time: 1 }] }],
  pad_width: 300,
  image_data_url: "data:image/png;base64,AAAA",
};

function resizePad(canvasWidth) {
  fireEvent(screen.getByLabelText(/^Signature pad/), "layout", {
    nativeEvent: { layout: { width: canvasWidth + 2 } },
  });
  fireEvent(screen.getByTestId("webview"), "loadEnd");
}

function postMessage(data) {
  fireEvent(screen.getByTestId("webview"), "message", { nativeEvent: { data } });
}

function renderField(value) {
  const callbacks = { onChange: jest.fn(), onScrollLockChange: jest.fn() };
  mockInjectJavaScript.mockClear();
  render(<SignatureField value={value} hint="" {...callbacks} />);
  resizePad(300);
  return callbacks;
}

test("the end of a stroke reports the strokes together with their image", () => {
  const { onChange } = renderField(null);
  postMessage("END");
  expect(mockInjectJavaScript.mock.calls).toEqual([["getData();true;"], ["readSignature();true;"]]);
  postMessage(JSON.stringify(SIGNATURE.strokes));
  postMessage(SIGNATURE.image_data_url);
  expect(onChange.mock.calls).toEqual([[SIGNATURE]]);
});

test("field case Lost signature: a rotation redraws the strokes to scale", () => {
  const { onChange } = renderField(SIGNATURE);
  expect(mockInjectJavaScript.mock.lastCall[0]).toMatch(/^fromData\(.*"x":30,"y":60/);
  resizePad(400);
  expect(mockInjectJavaScript.mock.lastCall[0]).toMatch(/^fromData\(.*"x":40,"y":80/);
  expect(onChange).not.toHaveBeenCalled();
});

test.each(["touchEnd", "touchCancel"])(
  "field case Gesture conflict: scrolling is locked until %s",
  (eventName) => {
    const { onScrollLockChange } = renderField(null);
    expect(screen.getByTestId("webview")).toHaveProp("nestedScrollEnabled", true);
    fireEvent(screen.getByTestId("webview"), "touchStart");
    fireEvent(screen.getByTestId("webview"), eventName);
    expect(onScrollLockChange.mock.calls).toEqual([[true], [false]]);
  },
);

test("field case Blank signature: Clear removes the signature and replaces the canvas", () => {
  const { onChange } = renderField(SIGNATURE);
  const webView = screen.getByTestId("webview");
  fireEvent.press(screen.getByRole("button", { name: "Clear signature" }));
  expect(onChange).toHaveBeenCalledWith(null);
  expect(screen.getByTestId("webview") === webView).toBe(false);
});
