import { expect } from 'vitest';
import { createSignedContent } from '../support/fixtures/serviceFixtures';
import { addPhoto, createService, mediaBytes } from '../support/server/serviceRequests';
import { it } from './syncTest';

it('searches the services of a home', async ({ home, phone }) => {
  const { remoteId } = await createService(home.operator);

  const page = await phone.app.api.listServices(home.id, { search: 'rosa bell', limit: 5 });

  expect(page).toMatchObject({ items: [{ remoteId }], nextCursor: null });
});

it('downloads the bytes of an image', async ({ home, phone }) => {
  const { remoteId, content } = await createService(home.operator, addPhoto(createSignedContent()));
  const mediaId = content.photo!.id;

  const bytes = await phone.app.api.downloadMedia(home.id, { remoteId, kind: 'photo', mediaId });

  expect(bytes).toEqual(new Uint8Array(mediaBytes.photo));
});

it('creates a working link to a listed document', async ({ home, phone }) => {
  const { remoteId } = await createService(home.operator);
  const [document] = await phone.app.api.listDocuments(home.id, remoteId);

  const url = await phone.app.api.createDocumentUrl(home.id, remoteId, document.kind);

  expect(await (await fetch(url)).text()).toContain('Bellini');
});
