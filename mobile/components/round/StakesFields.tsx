import { formatCount, LIMITS, stakesFormSchema, type StakesFormInput } from '@backmarker/core';
import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';
import { NumberPicker } from '../ui/NumberPicker';
import { SectionLabel } from '../ui/SectionLabel';
import { TextField } from '../ui/TextField';

interface StakesFieldsProps {
  value: StakesFormInput;
  onChange: (value: StakesFormInput) => void;
}

export function StakesFields({ value, onChange }: StakesFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Stake per match"
        hint="What each player wins or loses on each bet."
        inputMode="numeric"
        selectTextOnFocus
        value={value.stake}
        error={stakesFormSchema.safeParse(value).error?.issues[0]?.message}
        onChangeText={(stake) => onChange({ ...value, stake })}
      />
      <SectionLabel title="Press trigger" />
      <NumberPicker
        label="Press trigger"
        range={LIMITS.pressTrigger}
        value={value.pressTrigger}
        getOptionLabel={(holeCount) => `${holeCount} down`}
        isLarge
        onChange={(pressTrigger) => onChange({ ...value, pressTrigger })}
      />
      <AppText variant="caption" color="muted">
        When a team goes {formatCount(value.pressTrigger, 'hole')} down in the newest bet, a press
        for the same stake starts on the next hole.
      </AppText>
    </>
  );
}
