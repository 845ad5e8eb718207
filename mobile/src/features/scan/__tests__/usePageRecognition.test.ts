import { renderHook, waitFor } from "@testing-library/react-native";
import { requireOptionalNativeModule } from "expo";
import { extractTextFromImage } from "expo-text-extractor";
import { usePageRecognition } from "../hooks/usePageRecognition";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn(() => ({})) }));
jest.mock("expo-text-extractor", () => ({ extractTextFromImage: jest.fn(async (uri) => ["Text of", uri]) }));
jest.mock("expo-camera", () => ({
  scanFromURLAsync: async (uri) => [{ type: "qr", data: `Code of ${uri}` }],
}));
jest.mock("../../../services/media/mediaAccess", () => ({
  resolveLocalFileUrl: async (uri) => `file:///${uri}`,
}));

const PAGES = [{ local_uri: "1.jpg" }, { local_uri: "2.jpg" }];

beforeEach(() => jest.clearAllMocks());

test("each page is read once, and a removed page's content is dropped", async () => {
  const { result, rerender } = renderHook(usePageRecognition, { initialProps: PAGES });
  expect(result.current.status).toBe("reading");
  await waitFor(() => expect(result.current.status).toBe("done"));
  expect(result.current.text).toBe("Text of\nfile:///1.jpg\nText of\nfile:///2.jpg");

  rerender(PAGES.slice(1));
  expect(result.current).toEqual({
    status: "done",
    text: "Text of\nfile:///2.jpg",
    barcodes: ["Code of file:///2.jpg"],
  });
  expect(extractTextFromImage).toHaveBeenCalledTimes(2);
});

test("an unreadable page does not stop the next one", async () => {
  extractTextFromImage.mockRejectedValueOnce(new Error("Recognition failed"));
  const { result } = renderHook(usePageRecognition, { initialProps: PAGES });
  await waitFor(() => expect(result.current.text).toBe("\nText of\nfile:///2.jpg"));
});

test("without the native module, barcodes are still read", async () => {
  requireOptionalNativeModule.mockReturnValueOnce(null);
  const { result } = renderHook(usePageRecognition, { initialProps: PAGES });
  await waitFor(() => expect(result.current.barcodes).toHaveLength(2));
  expect(result.current.status).toBe("unavailable");
  expect(extractTextFromImage).not.toHaveBeenCalled();
});
