import type { SamplePage } from './samplePages';

export const SAMPLE_SIZE = { width: 1100, height: 1500 };

/** What a browser's canvas and Node's have in common. */
interface Pen {
  fillStyle: unknown;
  font: string;
  fillRect(x: number, y: number, width: number, height: number): void;
  fillText(text: string, x: number, y: number): void;
}

/** Needs the app's two Devanagari fonts to be loaded. */
export function drawSample(pen: Pen, { heading, lines }: Omit<SamplePage, 'name'>): void {
  pen.fillStyle = '#FBF8F0';
  pen.fillRect(0, 0, SAMPLE_SIZE.width, SAMPLE_SIZE.height);
  pen.fillStyle = '#1C1A17';
  pen.font = '72px DevanagariSemiBold';
  pen.fillText(heading, 110, 230);
  pen.font = '46px Devanagari';
  lines.forEach((line, index) => pen.fillText(line, 110, 380 + 84 * index));
}
