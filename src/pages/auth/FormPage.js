import { StyleSheet, View } from 'react-native';

import { Button, ErrorBanner, IconTile, Page, Typography } from '../../widgets';

/** The frame of a short form: an introduction, the fields, and a submit button above the keyboard. */
export const FormPage = ({ form, header, icon, heading, message, submitLabel, children }) => (
  <Page
    header={header}
    contentStyle={styles.content}
    primaryAction={<Button label={submitLabel} {...form.submitButtonProps} />}
  >
    <View style={styles.introduction}>
      <View style={styles.headingRow}>
        <IconTile name={icon} tone="accent" size={48} />
        <Typography role="heading" aria-level={2} variant="headline" style={styles.heading}>
          {heading}
        </Typography>
      </View>
      <Typography color="textMuted">{message}</Typography>
    </View>
    <ErrorBanner error={form.formError} />
    {children}
  </Page>
);

const styles = StyleSheet.create({
  content: { gap: 16 },
  introduction: { gap: 12, paddingVertical: 8 },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  heading: { flex: 1 },
});
