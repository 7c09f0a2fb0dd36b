/** Draws the app's icons from the brand file. */
import { brand } from '@combat/domain';
import sharp from 'sharp';

/** `logoShare` is the logo's width as a share of the image's. Android masks the outer third. */
const ICONS = [
  {
    fileName: 'icon.png',
    size: 1024,
    logoShare: 0.56,
    color: brand.accentColor,
    background: '#0B0C0F',
  },
  { fileName: 'logo.png', size: 1024, logoShare: 0.4, color: brand.accentColor },
  { fileName: 'notification-icon.png', size: 96, logoShare: 0.9, color: '#FFFFFF' },
];

for (const { fileName, size, logoShare, color, background } of ICONS) {
  const logoSize = size * logoShare;
  const margin = (size - logoSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <svg x="${margin}" y="${margin}" width="${logoSize}" height="${logoSize}" viewBox="${brand.logoViewBox}">
        <path d="${brand.logoPath}" fill="${color}"/>
      </svg>
    </svg>`;
  // The App Store refuses an icon with an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(background !== undefined && { background })
    .toFile(`apps/mobile/assets/${fileName}`);
}
