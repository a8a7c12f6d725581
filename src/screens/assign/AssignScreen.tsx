import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';

import { PressableArea } from '../../components/controls/PressableArea';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { useSafeAreaSize } from '../../components/layout/useSafeAreaSize';
import { Section } from '../../components/rows/Section';
import { MAX_CONTENT_WIDTH } from '../../components/theme/tokens';
import type { ScreenProps } from '../routes';

import { ActionTypeLabel } from './ActionTypeLabel';
import { ASSIGN_GROUPS } from './assignGroups';
import { useSelectActionType } from './useSelectActionType';

/** In dp at a font scale of 1: the screen width that a column needs for the longest word of any title. */
const MIN_COLUMN_WIDTH = 180;

function useOptionWidth(): DimensionValue {
  const { width } = useSafeAreaSize();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale)));
  return `${Math.floor(100 / columnCount)}%`;
}

export function AssignScreen({ route }: ScreenProps<'Assign'>): ReactNode {
  const { t } = useLingui();
  const selectActionType = useSelectActionType(route.params);
  const optionWidth = useOptionWidth();

  return (
    <SetupScreen title={t`Assign button`}>
      {ASSIGN_GROUPS.map(({ title, types }) => (
        <Section key={title.id} title={t(title)}>
          <View style={styles.options}>
            {types.map((type) => (
              <PressableArea
                key={type}
                onPress={() => selectActionType(type)}
                style={[styles.option, { width: optionWidth }]}
              >
                <ActionTypeLabel type={type} />
              </PressableArea>
            ))}
          </View>
        </Section>
      ))}
    </SetupScreen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { justifyContent: 'center' },
});
