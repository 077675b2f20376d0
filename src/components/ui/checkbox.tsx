import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE } from '@/constants/theme';

import { Icon } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

export interface CheckboxProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, hint, checked, onChange }: CheckboxProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!checked)}
      style={[layout.line, styles.target]}
    >
      <Icon
        glyph={checked ? 'checkbox' : 'square-outline'}
        ink={checked ? 'brand' : 'muted'}
        size={24}
      />
      <View style={layout.fill}>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" ink="muted">
            {hint}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: SIZE.target } });
