import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { TextField } from '../../components/controls/TextField';
import { SPACING } from '../../components/theme/tokens';
import { MAX_SMS_REPLY_LENGTH } from '../../features/settings/Settings';
import { DEFAULT_SMS_REPLY } from '../../i18n/defaultSmsReply';
import { useServices } from '../../services/ServicesContext';

/** Saves each edit, so that leaving the screen in any way loses nothing. */
export function ReplyTextEditor(): ReactNode {
  const { t } = useLingui();
  const { settings } = useServices();
  // The setting changes only after its write, which is too late for a controlled input.
  const [customText, setCustomText] = useState(() => settings.store.getState().smsReplyText);
  const defaultText = t(DEFAULT_SMS_REPLY);
  const text = customText ?? defaultText;

  function saveText(smsReplyText: string | null): void {
    setCustomText(smsReplyText);
    void settings.updateSettings({ smsReplyText: smsReplyText?.trim() ? smsReplyText : null });
  }

  return (
    <View style={styles.editor}>
      <TextField
        label={t`Reply text`}
        hint={
          text.trim() ? `${text.length}/${MAX_SMS_REPLY_LENGTH}` : t`While this is empty, the default text is sent.`
        }
        value={text}
        placeholder={defaultText}
        maxLength={MAX_SMS_REPLY_LENGTH}
        multiline
        numberOfLines={4}
        textAlignVertical="top"
        onChangeText={saveText}
      />
      {customText !== null && (
        <TextButton variant="outlined" label={t`Use default text`} onPress={() => saveText(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { padding: SPACING.lg, gap: SPACING.md },
});
