import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '@/shared/model/limits';
import {
  createStyles,
  getTextStyle,
  MAX_FONT_MULTIPLIER,
  MIN_TOUCH_SIZE,
  spacing,
  usePalette,
  useThemeName,
} from '@/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';

interface ServiceSearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function ServiceSearchField({ value, onChange }: ServiceSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle('body', value);

  return (
    <InputBox isFocused={isFocused}>
      <View style={styles.icon}>
        <Icon name="search-outline" color="textMuted" />
      </View>
      <TextInput
        role="searchbox"
        accessibilityLabel={t('serviceList.search')}
        placeholder={t('serviceList.search')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontFamily, fontSize }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('serviceList.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </InputBox>
  );
}

const useStyles = createStyles((colors) => ({
  icon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    color: colors.text,
  },
}));
