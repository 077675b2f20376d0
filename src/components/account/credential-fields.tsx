import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SquareButton } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { SPACE } from '@/constants/theme';
import { API_LIMITS } from '@/contract/api';

export function EmailField(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
    />
  );
}

export function CodeField(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      name="code"
      label={t('account.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
    />
  );
}

export function PasswordField({ label, isNew }: { label: string; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      name="password"
      label={label}
      hint={isNew ? t('account.passwordHint', { least: API_LIMITS.passwordMinLength }) : undefined}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      after={
        <View style={{ marginEnd: -SPACE.sm }}>
          <SquareButton
            label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
            glyph={shown ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setShown(!shown)}
          />
        </View>
      }
    />
  );
}
