import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { StatusBadge } from '@/components/StatusBadge';
import { TopBar } from '@/components/TopBar';
import { formatFullName } from '@/shared/model/serviceContent';
import { spacing, useLayout } from '@/theme';
import { useDraft } from '../draftContext';
import { SaveIndicator } from './SaveIndicator';

/** In the left pane of a wide window, the name has a line of its own. */
export function DraftTopBar({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const status = useDraft((state) => state.status);
  const name = useDraft((state) => formatFullName(state.evaluation.content.deceased));
  const title = name || t('wizard.newService');
  return (
    <>
      <TopBar navigation="close" title={isWide ? undefined : title} onNavigate={onClose}>
        <SaveIndicator />
        <StatusBadge status={status} />
      </TopBar>
      {isWide && (
        <AppText variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
