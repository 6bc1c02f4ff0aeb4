import { createStakesFormInput, stakesFormSchema, type Stakes } from '@backmarker/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormScreen, type FormProps } from '../ui/FormScreen';
import { StakesFields } from './StakesFields';

const formSchema = z.object({ stakes: stakesFormSchema }).transform(({ stakes }) => stakes);

interface StakesFormProps extends FormProps<Stakes> {
  stakes: Stakes;
}

export function StakesForm({ stakes, ...formProps }: StakesFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { stakes: createStakesFormInput(stakes) },
  });
  const { field } = useController({ control: form.control, name: 'stakes' });
  return (
    <FormScreen form={form} {...formProps}>
      <StakesFields value={field.value} onChange={field.onChange} />
    </FormScreen>
  );
}
