import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { OnlineButton } from '@/components/ui/online-button';

export function SignInButtons(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.closeStack}>
      <OnlineButton
        label={t('account.create')}
        onPress={() => router.navigate('/sign-in?step=create')}
      />
      <OnlineButton
        label={t('account.signIn')}
        look="tinted"
        onPress={() => router.navigate('/sign-in')}
      />
    </View>
  );
}
