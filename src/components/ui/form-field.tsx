import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { asProblemCode } from '@/contract/problems';
import { useProblemText, useShop } from '@/hooks/use-shop';

import { Checkbox, type CheckboxProps } from './checkbox';
import { Field, type FieldProps } from './field';
import { Text } from './text';

// Fields bound by `name` to the form around them.

type Props = Omit<FieldProps, 'value' | 'error'> & { name: string };

export function FormField({ name, onChangeText, ...props }: Props): ReactNode {
  const explain = useProblemText();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<Record<string, string | null>>({ name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      error={error && explain(asProblemCode(error.message), value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

export function AmountField(props: Props): ReactNode {
  const { symbol } = useShop().format;
  return (
    <FormField inputMode="decimal" selectTextOnFocus before={<Affix>{symbol}</Affix>} {...props} />
  );
}

/** A currency, unit or percent sign inside a field's box. */
export function Affix({ children }: { children: string }): ReactNode {
  return (
    <Text ink="muted" numberOfLines={1} style={{ maxWidth: '45%' }}>
      {children}
    </Text>
  );
}

export function FormCheckbox({
  name,
  ...props
}: Pick<CheckboxProps, 'label' | 'hint'> & { name: string }): ReactNode {
  const { value, onChange } = useController<Record<string, boolean>>({ name }).field;
  return <Checkbox {...props} checked={value} onChange={onChange} />;
}
