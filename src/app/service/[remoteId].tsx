import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ServiceDetailScreen } from '@/components/serviceDetail/ServiceDetailScreen';

export default function ServiceDetailRoute(): ReactNode {
  const { remoteId } = useLocalSearchParams<{ remoteId: string }>();
  return <ServiceDetailScreen key={remoteId} remoteId={remoteId} />;
}
