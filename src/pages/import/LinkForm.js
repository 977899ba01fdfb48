import { useTranslation } from 'react-i18next';

import { Card, ErrorBanner, IconTile, ListRow, SectionHeader, TextField } from '../../widgets';

const SHARING_STEPS = [
  { name: 'share', icon: 'account-plus-outline' },
  { name: 'access', icon: 'earth' },
  { name: 'copy', icon: 'content-copy' },
];

export const LinkForm = ({ link, error, onChange, onSubmit }) => {
  const { t } = useTranslation('import');
  return (
    <>
      <TextField
        label={t('link.label')}
        hint={t('link.hint')}
        placeholder="https://docs.google.com/…"
        value={link}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      <ErrorBanner error={error} />
      <SectionHeader title={t('link.stepsTitle')} />
      <Card hasRows>
        {SHARING_STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile name={icon} />}
            title={t(`link.steps.${name}.title`)}
            subtitle={t(`link.steps.${name}.hint`)}
          />
        ))}
      </Card>
    </>
  );
};
