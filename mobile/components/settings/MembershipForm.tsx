import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../lib/hooks/useApp';
import { generateGroupCode } from '../../lib/live/groupCode';
import { membershipSchema } from '../../lib/stores/settings';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FormTextField } from '../ui/FormTextField';

export function MembershipForm(): ReactElement {
  const { settings, services } = useApp();
  const { displayName, groupCode } = useStore(settings);
  const form = useForm({
    resolver: zodResolver(membershipSchema),
    values: { displayName, groupCode: groupCode ?? '' },
  });
  const { isDirty } = useFormState({ control: form.control });

  function submitForm(): void {
    void form.handleSubmit((membership) => {
      Keyboard.dismiss();
      settings.setState(membership);
      form.reset(membership);
    })();
  }

  function createGroup(): void {
    form.setValue('groupCode', generateGroupCode(services.getRandomBytes));
    submitForm();
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Your group sees it beside the rounds that you score."
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="groupCode"
        label="Group code"
        hint="6 to 12 letters and digits. Anyone who has it can watch."
        autoCapitalize="characters"
      />
      {groupCode === null && (
        <ButtonRow>
          <Button label="Create a group" onPress={createGroup} />
          <Button label="Join group" variant="primary" onPress={submitForm} />
        </ButtonRow>
      )}
      {groupCode !== null && isDirty && (
        <ButtonRow>
          <Button label="Cancel" onPress={() => form.reset()} />
          <Button label="Save" variant="primary" onPress={submitForm} />
        </ButtonRow>
      )}
    </>
  );
}
