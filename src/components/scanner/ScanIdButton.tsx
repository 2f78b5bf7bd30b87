import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { PersonRole } from '@/shared/model/serviceContent';
import { Button } from '../Button';
import { ScannerModal } from './ScannerModal';

export function ScanIdButton({ person }: { person: PersonRole }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="scan-outline"
        label={t('scanner.scanId')}
        onPress={openScanner}
      />
      {isOpen && <ScannerModal person={person} onClose={() => setIsOpen(false)} />}
    </>
  );
}
