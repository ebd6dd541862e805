import sharp from 'sharp';

// Redraws every icon from app/assets/mark.svg: `npx tsx scripts/icons.ts`.
const blue = '#1570B8';

const icons = [
  { file: 'assets/icon.png', size: 1024, scale: 1, ground: true },
  // Android crops an adaptive icon and the splash to a circle.
  { file: 'assets/mark.png', size: 1024, scale: 0.75, ground: false },
  { file: 'public/icon-192.png', size: 192, scale: 1, ground: true },
  { file: 'public/icon-512.png', size: 512, scale: 1, ground: true },
];

for (const { file, size, scale, ground } of icons) {
  const margin = Math.round((size * (1 - scale)) / 2);
  const mark = sharp('app/assets/mark.svg')
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: '#0000',
    });
  const icon = ground ? mark.flatten({ background: blue }) : mark;
  await icon.png({ compressionLevel: 9 }).toFile(`app/${file}`);
}
