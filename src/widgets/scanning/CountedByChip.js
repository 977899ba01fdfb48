import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import limits from '../../domain/limits.json';
import { useDisclosure, useServices } from '../../hooks';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { FormField } from '../controls/FormField';
import { TextField } from '../controls/TextField';
import { BottomSheet } from '../sheets/BottomSheet';

const NameForm = ({ operator: { name, recentNames }, onChange, onSave }) => {
  const { t } = useTranslation('activity');
  const [text, setText] = useState(name ?? '');

  const changeText = nextText => {
    setText(nextText);
    onChange(nextText);
  };

  return (
    <>
      {recentNames.length > 0 ? (
        <FormField label={t('countedBy.recent')}>
          <View style={styles.chips}>
            {recentNames.map(recentName => (
              <Chip
                key={recentName}
                label={recentName}
                isSelected={recentName === text}
                onPress={() => onSave(recentName)}
              />
            ))}
          </View>
        </FormField>
      ) : null}
      <TextField
        label={t('countedBy.label')}
        hint={t('countedBy.hint')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => onSave(text)}
        maxLength={limits.maxCountedByLength}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Button label={t('common:actions.done')} onPress={() => onSave(text)} />
      {name ? (
        <Button variant="text" label={t('countedBy.clear')} onPress={() => onSave('')} />
      ) : null}
    </>
  );
};

/** Shows who is counting on this phone, and changes it. Closing the sheet keeps a typed name. */
export const CountedByChip = () => {
  const { t } = useTranslation('activity');
  const { activityLog } = useServices();
  const operator = useSyncExternalStore(activityLog.onOperatorChange, activityLog.getOperator);
  const sheet = useDisclosure();
  const [typedText, setTypedText] = useState(null);
  const { name } = operator;

  const saveName = text => {
    sheet.close();
    setTypedText(null);
    if (text !== null) activityLog.setOperatorName(text);
  };

  return (
    <View style={styles.row}>
      <Chip
        icon="account-outline"
        label={name ? t('countedBy.named', { name }) : t('countedBy.unnamed')}
        trailingIcon={name ? 'chevron-down' : null}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={() => saveName(typedText)}
        icon="account-outline"
        title={t('countedBy.title')}
      >
        <NameForm operator={operator} onChange={setTypedText} onSave={saveName} />
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  // The chip's touch target extends into the gaps above and below the row.
  row: { flexDirection: 'row', marginVertical: -7 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
