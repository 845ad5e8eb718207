import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useState } from "react";
import { AppState, Linking, Platform } from "react-native";
import "../../../i18n/i18n";
import CameraPreview from "../camera/CameraPreview";
import PhotoField from "../components/PhotoField";
import { FileError } from "../files/fileError";
import { importPdf } from "../files/importFiles";

const mockTakePicture = jest.fn();

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("expo-camera", () => {
  const React = jest.requireActual("react");
  function CameraView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return React.createElement("CameraView", { testID: "camera", ...props });
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("../files/deviceFiles", () => ({ removeTemporaryFile: jest.fn() }));
jest.mock("../files/importFiles", () => ({
  importPhoto: async (uri) => ({ local_uri: uri, mime: "image/jpeg", size_bytes: 1 }),
  importPdf: jest.fn(async (uri) => ({ local_uri: uri, mime: "application/pdf", size_bytes: 1 })),
}));
jest.mock("../../../hooks/useMediaUrl", () => ({
  useMediaUrl: (file) => ({ status: "ready", url: file.local_uri }),
}));

function ControlledPhotoField() {
  const [files, setFiles] = useState([]);
  return <PhotoField label="Photos" maxCount={2} allowsPdf value={files} onChange={setFiles} />;
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

async function openCamera() {
  render(<ControlledPhotoField />);
  await pressButton("Camera");
}

beforeEach(() => {
  useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]);
});

test("the camera waits until it is ready, survives a failed capture and closes at the limit", async () => {
  await openCamera();
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  expect(screen.getByTestId("camera").props.pictureSize).toBe(
    Platform.OS === "android" ? "2560x1920" : undefined,
  );
  fireEvent(screen.getByTestId("camera"), "cameraReady");
  await pressButton("Turn torch on");
  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);

  mockTakePicture.mockRejectedValueOnce(new Error("Capture failed"));
  await pressButton("Take photo");
  expect(screen.getByText(/could not be taken/)).toBeOnTheScreen();

  mockTakePicture.mockResolvedValueOnce({ uri: "1.jpg" }).mockResolvedValueOnce({ uri: "2.jpg" });
  await pressButton("Take photo");
  expect(screen.getByText("1 photo taken")).toBeOnTheScreen();
  await pressButton("Take photo");
  expect(screen.queryByTestId("camera")).toBeNull();
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

test("a denied camera links to the settings and checks the permission on return", async () => {
  const getPermission = jest.fn();
  useCameraPermissions.mockReturnValue([{ granted: false }, jest.fn(), getPermission]);
  await openCamera();
  expect(screen.queryByTestId("camera")).toBeNull();
  await pressButton("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  AppState.addEventListener.mock.lastCall[1]("active");
  expect(getPermission).toHaveBeenCalledTimes(1);
});

test("the preview reports the text of a barcode", () => {
  const onBarcode = jest.fn();
  render(<CameraPreview ref={null} isTorchOn={false} onStatusChange={jest.fn()} onBarcode={onBarcode} />);
  expect(screen.getByTestId("camera").props.barcodeScannerSettings.barcodeTypes).toContain("code128");
  fireEvent(screen.getByTestId("camera"), "barcodeScanned", { type: "code128", data: "TR-1" });
  expect(onBarcode).toHaveBeenCalledWith("TR-1");
});

test("a cancelled gallery adds nothing, and photos beyond the limit are named as left out", async () => {
  render(<ControlledPhotoField />);
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await pressButton("Gallery");
  expect(screen.queryByRole("button", { name: "Photo 1" })).toBeNull();

  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: ["1.jpg", "2.jpg", "3.jpg"].map((uri) => ({ uri })),
  });
  await pressButton("Gallery");
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    mediaTypes: ["images"],
    selectionLimit: 2,
  });
  expect(screen.getAllByRole("button", { name: /^Photo \d/ })).toHaveLength(2);
  expect(screen.getByText(/1 file was left out/)).toBeOnTheScreen();
});

test("a refused PDF does not stop the next one", async () => {
  render(<ControlledPhotoField />);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: "1.pdf" }, { uri: "2.pdf" }] });
  importPdf.mockRejectedValueOnce(new FileError("not_pdf"));
  await pressButton("Add PDF");
  expect(screen.getByText(/is not a PDF/)).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Document \d/ })).toHaveLength(1);
});
