import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '@/components/Chip';
import { FieldMessage } from '@/components/FieldMessage';
import { computePersonAge } from '@/intake/form/personAge';
import type { PersonRole } from '@/shared/model/serviceContent';
import { foldText } from '@/shared/text/searchText';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { spacing } from '@/theme';
import { useDraft, useDraftActions } from '../draftContext';
import { DateField } from './DateField';
import { SuggestionChips, toTextOptions } from './SuggestionChips';
import { TextInputField } from './TextInputField';

const pickerDefaults: Record<PersonRole, string> = {
  principal: '1965-01-01',
  deceased: '1940-01-01',
};

export function BirthDateField({ person }: { person: PersonRole }): ReactNode {
  const { t } = useTranslation();
  const age = useDraft((state) => computePersonAge(state, person));
  return (
    <DateField
      path={`${person}.birthDate`}
      pickerDefault={pickerDefaults[person]}
      hint={age === null ? null : { tone: 'hint', text: t('common.age', { count: age }) }}
    />
  );
}

/** Offers both centuries of a tax code, or its only date when the field says otherwise. */
export function BirthDateChoice({ person }: { person: PersonRole }): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useDraftActions();
  const dates = useDraft((state) => state.taxCodeDetails[person]?.birthDates) ?? [];
  const ages = useDraft(
    useShallow((state) => dates.map((date) => computePersonAge(state, person, date))),
  );
  const birthDate = useDraft((state) => state.evaluation.content[person].birthDate);
  if (dates.every((date) => date === birthDate)) return null;

  return (
    <View>
      <FieldMessage
        tone="hint"
        icon="help-circle-outline"
        text={t(dates.length > 1 ? 'wizard.taxCode.chooseCentury' : 'wizard.taxCode.birthDate')}
      />
      <View style={styles.chips}>
        {dates.map((date, index) => (
          <Chip
            key={date}
            label={`${dates.length > 1 ? date.slice(0, 4) : formatNumericDate(date)} · ${t('common.age', { count: ages[index] ?? 0 })}`}
            selected={date === birthDate}
            onPress={() => setFields({ [`${person}.birthDate`]: formatNumericDate(date) })}
          />
        ))}
      </View>
    </View>
  );
}

/** No rule compares the birth place with the tax code, so the field itself shows a difference. */
export function BirthPlaceField({ person }: { person: PersonRole }): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useDraftActions();
  const path = `${person}.birthPlace` as const;
  const differingPlace = useDraft(({ draft, taxCodeDetails }) => {
    const place = taxCodeDetails[person]?.birthPlace;
    return place && !foldText(draft.fields[path]).includes(foldText(place)) ? place : null;
  });
  const text = t('wizard.taxCode.birthPlace', { place: differingPlace });

  return (
    <TextInputField
      path={path}
      hint={differingPlace ? { tone: 'hint', icon: 'help-circle-outline', text } : null}
    >
      {differingPlace && (
        <SuggestionChips
          fieldLabel={t(`fields.${path}`)}
          options={toTextOptions([differingPlace])}
          value={null}
          onChoose={(place) => setFields({ [path]: place })}
        />
      )}
    </TextInputField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
