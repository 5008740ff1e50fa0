// Renders the app's icons from mark.svg. Run it after changing the mark: npx tsx scripts/render-branding.ts
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../src/theme/colors';

const BRANDING_DIRECTORY = path.join(__dirname, '../assets/branding');
const TRANSPARENT = '#00000000';

const IMAGES = [
    { fileName: 'icon.png', size: 1024, markSize: 780, background: colors.navy },
    // Android masks an adaptive icon down to its central two thirds.
    { fileName: 'adaptive-icon.png', size: 1024, markSize: 540, background: TRANSPARENT },
    { fileName: 'mark.png', size: 512, markSize: 512, background: TRANSPARENT },
];

async function renderImages(): Promise<void> {
    for (const { fileName, size, markSize, background } of IMAGES) {
        const mark = await sharp(path.join(BRANDING_DIRECTORY, 'mark.svg'))
            .resize(markSize)
            .toBuffer();
        await sharp({ create: { width: size, height: size, channels: 4, background } })
            .composite([{ input: mark }])
            .toFile(path.join(BRANDING_DIRECTORY, fileName));
    }
}

void renderImages();
