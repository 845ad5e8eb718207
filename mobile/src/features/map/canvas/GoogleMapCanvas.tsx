import type { ReactElement } from "react";
import { PROVIDER_GOOGLE } from "react-native-maps";
import type { MapCanvasProps } from "./canvasTypes";
import NativeMapCanvas from "./NativeMapCanvas";

export default function GoogleMapCanvas(props: MapCanvasProps): ReactElement {
  return <NativeMapCanvas {...props} provider={PROVIDER_GOOGLE} />;
}
