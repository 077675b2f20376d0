import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from './banner';
import { Button } from './button';
import { layout } from './layout';
import { useDiscardQuestion } from './question';
import { Sheet } from './sheet';

interface Props<Values extends FieldValues, Entry> {
  form: UseFormReturn<Values, unknown, Entry>;
  title: string;
  subtitle?: string;
  /** The form-level error message from `useSubmit`. */
  problem: string | undefined;
  /** Defaults to Save. */
  submitLabel?: string;
  destructive?: boolean;
  onSubmit(): void;
  onDelete?(): void;
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet. Dismissing it with unsaved changes asks for confirmation. */
export function FormSheet<Values extends FieldValues, Entry>(
  props: Props<Values, Entry>,
): ReactNode {
  const { form, problem, submitLabel, destructive, onSubmit, onDelete, onClose } = props;
  const { t } = useTranslation();
  const { mayDiscard, dialog } = useDiscardQuestion();
  const { isDirty } = useFormState({ control: form.control });

  async function dismissSheet(): Promise<void> {
    if (!isDirty || (await mayDiscard())) onClose();
  }

  const footer = (
    <>
      {problem !== undefined && <Banner tone="red" message={problem} />}
      <View style={layout.flow}>
        {onDelete && (
          <Button label={t('common.delete')} look="tinted" tone="red" onPress={onDelete} />
        )}
        <Button
          label={submitLabel ?? t('common.save')}
          tone={destructive ? 'red' : 'brand'}
          style={layout.grow}
          onPress={onSubmit}
        />
      </View>
    </>
  );

  return (
    <Sheet title={props.title} subtitle={props.subtitle} footer={footer} onClose={dismissSheet}>
      <FormProvider {...form}>{props.children}</FormProvider>
      {dialog}
    </Sheet>
  );
}
