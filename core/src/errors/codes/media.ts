export const mediaErrorStatuses = {
  invalid_image: 400,
  invalid_media_url: 400,
  image_too_large: 413,
} as const;
