import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import type { Scheme } from '@/constants/theme';
import { FACES, TYPE_SCALE, type TextRole } from '@/constants/typography';
import { useScheme } from '@/hooks/use-scheme';
import { scriptOf, scriptRuns } from '@/lib/scripts';

export type Ink = keyof Scheme['ink'];

interface Props extends Omit<TextProps, 'children'> {
  children: string;
  variant?: TextRole;
  ink?: Ink;
  centered?: boolean;
}

function scale(metrics: (size: number) => TextStyle): Record<TextRole, TextStyle> {
  const roles = Object.entries(TYPE_SCALE).map(([role, { size, weight }]) => [
    role,
    { fontFamily: FACES.latin[weight], fontSize: size, flexShrink: 1, ...metrics(size) },
  ]);
  return StyleSheet.create(Object.fromEntries(roles));
}

const latin = scale((size) => ({
  lineHeight: Math.round(size * (size > 17 ? 1.22 : 1.4)),
  letterSpacing: size > 17 ? -size / 50 : 0,
}));

// Sinhala and Tamil letters are wide and stack, so they get smaller titles and taller lines.
const tall = scale((size) => {
  const fontSize = size > 17 ? Math.round(size * 0.85) : size - 1;
  return { fontSize, lineHeight: Math.round(fontSize * 1.6) };
});

/** Each word is set in its own script's face, whatever the language of the interface. */
export function Text({
  children,
  variant = 'body',
  ink = 'text',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const color = useScheme().ink[ink];
  const allLatin = scriptOf(children) === 'latin';
  const { weight } = TYPE_SCALE[variant];
  return (
    <NativeText
      style={[(allLatin ? latin : tall)[variant], centered && styles.centered, { color }, style]}
      {...rest}
    >
      {allLatin
        ? children
        : scriptRuns(children).map(({ text, script }, index) =>
            script === 'latin' ? (
              text
            ) : (
              <NativeText key={index} style={{ fontFamily: FACES[script][weight] }}>
                {text}
              </NativeText>
            ),
          )}
    </NativeText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
