import { PNG } from "pngjs";

type FillRectangle = (x: number, y: number, width: number, height: number, rgb: number) => void;

function drawImage(
  width: number,
  height: number,
  drawShapes: (fillRectangle: FillRectangle) => void,
): Buffer {
  const image = new PNG({ width, height });
  drawShapes((x, y, rectangleWidth, rectangleHeight, rgb) => {
    const pixel = Buffer.from([rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff, 0xff]);
    for (let row = Math.round(y); row < Math.round(y) + rectangleHeight; row++) {
      const start = (row * width + Math.round(x)) * pixel.length;
      image.data.fill(pixel, start, start + rectangleWidth * pixel.length);
    }
  });
  return PNG.sync.write(image);
}

export function drawSignature(): Buffer {
  return drawImage(480, 200, (fillRectangle) => {
    fillRectangle(0, 0, 480, 200, 0xffffff);
    for (let step = 0; step < 36; step += 0.005) {
      const amplitude = 18 + 44 * Math.abs(Math.cos(step / 5.5)) ** 5;
      fillRectangle(
        50 + step * 10 + 17 * Math.cos(step),
        105 - step / 2 - amplitude * Math.sin(step),
        3,
        3,
        0x0b1f3a,
      );
    }
  });
}

/** Cartons stacked on a pallet. */
export function drawPalletPhoto(): Buffer {
  return drawImage(640, 480, (fillRectangle) => {
    fillRectangle(0, 0, 640, 340, 0xcbd5df);
    fillRectangle(0, 340, 640, 140, 0x8a949e);
    for (const y of [380, 412]) fillRectangle(120, y, 400, 12, 0xb08650);
    for (const x of [120, 295, 470]) fillRectangle(x, 392, 50, 20, 0x8d6a3c);
    for (let index = 0; index < 9; index++) {
      const x = 128 + (index % 3) * 129;
      const y = 98 + Math.floor(index / 3) * 94;
      fillRectangle(x, y, 126, 92, index % 2 ? 0xd2a56d : 0xc8985c);
      fillRectangle(x + 55, y, 16, 30, 0xe9d5b0);
      fillRectangle(x + 12, y + 56, 38, 24, 0xffffff);
    }
  });
}
