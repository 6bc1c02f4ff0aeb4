import { MODE_NAMES, MODES, type Mode } from '@backmarker/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { OptionItem } from '../ui/ListItem';

const MODE_DESCRIPTIONS: Record<Mode, string> = {
  match: 'One bet over holes 1–18, with its presses.',
  halvesMatch:
    'Three bets, each with its own presses: First Half, Second Half and the whole Match.',
};

export function ModeStep(): ReactElement[] {
  const { wizard } = useApp();
  const selectedMode = useStore(wizard, (state) => state.mode);
  return MODES.map((mode) => (
    <OptionItem
      key={mode}
      title={MODE_NAMES[mode]}
      description={MODE_DESCRIPTIONS[mode]}
      isSelected={mode === selectedMode}
      onPress={() => wizard.setState({ mode })}
    />
  ));
}
