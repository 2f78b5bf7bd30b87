import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ServiceImage } from '@/components/summary/ServiceImage';
import type { MediaSource } from '@/components/summary/useMediaBytes';
import { Touchable } from '@/components/Touchable';
import { useLanguage } from '@/i18n/useLanguage';
import type { Difference, MergeSide } from '@/intake/merge/difference';
import { createStyles, radii, spacing, useLayout } from '@/theme';
import { formatDifferenceLabel, formatDifferenceValue } from './differenceText';

interface ClashCardProps {
  clash: Difference;
  choice: MergeSide | undefined;
  mediaSource: MediaSource;
  onChoose: (side: MergeSide) => void;
}

const sides: MergeSide[] = ['local', 'office'];
const monoKinds: Difference['kind'][] = ['code', 'phone', 'date', 'dateTime'];

export function ClashCard({ clash, choice, mediaSource, onChoose }: ClashCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { isWide } = useLayout();
  const label = formatDifferenceLabel(t, clash);

  function renderOption(side: MergeSide): ReactNode {
    const isChosen = side === choice;
    const sideName = t(`conflict.sides.${side}`);
    const value = formatDifferenceValue(t, language, clash, side);
    return (
      <Touchable
        key={side}
        accessibilityRole="radio"
        accessibilityLabel={`${sideName}: ${value}`}
        aria-checked={isChosen}
        onPress={() => onChoose(side)}
        style={[styles.option, isWide && styles.wideOption, isChosen && styles.chosenOption]}
      >
        <Icon
          name={isChosen ? 'radio-button-on' : 'radio-button-off'}
          color={isChosen ? 'accent' : 'textMuted'}
          size={22}
        />
        <View style={styles.texts}>
          <AppText variant="caption" color={isChosen ? 'accent' : 'textMuted'}>
            {sideName}
          </AppText>
          <AppText variant={monoKinds.includes(clash.kind) ? 'mono' : 'body'}>{value}</AppText>
        </View>
        {clash.kind === 'photo' && (
          <ServiceImage
            kind="photo"
            mediaId={String(clash[side])}
            mediaSource={mediaSource}
            label={value}
          />
        )}
      </Touchable>
    );
  }

  return (
    <Card padded>
      <AppText variant="bodyStrong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={[styles.options, isWide && styles.row]}>
        {sides.map(renderOption)}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
  },
  wideOption: { flex: 1 },
  chosenOption: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  texts: { flex: 1 },
}));
