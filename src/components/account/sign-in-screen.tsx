import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormScreen } from '@/components/ui/form-screen';
import { Loaded, MissingPage } from '@/components/ui/loaded';
import { Text } from '@/components/ui/text';
import {
  loginSchema,
  registerSchema,
  resetConfirmSchema,
  resetRequestSchema,
  type ResetConfirmation,
} from '@/contract/api';
import { readSyncState } from '@/db/repos/sync-state';
import { useSnapshot } from '@/hooks/use-live';
import { useCloud, useServices } from '@/hooks/use-services';

import { CodeField, EmailField, PasswordField } from './credential-fields';

// The four steps are one form, so that the email is typed once. Each checks its own fields.
const anything = z.object({ password: z.string(), code: z.string() });
const RULES = {
  signIn: anything.extend(loginSchema.shape),
  create: anything.extend(registerSchema.shape),
  forgot: anything.extend(resetRequestSchema.shape),
  reset: resetConfirmSchema,
};
type Step = keyof typeof RULES;

export function SignInScreen(): ReactNode {
  const { cloud } = useServices();
  const answer = useSnapshot(readSyncState);
  if (!cloud) return <MissingPage />;
  return <Loaded answer={answer}>{({ email }) => <SignInForm lastEmail={email ?? ''} />}</Loaded>;
}

function SignInForm({ lastEmail }: { lastEmail: string }): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  const asked = useLocalSearchParams<{ step?: string }>().step;
  const [step, setStep] = useState<Step>(asked === 'create' ? 'create' : 'signIn');
  const form = useForm({
    resolver: zodResolver(RULES[step]),
    defaultValues: { email: lastEmail, password: '', code: '' },
  });

  function goTo(next: Step): void {
    form.reset({ email: form.getValues('email'), password: '', code: '' });
    setStep(next);
  }

  async function submit({ email, password, code }: ResetConfirmation): Promise<void | false> {
    if (step === 'forgot') {
      await cloud.requestPasswordReset(email);
      goTo('reset');
      return false;
    }
    if (step === 'reset') await cloud.resetPassword({ email, password, code });
    else await (step === 'create' ? cloud.register : cloud.signIn)({ email, password });
    void cloud.syncNow();
  }

  const link = (label: string, next: Step): ReactNode => (
    <Button label={label} look="plain" onPress={() => goTo(next)} />
  );
  return (
    <FormScreen
      form={form}
      title={t(`account.${step}`)}
      saveLabel={t(step === 'forgot' ? 'account.sendCode' : `account.${step}`)}
      needsNetwork
      leavesFreely
      onSave={submit}
    >
      <Text ink="neutral">{t(`account.${step}Body`)}</Text>
      <Card>
        <EmailField />
        {step === 'reset' && <CodeField />}
        {step !== 'forgot' && (
          <PasswordField
            label={t(step === 'reset' ? 'account.newPassword' : 'account.password')}
            isNew={step !== 'signIn'}
          />
        )}
      </Card>
      <View>
        {step === 'signIn' && link(t('account.forgot'), 'forgot')}
        {step === 'reset' && link(t('account.sendAgain'), 'forgot')}
        {step === 'signIn'
          ? link(t('account.create'), 'create')
          : link(t(step === 'create' ? 'account.haveOne' : 'account.signIn'), 'signIn')}
      </View>
    </FormScreen>
  );
}
