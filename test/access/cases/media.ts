import { requireSuccess } from '../../support/community.ts';
import { addPhoto, createJpeg, createUploadForm } from '../../support/images.ts';
import { createPut, createRating } from '../../support/sync/fixtures.ts';
import {
  allowEveryone,
  allowOwner,
  allowSignedIn,
  type Fixture,
  type RouteCase,
  type RouteCases,
} from '../route-case.ts';

const UPLOAD_CASE: RouteCase = {
  expected: allowSignedIn(),
  prepare: async () => ({ body: createUploadForm(await createJpeg()) }),
};

async function uploadAsOwner({ owner }: Fixture, path: string) {
  return requireSuccess(owner.post(path, createUploadForm(await createJpeg())));
}

function createImageCase(suffix: string): RouteCase {
  return {
    expected: allowEveryone(),
    prepare: async (fixture) => ({
      path: `/media/${(await uploadAsOwner(fixture, '/media')).mediaId}${suffix}`,
    }),
  };
}

function createIdentificationCase(suffix: string, ownerStatus?: number): RouteCase {
  return {
    expected: allowOwner(ownerStatus),
    prepare: async (fixture) => ({
      path: `/identifications/${(await uploadAsOwner(fixture, '/ai/identify')).id}${suffix}`,
    }),
  };
}

export const MEDIA_CASES: RouteCases = {
  'GET /places/:id/ratings': {
    expected: allowEveryone(),
    prepare: () => ({ path: '/places/gullfoss/ratings' }),
  },
  'GET /places/:id/photos': {
    expected: allowEveryone(),
    prepare: () => ({ path: '/places/gullfoss/photos' }),
  },
  'POST /media': UPLOAD_CASE,
  'GET /media/:id': createImageCase(''),
  'GET /media/:id/thumbnail': createImageCase('/thumbnail'),
  'GET /photos': {
    expected: allowSignedIn(),
    prepare: () => ({ path: '/photos?placeIds=gullfoss,geysir' }),
  },
  'POST /photos': {
    expected: allowOwner(),
    async prepare(fixture) {
      const { mediaId } = await uploadAsOwner(fixture, '/media');
      return { body: { placeId: 'gullfoss', mediaId } };
    },
  },
  'DELETE /photos/:id': {
    expected: allowOwner(204),
    prepare: async ({ owner }) => ({ path: `/photos/${(await addPhoto(owner, 'gullfoss')).id}` }),
  },
  'POST /reports/photos': {
    expected: allowSignedIn(204),
    prepare: async ({ owner }) => ({
      body: { photoId: (await addPhoto(owner, 'gullfoss')).id, reason: 'unrelated' },
    }),
  },
  'POST /reports/comments': {
    expected: allowSignedIn(204),
    async prepare({ owner }) {
      const edits = [createPut('rating', createRating({ recommend: false }))];
      await requireSuccess(owner.post('/sync/edits', { edits }));
      return { body: { authorId: owner.id, placeId: 'gullfoss', reason: 'unrelated' } };
    },
  },
  'POST /ai/identify': UPLOAD_CASE,
  'GET /identifications': {
    expected: allowSignedIn(),
    prepare: async (fixture) => ({
      privateText: (await uploadAsOwner(fixture, '/ai/identify')).id,
    }),
  },
  'GET /identifications/:id/image': createIdentificationCase('/image'),
  'POST /identifications/:id/save': createIdentificationCase('/save'),
  'DELETE /identifications/:id': createIdentificationCase('', 204),
};
