import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCarefulSave } from '@/components/replaced-edits/use-careful-save';
import { Card } from '@/components/ui/card';
import { AmountField, FormCheckbox, FormField } from '@/components/ui/form-field';
import { FormScreen } from '@/components/ui/form-screen';
import { Loaded } from '@/components/ui/loaded';
import { useQuestion } from '@/components/ui/question';
import type { Item, RecordData } from '@/contract/records';
import { rebaseEdit } from '@/db/rebase';
import { readItem, removeItem, saveItem } from '@/db/repos/items';
import { useSnapshot } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { useUndoable } from '@/hooks/use-undoable';
import { itemFields } from '@/lib/forms';
import { amountText } from '@/lib/typed-number';

export function EditItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const answer = useSnapshot((db) => readItem(db, id));
  return <Loaded answer={answer}>{(item) => <ItemEditor item={item} />}</Loaded>;
}

export function ItemEditor({ item }: { item?: Item }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { currency } = useShop().format;
  const { ask, dialog } = useQuestion();
  const undoable = useUndoable();
  const [id] = useState(() => item?.id ?? device.newId());
  const name = item?.name ?? '';
  const form = useForm({
    resolver: zodResolver(itemFields(currency)),
    defaultValues: {
      name,
      defaultPrice: item ? amountText(item.defaultPrice, currency) : '',
      unit: item?.unit ?? '',
      active: item?.active ?? true,
    },
  });
  const saving = useCarefulSave<RecordData<'item'>>(
    (db, typed) => rebaseEdit(db, 'item', item, typed),
    (tx, entry) => saveItem(tx, id, entry),
  );

  async function remove(): Promise<boolean> {
    const sure = await ask({
      title: t('items.deleteTitle', { name }),
      body: t('items.deleteBody'),
      yes: t('common.delete'),
      destructive: true,
    });
    return sure && undoable(t('items.deleted', { name }), (tx) => removeItem(tx, id));
  }

  return (
    <FormScreen
      form={form}
      title={t(item ? 'items.edit' : 'items.new')}
      onSave={saving.save}
      onDelete={item && remove}
    >
      <Card>
        <FormField name="name" label={t('common.name')} autoFocus={!item} />
        <AmountField name="defaultPrice" label={t('items.price')} />
        <FormField
          name="unit"
          label={t('items.unit')}
          placeholder={t('items.unitHint')}
          autoCapitalize="none"
        />
        <FormCheckbox name="active" label={t('items.active')} hint={t('items.activeHint')} />
      </Card>
      {dialog}
      {saving.dialog}
    </FormScreen>
  );
}
