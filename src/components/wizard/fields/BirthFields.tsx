import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { FieldMessage } from '@/components/FieldMessage';
import { computePersonAge } from '@/intake/form/personAge';
import type { PersonRole } from '@/shared/model/serviceContent';
import { foldText } from '@/shared/text/searchText';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { useDraft, useDraftActions } from '../draftContext';
import { DateField } from './DateField';
import type { CellSize } from './FieldRow';
import { SuggestionChips } from './SuggestionChips';
import { TextInputField } from './TextInputField';
import { useLatch } from './useLatch';

const pickerDefaults: Record<PersonRole, string> = {
  principal: '1965-01-01',
  deceased: '1940-01-01',
};

export function BirthDateField({
  person,
  size,
}: {
  person: PersonRole;
  size: CellSize;
}): ReactNode {
  const { t } = useTranslation();
  const age = useDraft((state) => computePersonAge(state, person));
  return (
    <DateField
      path={`${person}.birthDate`}
      size={size}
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
  const isAmbiguous = dates.length > 1;
  const needsChoice = dates.length > 0 && !dates.some((date) => date === birthDate);
  const neededChoice = useLatch(needsChoice);
  if (!(isAmbiguous ? neededChoice : needsChoice)) return null;

  function formatLabel(date: string, index: number): string {
    const age = ages[index] ?? null;
    const dateText = isAmbiguous ? date.slice(0, 4) : formatNumericDate(date);
    return age === null ? dateText : `${dateText} · ${t('common.age', { count: age })}`;
  }

  return (
    <View>
      <FieldMessage
        tone="hint"
        icon="help-circle-outline"
        text={t(isAmbiguous ? 'wizard.taxCode.chooseCentury' : 'wizard.taxCode.birthDate')}
      />
      <SuggestionChips
        fieldLabel={t(`fields.${person}.birthDate`)}
        suggestions={dates}
        value={birthDate}
        formatLabel={formatLabel}
        onChoose={(date) => setFields({ [`${person}.birthDate`]: formatNumericDate(date) })}
      />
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
          suggestions={[differingPlace]}
          value={null}
          onChoose={(place) => setFields({ [path]: place })}
        />
      )}
    </TextInputField>
  );
}
