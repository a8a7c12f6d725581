import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../components/theme/tokens';
import { useServices } from '../../services/ServicesContext';

export function HomeRoleHint(): ReactNode {
  const { t } = useLingui();
  const { permissions } = useServices();
  return (
    <View style={styles.hint}>
      <AppText color="secondaryText">{t`Android shows most app shortcuts only to the home app.`}</AppText>
      <TextButton
        variant="outlined"
        label={t`Use as home app`}
        onPress={() => void permissions.requestPermission('homeRole')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: SPACING.md, padding: SPACING.lg },
});
