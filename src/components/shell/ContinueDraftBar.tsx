import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wizardSteps } from '@/shared/model/steps';
import { useCurrentHome } from '@/startup/runtimeHooks';
import { createStyles, radii, REDUCED_FONT_MULTIPLIER, spacing } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { openWizard } from '../queue/openWizard';
import { useSendQueue } from '../queue/useSendQueue';
import { readableColumn } from '../readableColumn';
import { Touchable } from '../Touchable';

/** The bar does not scroll, so at a large font size it must leave room for the list. */
const singleLineProps = { numberOfLines: 1, maxFontSizeMultiplier: REDUCED_FONT_MULTIPLIER };

/** Resumes the current home's latest draft. Render it after a list: it overlaps the list's end. */
export function ContinueDraftBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const home = useCurrentHome();
  const draft = useSendQueue(({ drafts }) => drafts.find(({ homeId }) => homeId === home.id));
  if (!draft) return null;

  const name = draft.displayName || t('common.unnamedService');
  const stepName = t(`steps.${draft.currentStep}`);
  const progress = (wizardSteps.indexOf(draft.currentStep) + 1) / wizardSteps.length;
  return (
    <View style={styles.container}>
      <Touchable
        accessibilityLabel={`${t('shell.continueDraft')}, ${name}, ${stepName}`}
        onPress={() => openWizard(draft.localId)}
        style={styles.bar}
      >
        <Icon name="create-outline" color="accent" size={24} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" {...singleLineProps}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted" {...singleLineProps}>
            {`${t('shell.continueDraft')} · ${stepName}`}
          </AppText>
        </View>
        <Icon name="arrow-forward" color="accent" size={22} />
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${100 * progress}%` }]} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    ...readableColumn,
    marginTop: -radii.card,
    paddingHorizontal: spacing.md,
    paddingBottom: 10,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
  track: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  progress: { height: 3, backgroundColor: colors.accent },
}));
