import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { BlankState } from './blank-state';
import { SquareButton } from './button';
import { InputBox } from './field';
import { Icon } from './icon';

interface Props {
  value: string;
  placeholder: string;
  onChange(search: string): void;
}

export function SearchBox({ value, placeholder, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={t('common.search')}
      returnKeyType="search"
      autoCapitalize="none"
      value={value}
      placeholder={placeholder}
      onChangeText={onChange}
      before={<Icon glyph="search" size={18} />}
      after={
        value !== '' && (
          <View style={styles.clear}>
            <SquareButton label={t('common.clear')} glyph="close" onPress={() => onChange('')} />
          </View>
        )
      }
    />
  );
}

export function NoMatches({ body, onShowAll }: { body?: string; onShowAll(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankState
      glyph="search-outline"
      title={t('common.nothingFound')}
      body={body ?? t('common.nothingFoundBody')}
      action={{ label: t('common.showAll'), onPress: onShowAll }}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginEnd: -SPACE.md } });
