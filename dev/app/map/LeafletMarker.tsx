import type { MapMarker } from "@tallyway/mobile/src/features/map/canvas/canvasTypes";
import * as Leaflet from "leaflet";
import { useEffect, useState, type CSSProperties, type ReactElement } from "react";
import { createPortal } from "react-dom";

export default function LeafletMarker({
  map,
  marker,
}: {
  map: Leaflet.Map;
  marker: MapMarker;
}): ReactElement {
  const { lat, lng } = marker.position;
  const [{ container, layer }] = useState(() => {
    const element = document.createElement("div");
    const icon = Leaflet.divIcon({ html: element, className: "", iconSize: [0, 0] });
    Leaflet.DomEvent.disableClickPropagation(element);
    return {
      container: element,
      layer: Leaflet.marker({ lat, lng }, { icon, interactive: false, keyboard: false }),
    };
  });

  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);

  useEffect(() => {
    layer.setLatLng({ lat, lng }).setZIndexOffset(marker.zIndex * 1000);
  }, [layer, lat, lng, marker.zIndex]);

  const style: CSSProperties = {
    position: "absolute",
    width: "max-content",
    transform: `translate(-50%, ${marker.anchor === "bottom" ? "-100%" : "-50%"})`,
  };
  const buttonStyle: CSSProperties = {
    padding: 0,
    border: 0,
    background: "none",
    cursor: "pointer",
    pointerEvents: "auto",
  };
  return createPortal(
    marker.onPress ? (
      <button
        type="button"
        aria-label={marker.label}
        onClick={marker.onPress}
        style={{ ...style, ...buttonStyle }}
      >
        {marker.content}
      </button>
    ) : (
      <div role="img" aria-label={marker.label} style={style}>
        {marker.content}
      </div>
    ),
    container,
  );
}
