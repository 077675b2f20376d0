import type { ReactNode } from 'react';

import { CORNER, DEPTH, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import type { Action } from './button';
import { Icon } from './icon';
import { Tappable } from './tappable';

/** The floating "+". */
export function AddButton({ label, onPress }: Action): ReactNode {
  return (
    <Tappable eases aria-label={label} onPress={onPress} style={useStyles().circle}>
      <Icon glyph="add" ink="onFill" size={30} />
    </Tappable>
  );
}

const useStyles = themed((scheme) => ({
  circle: {
    position: 'absolute',
    end: SPACE.lg,
    bottom: SPACE.lg,
    width: SIZE.addButton,
    height: SIZE.addButton,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: scheme.ink.brand,
    boxShadow: DEPTH.overlay,
  },
}));
