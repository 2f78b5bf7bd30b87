import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConflictScreen } from '@/components/conflict/ConflictScreen';

export default function ConflictRoute(): ReactNode {
  const { localId } = useLocalSearchParams<{ localId: string }>();
  return <ConflictScreen key={localId} localId={localId} />;
}
