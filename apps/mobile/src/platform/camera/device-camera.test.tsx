import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { Platform } from "react-native";
import { createDeviceCamera } from "./device-camera";

const geometry = {
  previewSize: { width: 400, height: 800 },
  framingBox: { x: 50, y: 300, width: 300, height: 150 },
};

function renderPreview(camera, props = {}) {
  render(
    <camera.Preview
      isTorchOn={false}
      zoom={0}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return screen.UNSAFE_getByType(CameraView);
}

it("passes the picture and the geometry to consumePicture", async () => {
  const consumePicture = jest.fn();
  const camera = createDeviceCamera(consumePicture);
  const cameraView = renderPreview(camera);
  jest.spyOn(cameraView.instance, "takePictureAsync").mockResolvedValue({ uri: "file:///a.jpg" });

  await camera.captureFrame(geometry);

  expect(consumePicture).toHaveBeenCalledWith("file:///a.jpg", geometry);
});

it("rejects captureFrame after Preview is unmounted", async () => {
  const camera = createDeviceCamera(jest.fn());
  renderPreview(camera);

  screen.unmount();

  await expect(camera.captureFrame(geometry)).rejects.toThrow("requires a mounted Preview");
});

describe("getPermission", () => {
  function mockDenial(canAskAgain) {
    const response = { status: "denied", canAskAgain };
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(response);
    jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue(response);
  }

  it.each([
    [true, "undetermined"],
    [false, "denied"],
  ])("for a stored denial with canAskAgain=%s returns %s", async (canAskAgain, expected) => {
    mockDenial(canAskAgain);

    expect(await createDeviceCamera(jest.fn()).getPermission()).toBe(expected);
  });

  it("returns denied after the user has refused a request", async () => {
    mockDenial(true);
    const camera = createDeviceCamera(jest.fn());

    await camera.requestPermission();

    expect(await camera.getPermission()).toBe("denied");
  });
});

it("enables the torch when isTorchOn is true", () => {
  const cameraView = renderPreview(createDeviceCamera(jest.fn()), { isTorchOn: true });

  expect(cameraView.props.enableTorch).toBe(true);
});

it("limits the zoom to part of the lens's range", () => {
  const cameraView = renderPreview(createDeviceCamera(jest.fn()), { zoom: 1 });

  expect(cameraView.props.zoom).toBe(Platform.select({ ios: 0.3, android: 0.5 }));
});

it("reports a mount error as an Error", () => {
  const onError = jest.fn();
  const cameraView = renderPreview(createDeviceCamera(jest.fn()), { onError });

  cameraView.props.onMountError({ message: "Camera is in use" });

  expect(onError).toHaveBeenCalledWith(new Error("Camera is in use"));
});
