import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SectionLabel } from '@/components/SectionLabel';
import { useLanguage } from '@/i18n/useLanguage';
import type { MergeChoices } from '@/intake/merge/difference';
import type { Conflict } from '@/intake/merge/loadConflict';
import { mergeDraft } from '@/intake/merge/mergeDraft';
import { useDependencies, useRuleSet, useUserRuntime } from '@/startup/runtimeHooks';
import { ClashCard } from './ClashCard';
import { KeptChanges } from './KeptChanges';

export function ConflictReview({ conflict }: { conflict: Conflict }): ReactNode {
  const { service, draft, officeCopy } = conflict;
  const { t } = useTranslation();
  const language = useLanguage();
  const { media, services } = useUserRuntime();
  const { crashReporter } = useDependencies();
  const ruleSet = useRuleSet(service.homeId);
  const [choices, setChoices] = useState<MergeChoices>({});
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const { draft: mergedDraft, differences } = mergeDraft(
    {
      draft,
      baseContent: service.baseContent,
      officeContent: officeCopy.content,
      ruleSet,
      language,
    },
    choices,
  );
  const { homeId, remoteId } = officeCopy;
  const mediaSource = { homeId, remoteId, readMedia: media.readBytes };
  const clashes = differences.filter(({ changedBy }) => changedBy === 'both');
  const openClashCount = clashes.filter(({ field }) => !choices[field]).length;

  async function reapplyChanges(): Promise<void> {
    try {
      await services.rebaseDraft(service.localId, officeCopy, mergedDraft);
      router.replace(`/wizard/${service.localId}`);
    } catch (error) {
      crashReporter.reportError(error, 'reapplyChanges');
      setHasSaveFailed(true);
    }
  }

  const footerMessage = hasSaveFailed ? (
    <Notice tone="danger" message={t('conflict.notSaved')} />
  ) : (
    <View aria-live="polite" collapsable={false}>
      <AppText variant="caption" color="textMuted" align="center">
        {openClashCount > 0
          ? t('conflict.choicesLeft', { count: openClashCount })
          : t('conflict.reapplyHint')}
      </AppText>
    </View>
  );

  return (
    <>
      <ScreenScrollView>
        <ScreenTitle
          eyebrow={t('serviceDetail.reference', { reference: officeCopy.reference })}
          title={t('conflict.title')}
        />
        <AppText color="textMuted">
          {clashes.length > 0
            ? t('conflict.introWithClashes', { count: clashes.length })
            : t('conflict.introWithoutClashes')}
        </AppText>
        {clashes.length > 0 && <SectionLabel>{t('conflict.sections.both')}</SectionLabel>}
        {clashes.map((clash) => (
          <ClashCard
            key={clash.field}
            clash={clash}
            mediaSource={mediaSource}
            choice={choices[clash.field]}
            onChoose={(side) => setChoices((current) => ({ ...current, [clash.field]: side }))}
          />
        ))}
        <KeptChanges side="office" differences={differences} />
        <KeptChanges side="local" differences={differences} />
      </ScreenScrollView>
      <FooterBar message={footerMessage}>
        <Button
          label={t('conflict.reapply')}
          disabled={openClashCount > 0}
          onPress={reapplyChanges}
          style={styles.button}
        />
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
