import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { FieldMessage } from '@/components/FieldMessage';
import { useFormatters } from '@/i18n/useFormatters';
import {
  type DateTimeFieldPath,
  listSuggestedDates,
  usualTimes,
} from '@/intake/autofill/dateTimeSuggestions';
import { parseDateInput } from '@/lib/parseDateInput';
import { parseTimeInput } from '@/lib/parseTimeInput';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { useDraft } from '../draftContext';
import { ClearButton } from './ClearButton';
import { DateOrTimeInput } from './DateOrTimeInput';
import { FieldAnchor } from './FieldAnchor';
import { FieldCell, FieldRow } from './FieldRow';
import { useForm } from './formContext';
import { SuggestionChips } from './SuggestionChips';
import { useField } from './useField';
import { useLatch } from './useLatch';

const PICKER_DEFAULT_TIME = '12:00';

export function DateTimeField({ path }: { path: DateTimeFieldPath }): ReactNode {
  const { t } = useTranslation();
  const form = useForm();
  const dateRef = useRef<TextInput>(null);
  const timeRef = useRef<TextInput>(null);
  const currentDate = useDraft((state) => state.currentDate);
  const { formatShortDay } = useFormatters(useDraft((state) => state.ruleSet.timeZone));
  const { label, value, setValue, required, message, onFocus, onBlur } = useField(path);

  const date = parseDateInput(value.date);
  const time = parseTimeInput(value.time);
  const hasSuggestions = useLatch(!date || !time || message !== null);
  const isClearable = !required && value.date + value.time !== '';
  const dateLabel = t(`wizard.dateTimeInputs.${path}.date`);
  const timeLabel = t(`wizard.dateTimeInputs.${path}.time`);
  const sharedProps = { required, accessibilityHint: message?.text, onFocus, onBlur };

  return (
    <FieldAnchor field={path} size="long" inputRef={date && !time ? timeRef : dateRef}>
      <FieldRow>
        <FieldCell size="medium">
          <DateOrTimeInput
            ref={dateRef}
            mode="date"
            {...sharedProps}
            label={t('wizard.date.label')}
            accessibilityLabel={dateLabel}
            value={value.date}
            tone={date && !time ? undefined : message?.tone}
            pickerDefault={currentDate}
            onChangeText={(text) => setValue({ ...value, date: text })}
            onSubmitEditing={() => timeRef.current?.focus()}
          />
        </FieldCell>
        <FieldCell size="short">
          <DateOrTimeInput
            ref={timeRef}
            mode="time"
            {...sharedProps}
            label={t('wizard.time.label')}
            accessibilityLabel={timeLabel}
            value={value.time}
            tone={time && !date ? undefined : message?.tone}
            pickerDefault={PICKER_DEFAULT_TIME}
            onChangeText={(text) => setValue({ ...value, time: text })}
            onSubmitEditing={() => form.focusNextInput(path)}
          />
        </FieldCell>
      </FieldRow>
      {message && <FieldMessage {...message} />}
      {hasSuggestions && (
        <View>
          <SuggestionChips
            fieldLabel={dateLabel}
            suggestions={listSuggestedDates(path, currentDate)}
            formatLabel={(suggestedDate) => formatShortDay(suggestedDate, currentDate)}
            value={date}
            onChoose={(chosenDate) => setValue({ ...value, date: formatNumericDate(chosenDate) })}
          />
          {date && (
            <SuggestionChips
              fieldLabel={timeLabel}
              suggestions={usualTimes[path]}
              value={time}
              onChoose={(chosenTime) => setValue({ ...value, time: chosenTime })}
            />
          )}
        </View>
      )}
      {isClearable && (
        <ClearButton fieldLabel={label} onPress={() => setValue({ date: '', time: '' })} />
      )}
    </FieldAnchor>
  );
}
