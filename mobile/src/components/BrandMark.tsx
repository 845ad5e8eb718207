import type { ReactElement } from "react";
import { Image } from "react-native";
import markImage from "../../assets/mark.png";

export default function BrandMark({ size }: { size: number }): ReactElement {
  return <Image aria-hidden source={markImage} style={{ width: size, height: size }} />;
}
