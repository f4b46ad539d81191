import type { Locator, Page } from '@playwright/test';
import { openAsBlob } from 'node:fs';
import path from 'node:path';
import type { Photo, Session } from '@/api/schema';
import { API_URL } from './addresses';
import { getButton } from './locators';

const getPhotoFile = (fileName: string) => path.join(__dirname, '../photos', fileName);

export const LANDSCAPE_PHOTO = getPhotoFile('landscape.jpg');
export const LANDSCAPE_SIZE = '400x300';
export const PORTRAIT_PHOTO = getPhotoFile('portrait.jpg');
export const PORTRAIT_SIZE = '300x400';
/** 4032x3024 with EXIF orientation 6. Upright, it is white with a black top left quadrant. */
export const ORIENTATION_6_PHOTO = getPhotoFile('orientation-6.jpg');

export async function pickFromGallery(page: Page, files: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(files);
}

/** Uploads file, and returns its path on the server. */
export async function uploadTestPhoto({ sessionToken }: Session, file: string) {
  const body = new FormData();
  body.append('file', await openAsBlob(file));
  const response = await fetch(`${API_URL}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${sessionToken}` },
    body,
  });
  if (!response.ok) throw new Error(`POST /media returned ${response.status} for ${file}`);
  return ((await response.json()) as Photo).path;
}

/** Returns the intrinsic size of each image in scope. An image that has not loaded is "0x0". */
export function getImageSizes(scope: Page | Locator) {
  return scope
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`),
    );
}

/** Returns the RGBA values of the top left pixel of the image in scope. */
export function getTopLeftPixel(scope: Locator) {
  return scope.locator('img').evaluate((image: HTMLImageElement) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.drawImage(image, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  });
}
