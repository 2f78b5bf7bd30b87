import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recognizePhoto } from '@/scanner/recognizePhoto';
import { advanceScan, type CaptureStep, finishScan, type ScanStep } from '@/scanner/scanFlow';
import type { PersonRole } from '@/shared/model/serviceContent';
import { useDependencies } from '@/startup/runtimeHooks';
import { CameraScreen } from '../camera/CameraScreen';
import { useDraft } from '../wizard/draftContext';
import { DocumentFrame } from './DocumentFrame';

interface DocumentCaptureProps {
  person: PersonRole;
  step: CaptureStep;
  onStepChange: (step: ScanStep) => void;
  onClose: () => void;
}

export function DocumentCapture({
  person,
  step,
  onStepChange,
  onClose,
}: DocumentCaptureProps): ReactNode {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const currentDate = useDraft((state) => state.currentDate);

  async function readPhoto(uri: string): Promise<void> {
    const lines = await recognizePhoto(uri, dependencies);
    onStepChange(await advanceScan(step, lines, currentDate));
  }

  const backActions = step.name === 'back' && {
    leadingAction: { label: t('camera.retake'), onPress: () => onStepChange({ name: 'front' }) },
    trailingAction: {
      label: t('scanner.skip'),
      onPress: async () =>
        onStepChange(await finishScan({ frontLines: step.frontLines, backLines: [], currentDate })),
    },
  };
  return (
    <CameraScreen
      subject={`document_${step.name}`}
      eyebrow={`${t(`steps.${person}`)} · ${t(`scanner.${step.name}.eyebrow`)}`}
      title={t(`scanner.${step.name}.title`)}
      hint={t(`scanner.${step.name}.hint`)}
      warning={
        step.problem && {
          title: t(`scanner.problems.${step.problem}.title`),
          message: t(`scanner.problems.${step.problem}.message`),
        }
      }
      overlay={<DocumentFrame />}
      permissionReason={t('scanner.permissionReason')}
      fallbackAction={{ label: t('scanner.typeInstead'), onPress: onClose }}
      onCapture={readPhoto}
      onClose={onClose}
      {...backActions}
    />
  );
}
