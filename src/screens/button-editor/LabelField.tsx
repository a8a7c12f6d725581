import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useButtonLabel } from '../../components/button-face/useButtonLabel';
import { TextButton } from '../../components/controls/TextButton';
import { TextField } from '../../components/controls/TextField';
import type { Button } from '../../features/buttons/Button';
import { getLabelLength, limitLabel, MAX_LABEL_LENGTH } from '../../features/buttons/buttonLabel';

interface Props {
  button: Button;
  /** Null restores the default label. */
  onChange: (label: string | null) => void;
}

export function LabelField({ button, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const label = useButtonLabel(button);
  const length = getLabelLength(label);
  const isDefault = button.label === null;

  return (
    <View>
      {/* `maxLength` counts UTF-16 units and would split an emoji. */}
      <TextField
        label={t`Label`}
        value={label}
        hint={isDefault ? undefined : t`${length} of ${MAX_LABEL_LENGTH} characters`}
        enterKeyHint="done"
        onChangeText={(typedLabel) => onChange(limitLabel(typedLabel, label))}
      />
      {!isDefault && <TextButton variant="plain" label={t`Use default label`} onPress={() => onChange(null)} />}
    </View>
  );
}
