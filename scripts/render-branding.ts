// Renders the app's icons from mark.svg. Run it after changing the mark: npx tsx scripts/render-branding.ts
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { colors } from '../src/theme/colors';

const BRANDING_DIRECTORY = path.join(__dirname, '../assets/branding');
const TRANSPARENT = '#00000000';

/** The mark, centred on a transparent square of `size` pixels. */
function renderMark(size: number, markSize = size): Promise<Buffer> {
    const margin = (size - markSize) / 2;
    return sharp(path.join(BRANDING_DIRECTORY, 'mark.svg'))
        .resize(markSize)
        .extend({
            top: margin,
            right: margin,
            bottom: margin,
            left: margin,
            background: TRANSPARENT,
        })
        .toBuffer();
}

/** White where the mark is bright, and transparent elsewhere. */
async function renderSilhouette(size: number): Promise<Sharp> {
    const mask = await sharp(await renderMark(1024))
        .flatten()
        .threshold()
        .toBuffer();
    const alpha = await sharp(mask).resize(size).extractChannel(0).toBuffer();
    return sharp({
        create: { width: size, height: size, channels: 3, background: colors.white },
    }).joinChannel(alpha);
}

async function renderImages(): Promise<void> {
    const imagesByFileName = {
        // The App Store rejects an icon with an alpha channel.
        'icon.png': sharp(await renderMark(1024, 780)).flatten({ background: colors.navy }),
        // Android masks an adaptive icon down to its central two thirds.
        'adaptive-icon.png': sharp(await renderMark(1024, 540)),
        'mark.png': sharp(await renderMark(512)),
        // Android draws a notification's icon from its alpha channel alone.
        'notification-icon.png': await renderSilhouette(96),
    };
    for (const [fileName, image] of Object.entries(imagesByFileName)) {
        await image.toFile(path.join(BRANDING_DIRECTORY, fileName));
    }
}

void renderImages();
