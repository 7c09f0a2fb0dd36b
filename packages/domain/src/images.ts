/** Maximum width and height, in pixels, of each stored variant of an image. */
export const IMAGE_VARIANT_SIZES = { thumbnail: 400, medium: 1000, full: 2000 } as const;
export type ImageVariant = keyof typeof IMAGE_VARIANT_SIZES;

export function getImageUrl(imageId: string, variant: ImageVariant): string {
  return `/images/${imageId}/${variant}.webp`;
}

/** Converts the URL of an image's `full` variant, as the API returns it, to another variant's. */
export function getImageVariantUrl(imageUrl: string, variant: ImageVariant): string {
  return imageUrl.replace(/full\.webp$/, `${variant}.webp`);
}

/** The figure shown for a missing photo, as SVG paths on a 200 by 210 canvas. */
export const SILHOUETTE = {
  outlinePath:
    'M100 18c-19 0-30 14-30 34 0 5 0 8 1 12-4 0-4 12 2 15 2 9 7 16 10 19v9c-8 9-24 13-38 18-17 6-26 20-28 42-2 14-5 24-6 43h34l4-34 7 34h88l7-34 4 34h34c-1-19-4-29-6-43-2-22-11-36-28-42-14-5-30-9-38-18v-9c3-3 8-10 10-19 6-3 6-15 2-15 1-4 1-7 1-12 0-20-11-34-30-34z',
  detailPath:
    'M62 128q20 0 34 7M138 128q-20 0-34 7M100 142v30M56 170q22 14 42 3M144 170q-22 14-42 3',
};
