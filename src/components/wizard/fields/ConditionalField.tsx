import type { ReactNode } from 'react';
import { isFieldRelevant } from '@/intake/form/fieldRelevance';
import { type FieldPath, isFieldExcluded } from '@/shared/model/fields';
import { useDraft } from '../draftContext';
import { useLatch } from './useLatch';

interface ConditionalFieldProps {
  path: FieldPath;
  children: ReactNode;
}

/** Shows a field once it is relevant. It then stays, so that emptying it does not remove it. */
export function ConditionalField({ path, children }: ConditionalFieldProps): ReactNode {
  const isExcluded = useDraft((state) => isFieldExcluded(state.evaluation.content, path));
  const isRelevant = useDraft((state) => isFieldRelevant(state, path));
  const wasRelevant = useLatch(isRelevant);
  return wasRelevant && !isExcluded ? children : null;
}
