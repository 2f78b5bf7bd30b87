import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession, useUserRuntime } from '@/startup/runtimeHooks';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { useFailureDialog } from './useFailureDialog';

/** The user's funeral homes. One whose rule set has not been downloaded cannot be selected yet. */
export function HomeList(): ReactNode {
  const { t } = useTranslation();
  const { session, cacheStore } = useUserRuntime();
  const { homes, selectedHomeId } = useSession();
  const ruleSets = useStore(cacheStore, (state) => state.ruleSets);
  const showFailure = useFailureDialog('selectHome');

  return (
    <Card role="radiogroup" accessibilityLabel={t('settings.funeralHome')}>
      {homes.map(({ id, name }) => {
        const isSelected = id === selectedHomeId;
        const isAvailable = id in ruleSets;
        return (
          <Row
            key={id}
            accessibilityRole="radio"
            aria-checked={isSelected}
            aria-disabled={!isAvailable}
            icon="business-outline"
            title={name}
            strong={isSelected}
            subtitle={isAvailable ? undefined : t('common.availableOnceOnline')}
            trailing={
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accent' : 'inputBorder'}
                size={24}
              />
            }
            onPress={isAvailable ? () => session.selectHome(id).catch(showFailure) : undefined}
          />
        );
      })}
    </Card>
  );
}
