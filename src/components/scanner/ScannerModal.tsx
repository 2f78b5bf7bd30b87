import { type ReactNode, useState } from 'react';
import type { ScanStep } from '@/scanner/scanFlow';
import type { PersonRole } from '@/shared/model/serviceContent';
import { useConfirmDiscard } from '../dialog/useConfirmDiscard';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { ModalFrame } from '../ModalFrame';
import { DocumentCapture } from './DocumentCapture';
import { ScanReview } from './ScanReview';

interface ScannerModalProps {
  person: PersonRole;
  onClose: () => void;
}

export function ScannerModal({ person, onClose }: ScannerModalProps): ReactNode {
  const [step, setStep] = useState<ScanStep>({ name: 'front' });
  const [hasCorrections, setHasCorrections] = useState(false);
  const confirmDiscard = useConfirmDiscard(hasCorrections);

  async function requestClose(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  async function restartScan(): Promise<void> {
    if (!(await confirmDiscard())) return;
    setHasCorrections(false);
    setStep({ name: 'front' });
  }

  return (
    <ModalFrame onRequestClose={requestClose}>
      {step.name === 'review' ? (
        <ScanReview
          person={person}
          scan={step}
          onCorrect={() => setHasCorrections(true)}
          onScanAgain={restartScan}
          onCancel={requestClose}
          onConfirmed={onClose}
        />
      ) : (
        <DocumentCapture person={person} step={step} onStepChange={setStep} onClose={onClose} />
      )}
      {/* Confirm appears in the position of Skip. */}
      <DoubleTapGuard key={step.name} />
    </ModalFrame>
  );
}
