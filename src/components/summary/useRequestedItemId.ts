import { useDraft } from '../wizard/draftContext';

/** Returns the `<id>` of an open `<collection>.<id>` field. Its sheet or pad is its control. */
export function useRequestedItemId(collection: 'familyMembers' | 'signatures'): string | undefined {
  return useDraft(({ requestedField }) => {
    const [requestedCollection, id] = requestedField?.split('.') ?? [];
    return requestedCollection === collection ? id : undefined;
  });
}
