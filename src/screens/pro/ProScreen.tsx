import { useLingui } from '@lingui/react/macro';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ACTION_ICONS } from '../../components/button-face/actionIcons';
import { SetupHeader } from '../../components/layout/SetupHeader';
import { SetupScreenFrame } from '../../components/layout/SetupScreenFrame';
import { useIsLandscape } from '../../components/layout/useIsLandscape';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { CONTENT_COLUMN_STYLE, SPACING } from '../../components/theme/tokens';
import type { ScreenProps } from '../routes';

import { ProIllustration } from './ProIllustration';
import { PurchasePanel } from './PurchasePanel';

function BenefitList(): ReactNode {
  const { t } = useLingui();
  return (
    <Section>
      <View style={styles.benefits}>
        <RowContent
          icon={ACTION_ICONS.widget}
          iconColor="accent"
          title={t`Widgets`}
          description={t`Music, weather or your calendar, live on the Dock. Two on every page.`}
        />
        <RowContent
          icon={MegaphoneOff}
          iconColor="accent"
          title={t`No ads`}
          description={t`The banner goes, and your buttons get its space.`}
        />
        <RowContent
          icon={InfinityIcon}
          iconColor="accent"
          title={t`Pay once`}
          description={t`No subscription. For every phone with your Google account.`}
        />
      </View>
    </Section>
  );
}

export function ProScreen({ navigation, route }: ScreenProps<'Pro'>): ReactNode {
  const { t } = useLingui();
  const isLandscape = useIsLandscape();
  const widgetPosition = route.params?.widgetPosition;

  return (
    <SetupScreenFrame header={<SetupHeader title={t`Car Dock Pro`} />}>
      <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.columns]}>
        {!isLandscape && <ProIllustration />}
        <View style={isLandscape && styles.column}>
          <PurchasePanel
            onChooseWidget={widgetPosition && (() => navigation.replace('WidgetPicker', widgetPosition))}
          />
        </View>
        <View style={isLandscape && styles.column}>
          <BenefitList />
        </View>
      </ScrollView>
    </SetupScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, gap: SPACING.lg, padding: SPACING.md },
  columns: { flexGrow: 1, flexDirection: 'row-reverse', alignItems: 'center' },
  column: { flex: 1 },
  benefits: { paddingVertical: SPACING.sm },
});
