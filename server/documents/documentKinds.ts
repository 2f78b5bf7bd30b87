import { type DocumentKind, documentKindSchema } from '@/shared/contract/documents';
import type { MediaKind } from '@/shared/model/media';
import type { ServiceContent } from '@/shared/model/serviceContent';
import { HttpError } from '../http/httpError';

/** The images that a document prints. The others are not read from the database. */
export const printedMediaKinds: Partial<Record<DocumentKind, MediaKind>> = {
  mandate: 'signature',
  cremation_request: 'signature',
  death_notice: 'photo',
};

export function listDocumentKinds({ funeral }: ServiceContent): DocumentKind[] {
  const isApplicable: Record<DocumentKind, boolean> = {
    mandate: true,
    death_declaration: true,
    burial_request: funeral.disposition === 'burial',
    cremation_request: funeral.disposition === 'cremation',
    death_notice: funeral.dateTime !== null,
  };
  return documentKindSchema.options.filter((kind) => isApplicable[kind]);
}

export function assertDocumentApplies(content: ServiceContent, kind: DocumentKind): void {
  if (!listDocumentKinds(content).includes(kind)) {
    throw new HttpError('not_found', { detail: 'kind' });
  }
}
