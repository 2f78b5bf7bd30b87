import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ConflictPrompt } from './ConflictPrompt';

/** For the wizard. The wizard is replaced, so that its stale draft cannot overwrite the merge. */
export function ConflictBanner({ localId }: { localId: string }): ReactNode {
  return (
    <Card tone="danger">
      <ConflictPrompt onReload={() => router.replace(`/conflict/${localId}`)} />
    </Card>
  );
}
