import { buildFileForm } from '@ironweek/dev/server/api-client';
import { createTestImage } from '../../../server/test-photos';
import type { ExpectedStatuses, MatrixRow } from '../matrix-row';
import type { PhotoPurpose } from '../scenario';

const buildPhotoForm = async () => buildFileForm(await createTestImage().jpeg().toBuffer());

function definePhotoRead(purpose: PhotoPurpose, statuses: ExpectedStatuses): MatrixRow {
  return {
    route: 'GET /media/:id',
    variant: purpose,
    getParams: ({ photoUrls }) => [photoUrls[purpose].replace('/media/', '')],
    statuses,
  };
}

export const mediaRows: MatrixRow[] = [
  { route: 'POST /media', getBody: buildPhotoForm, statuses: { others: 200 } },
  definePhotoRead('avatar', { blocked: 404, others: 200 }),
  definePhotoRead('post', { blocked: 404, others: 200 }),
  definePhotoRead('plate', { owner: 200, 'coach:view_nutrition': 200, others: 404 }),
  definePhotoRead('unattached', { owner: 200, others: 404 }),
  { route: 'POST /scan', getBody: buildPhotoForm, statuses: { others: 200 } },
  { route: 'GET /scan/allowance', statuses: { others: 200 } },
];
