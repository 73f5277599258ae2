import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCanvas, GlobalFonts, Path2D } from '@napi-rs/canvas';

const SIDE = 1024;
const INDIGO = '#4361EE';
const PAGE_OUTLINE = 'M-170-300H95L230-165V240A60 60 0 0 1 170 300H-170A60 60 0 0 1-230 240V-240A60 60 0 0 1-170-300Z';
const FOLDED_CORNER = 'M90-295V-200A40 40 0 0 0 130-160H225';

function drawIcon(name: string, { markScale, cornerRadius }: { markScale: number; cornerRadius: number | null }): void {
  const canvas = createCanvas(SIDE, SIDE);
  const context = canvas.getContext('2d');
  if (cornerRadius !== null) {
    context.fillStyle = INDIGO;
    context.roundRect(0, 0, SIDE, SIDE, cornerRadius);
    context.fill();
  }
  context.translate(SIDE / 2, SIDE / 2);
  context.scale(markScale, markScale);
  Object.assign(context, { fillStyle: 'white', strokeStyle: 'white', lineWidth: 38, lineJoin: 'round' });
  context.stroke(new Path2D(PAGE_OUTLINE + FOLDED_CORNER));
  context.font = '400px Letter';
  context.textAlign = 'center';
  context.fillText('प', 0, 175);
  writeFileSync(join(__dirname, '../assets/icon', name), canvas.toBuffer('image/png'));
}

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf'),
  'Letter',
);
drawIcon('icon.png', { markScale: 1, cornerRadius: 0 });
drawIcon('splash.png', { markScale: 1, cornerRadius: 230 });
// Launchers crop an adaptive icon to as little as its middle 61%.
drawIcon('adaptive-foreground.png', { markScale: 0.68, cornerRadius: null });
