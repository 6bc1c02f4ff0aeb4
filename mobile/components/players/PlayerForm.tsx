import {
  createPlayerFormInput,
  isPlusHandicap,
  playerFormSchema,
  setPlusHandicap,
  type PlayerDetails,
} from '@backmarker/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen, type FormProps } from '../ui/FormScreen';
import { FormTextField } from '../ui/FormTextField';
import { SwitchRow } from '../ui/SwitchRow';

interface PlayerFormProps extends FormProps<PlayerDetails> {
  player?: PlayerDetails;
}

export function PlayerForm({ player, ...formProps }: PlayerFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(playerFormSchema),
    defaultValues: createPlayerFormInput(player),
  });
  const handicap = useWatch({ control: form.control, name: 'courseHandicap' });

  return (
    <FormScreen form={form} {...formProps}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!player}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('courseHandicap.text')}
      />
      <FormTextField
        control={form.control}
        name="courseHandicap.text"
        label="Course handicap"
        inputMode="numeric"
        selectTextOnFocus
      />
      <SwitchRow
        label="Plus handicap"
        description="Better than scratch: +2 counts as −2."
        value={isPlusHandicap(handicap)}
        onChange={(isPlus) =>
          form.setValue('courseHandicap', setPlusHandicap(handicap, isPlus), { shouldDirty: true })
        }
      />
    </FormScreen>
  );
}
