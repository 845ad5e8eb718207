import { LIMITS } from "@tallyway/domain/limits";
import { ImageManipulator } from "expo-image-manipulator";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import { storeLocalFile } from "../../../services/media/storeLocalFile";
import { openPdf } from "../files/deviceFiles";
import { importPdf, importPhoto } from "../files/importFiles";

const mockFiles = new Map();

jest.mock("expo-file-system", () => ({
  FileMode: { ReadOnly: "r" },
  Paths: { cache: { uri: "file:///cache/" } },
  File: jest.fn((uri) => ({
    size: mockFiles.get(uri)?.size,
    delete: () => mockFiles.delete(uri),
    open: () => ({
      readBytes: (length) => Buffer.from(mockFiles.get(uri).text).subarray(0, length),
      close() {},
    }),
  })),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("../../../services/media/storeLocalFile", () => ({
  storeLocalFile: jest.fn(async (uri, mime) => ({
    local_uri: "stored",
    mime,
    size_bytes: mockFiles.get(uri).size,
  })),
}));

/** Each `saveAsync` writes a file with the next of `encodedSizes`. */
function mockImage(pixelSize, encodedSizes) {
  const saveAsync = async ({ compress }) => {
    const uri = `file:///cache/${compress}.jpg`;
    mockFiles.set(uri, { size: encodedSizes.shift() });
    return { uri };
  };
  const image = { ...pixelSize, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [800, 600, 800, 600],
])("a %ix%i photo is stored at %ix%i", async (width, height, expectedWidth, expectedHeight) => {
  const { context, image } = mockImage({ width, height }, [1000]);
  await importPhoto("file:///cache/source.heic");
  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth, height: expectedHeight });
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});

test("the quality drops until the photo fits, and only cached copies are deleted", async () => {
  mockImage({ width: 4000, height: 3000 }, [LIMITS.maxPhotoBytes + 1, LIMITS.maxPhotoBytes]);
  mockFiles.set("file:///library/original.jpg", { size: 9_000_000 });
  expect(await importPhoto("file:///library/original.jpg")).toMatchObject({
    mime: "image/jpeg",
    size_bytes: LIMITS.maxPhotoBytes,
  });
  expect([...mockFiles.keys()]).toEqual(["file:///library/original.jpg"]);
});

test("a PDF of exactly the size limit is stored", async () => {
  mockFiles.set("file:///cache/note.pdf", { text: "%PDF-1.7", size: LIMITS.maxFileBytes });
  expect(await importPdf("file:///cache/note.pdf")).toMatchObject({ mime: "application/pdf" });
  expect(mockFiles.size).toBe(0);
});

test.each([
  ["not_pdf", { text: "<html>", size: 6 }],
  ["not_pdf", { text: "", size: 0 }],
  ["pdf_too_large", { text: "%PDF-1.7", size: LIMITS.maxFileBytes + 1 }],
])("a file is refused as %s: %j", async (code, file) => {
  mockFiles.set("file:///cache/note.pdf", file);
  await expect(importPdf("file:///cache/note.pdf")).rejects.toMatchObject({ code });
  expect(storeLocalFile).not.toHaveBeenCalled();
});

test("a local PDF opens in the share sheet and a remote one in the browser", async () => {
  await openPdf("file:///media/summary.pdf");
  await openPdf("https://example.test/summary");
  expect(shareAsync.mock.calls).toEqual([
    ["file:///media/summary.pdf", { mimeType: "application/pdf", UTI: "com.adobe.pdf" }],
  ]);
  expect(Linking.openURL.mock.calls).toEqual([["https://example.test/summary"]]);
});
