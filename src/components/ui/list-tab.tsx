import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { AddButton } from './add-button';
import type { Action } from './button';
import { layout } from './layout';
import { Header, Screen, type HeaderProps } from './screen';

interface Props extends HeaderProps {
  /** Search and filters. There are none while there is nothing to search. */
  controls: ReactNode;
  add: Action;
  children: ReactNode;
}

/** A tab that holds one list, with its controls above and its "+" over it. */
export function ListTab({ controls, add, children, ...header }: Props): ReactNode {
  return (
    <Screen>
      <Header isTab {...header} />
      {controls && (
        <View style={[layout.column, layout.closeStack, styles.controls]}>{controls}</View>
      )}
      {children}
      <AddButton {...add} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: SPACE.md } });
