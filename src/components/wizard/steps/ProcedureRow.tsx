import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { useLanguage } from '@/i18n/useLanguage';
import { getProcedureLabel } from '@/intake/form/checklist';
import { isFieldWithin } from '@/intake/form/isFieldWithin';
import { MAX_NOTE_LENGTH } from '@/shared/model/limits';
import { procedureStateSchema } from '@/shared/model/options';
import { optionLabels } from '@/shared/text/optionLabels';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { useDraft, useDraftActions } from '../draftContext';
import { privateInputProps } from '../fields/inputPresets';
import { OfficeMessages } from '../fields/OfficeMessages';
import { useFieldRequest } from '../fields/useFieldRequest';

export function ProcedureRow({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setProcedureState, setProcedureNote } = useDraftActions();
  const ruleSet = useDraft((state) => state.ruleSet);
  const procedure = useDraft(
    useShallow(({ evaluation }) =>
      evaluation.content.procedures.find((item) => item.code === code),
    ),
  );
  const note = useDraft(
    ({ draft }) => draft.procedures.find((item) => item.code === code)?.note ?? '',
  );
  const [isNoteVisible, setIsNoteVisible] = useState(note !== '');
  const field = `procedures.${code}`;
  const rowRef = useFieldRequest(
    useDraft(({ requestedField }) => isFieldWithin(requestedField ?? '', field)),
  );
  if (!procedure) return null;

  const label = getProcedureLabel(procedure, ruleSet, language);
  const stateOptions = procedureStateSchema.options.map((value) => ({
    value,
    label: optionLabels[language].procedureState[value],
  }));

  return (
    <View ref={rowRef} style={styles.row}>
      <View style={styles.columns}>
        <View style={styles.heading}>
          <AppText
            variant="bodyStrong"
            color={procedure.state === 'not_needed' ? 'textMuted' : 'text'}
            style={styles.label}
          >
            {label}
          </AppText>
          {procedure.state === 'done' && <Icon name="checkmark-circle" color="success" size={22} />}
          {!isNoteVisible && (
            <IconButton
              icon="chatbox-ellipses-outline"
              color="textMuted"
              label={t('wizard.procedures.addNote', { procedure: label })}
              style={styles.noteButton}
              onPress={() => setIsNoteVisible(true)}
            />
          )}
        </View>
        <View style={styles.states}>
          <SegmentedControl
            label={label}
            options={stateOptions}
            value={procedure.state}
            onChange={(state) => setProcedureState(code, state)}
          />
        </View>
      </View>
      <OfficeMessages includesField={(errorField) => isFieldWithin(errorField, field)} />
      {isNoteVisible && (
        <TextField
          {...privateInputProps}
          multiline
          autoFocus={note === ''}
          maxLength={MAX_NOTE_LENGTH}
          label={t('wizard.procedures.note')}
          accessibilityLabel={t('wizard.procedures.noteFor', { procedure: label })}
          value={note}
          onChangeText={(text) => setProcedureNote(code, text)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  heading: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1, paddingVertical: spacing.xs },
  noteButton: { marginLeft: 'auto', marginRight: -spacing.sm },
  states: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
