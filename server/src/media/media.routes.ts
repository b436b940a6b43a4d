import { idParamsSchema } from '@varda/core/fields';
import { uploadedMediaSchema } from '@varda/core/media/media';
import type { Feature } from '../feature.ts';
import { readImageUpload, sendJpeg } from './image-http.ts';
import { mediaCleanupSweep, readPublicImage, uploadMedia } from './media.service.ts';

/** `private` keeps a deleted photo from being served by a shared cache. */
const CACHE_CONTROL = 'private, max-age=2592000, immutable';

const IMAGE_ROUTES = [
  { path: '/media/:id', variant: 'full' },
  { path: '/media/:id/thumbnail', variant: 'thumbnail' },
] as const;

export const media: Feature = {
  routes(api, context) {
    api.post(
      '/media',
      {
        config: { access: 'traveller' },
        schema: {
          description: 'Multipart field `file`: a JPEG, PNG or HEIC image of at most 10 MB.',
          response: { 200: uploadedMediaSchema },
        },
      },
      async (request) => {
        const { bytes } = await readImageUpload(request);
        return uploadMedia(context, request.userId, bytes);
      }
    );

    for (const { path, variant } of IMAGE_ROUTES) {
      api.get(
        path,
        { config: { access: 'guest' }, schema: { params: idParamsSchema } },
        async ({ params }, reply) =>
          sendJpeg(reply, await readPublicImage(context, params.id, variant), CACHE_CONTROL)
      );
    }
  },
  sweeps: [mediaCleanupSweep],
};
