import sharp from 'sharp';

export type Camera = Awaited<ReturnType<typeof createCamera>>;

const FRAME = { width: 640, height: 480, background: 'white' };

/** Chromium switches for a video device that plays the picture in `videoPath`. */
export function getCameraArgs(videoPath: string) {
    return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`];
}

/** Starts with a blank picture. Only a page with the `camera` permission can see it. */
export async function createCamera(videoPath: string) {
    await sharp({ create: { ...FRAME, channels: 3 } })
        .jpeg()
        .toFile(videoPath);
    return {
        /** Sets what the camera sees from the next time that a page starts it. */
        async showImage(image: Buffer) {
            await sharp(image)
                .resize({ ...FRAME, fit: 'contain' })
                .jpeg()
                .toFile(videoPath);
        },
    };
}
