import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import limits from '../../domain/limits.json';
import { Button, TextField } from '../../widgets';

/** The text of a note whose reason is "other". */
export const NoteTextForm = ({ initialText, isSaving, onEdit, onSave, onCancel }) => {
  const { t } = useTranslation('results');
  const [text, setText] = useState(initialText ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = text.trim() === '';

  const changeText = newText => {
    setText(newText);
    onEdit();
  };

  const submitText = () => {
    setIsSubmitted(true);
    if (!isEmpty) onSave(text);
  };

  return (
    <>
      <TextField
        autoFocus
        label={t('notes.textLabel')}
        placeholder={t('notes.textPlaceholder')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        enterKeyHint="done"
        maxLength={limits.maxNoteLength}
        error={isSubmitted && isEmpty ? t('errors.note_text_invalid') : null}
      />
      <View style={styles.actions}>
        <Button
          label={t('common:actions.save')}
          isLoading={isSaving}
          onPress={submitText}
          style={styles.save}
        />
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 12 },
  save: { flex: 1 },
});
