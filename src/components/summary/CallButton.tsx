import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/startup/runtimeHooks';
import { useAlert } from '../dialog/useAlert';
import { IconButton } from '../IconButton';
import { formatPhone } from './formatPhone';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = useDependencies();
  const showAlert = useAlert();

  async function dialPhone(): Promise<void> {
    if (await systemLinks.dialPhoneNumber(phone)) return;
    await showAlert(
      t('summary.call.unavailableTitle'),
      t('summary.call.unavailableMessage', { phone: formatPhone(phone) }),
    );
  }

  if (phone === '') return null;
  return (
    <IconButton
      variant="filled"
      icon="call-outline"
      color="accent"
      label={t('summary.call.label', { name })}
      onPress={dialPhone}
    />
  );
}
