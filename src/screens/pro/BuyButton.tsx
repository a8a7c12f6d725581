import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { usePendingTask } from '../../components/controls/usePendingTask';
import { AppText } from '../../components/text/AppText';
import { useServices } from '../../services/ServicesContext';

export function BuyButton(): ReactNode {
  const { t } = useLingui();
  const { pro } = useServices();
  // Undefined while loading, and null if the store returned no price.
  const [price, setPrice] = useState<string | null>();
  const [isBuying, startPurchase] = usePendingTask(pro.buyPro);

  useEffect(() => {
    if (price === undefined) {
      void pro.getPrice().then(setPrice);
    }
  }, [price, pro]);

  if (price === null) {
    return (
      <>
        <AppText variant="caption" color="errorText" style={styles.error}>
          {t`Can’t reach Google Play. Check your connection.`}
        </AppText>
        <TextButton label={t`Try again`} onPress={() => setPrice(undefined)} />
      </>
    );
  }
  return (
    <TextButton
      label={price === undefined ? t`Loading price…` : t`Buy for ${price}`}
      isDisabled={price === undefined || isBuying}
      onPress={startPurchase}
    />
  );
}

const styles = StyleSheet.create({
  error: { textAlign: 'center' },
});
