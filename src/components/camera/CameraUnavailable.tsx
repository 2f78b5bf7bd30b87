import type { ReactNode } from 'react';
import { Button, type ButtonAction } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenScrollView } from '../ScreenScrollView';
import { TopBar } from '../TopBar';

interface CameraUnavailableProps {
  title: string;
  message: string;
  action: ButtonAction;
  fallbackAction: ButtonAction;
  onClose: () => void;
}

export function CameraUnavailable({
  fallbackAction,
  onClose,
  ...stateProps
}: CameraUnavailableProps): ReactNode {
  return (
    <ScreenFrame edges={['top', 'left', 'right', 'bottom']}>
      <TopBar navigation="close" onNavigate={onClose} />
      <ScreenScrollView>
        <EmptyState icon="camera-outline" {...stateProps}>
          <Button variant="text" {...fallbackAction} />
        </EmptyState>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
