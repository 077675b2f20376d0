import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HaveAccountRow, ShopNotHereYet } from '@/components/account/returning-owner';
import { RestoreRow } from '@/components/restore/restore-row';
import { RowCard } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { LANGUAGES, RECORD_SHAPES, type Language, type Profile } from '@/contract/records';
import { saveProfile } from '@/db/repos/profile';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useServices } from '@/hooks/use-services';
import { LANGUAGE_NAMES } from '@/i18n';
import { HOME_CURRENCY } from '@/lib/currency';
import { usePreferences } from '@/stores/preferences';

import { BusinessCard } from './business-card';
import { Welcome } from './welcome';

const NEW_SHOP: Profile = {
  name: '',
  currency: HOME_CURRENCY,
  phone: '',
  address: '',
  receiptFooter: null,
  bankDetails: null,
};

const setLanguage = (language: Language): void => void usePreferences.setState({ language });
// Once there is a profile the router leaves this screen by itself.
const stay = (): void => undefined;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { book, cloud } = useServices();
  const language = usePreferences((state) => state.language);
  const [welcomed, setWelcomed] = useState(false);
  const form = useForm({ defaultValues: NEW_SHOP, resolver: zodResolver(RECORD_SHAPES.profile) });
  useAndroidBack(useIsFocused() && welcomed, () => setWelcomed(false));

  if (!welcomed) {
    return (
      <Welcome
        onChoose={(chosen) => {
          setLanguage(chosen);
          setWelcomed(true);
        }}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      saveLabel={t('profile.start')}
      leavesFreely
      onSave={(profile) => book.write((tx) => saveProfile(tx, profile))}
      onDone={stay}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t('profile.yourBusiness')}
        </Text>
        <Text ink="neutral">{t('profile.noSignIn')}</Text>
      </View>
      <Segments
        label={t('profile.language')}
        options={LANGUAGES}
        nameOf={(option) => LANGUAGE_NAMES[option]}
        value={language}
        onChange={setLanguage}
      />
      <ShopNotHereYet />
      <BusinessCard autoFocus />
      <RowCard>
        {cloud && <HaveAccountRow />}
        <RestoreRow />
      </RowCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.xl, gap: SPACE.xs } });
